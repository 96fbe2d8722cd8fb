// Not built yet.
export const ResultScreen = () => null;
