// Not built yet.
export const ClassroomScreen = () => null;
