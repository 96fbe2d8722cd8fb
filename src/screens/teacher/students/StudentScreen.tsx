// Not built yet.
export const StudentScreen = () => null;
