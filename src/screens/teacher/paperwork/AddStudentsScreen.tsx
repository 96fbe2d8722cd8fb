// Not built yet.
export const AddStudentsScreen = () => null;
