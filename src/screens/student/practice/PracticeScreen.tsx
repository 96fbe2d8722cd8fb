// Not built yet.
export const PracticeScreen = () => null;
