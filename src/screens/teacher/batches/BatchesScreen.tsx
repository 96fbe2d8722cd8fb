// Not built yet.
export const BatchesScreen = () => null;
