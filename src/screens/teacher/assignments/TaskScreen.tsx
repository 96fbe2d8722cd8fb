// Not built yet.
export const TaskScreen = () => null;
