// Not built yet.
export const TaskListScreen = () => null;
