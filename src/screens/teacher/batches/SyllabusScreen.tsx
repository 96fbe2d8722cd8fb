// Not built yet.
export const SyllabusScreen = () => null;
