// Not built yet.
export const TaskEditorScreen = () => null;
