// Not built yet.
export const StudentProfileScreen = () => null;
