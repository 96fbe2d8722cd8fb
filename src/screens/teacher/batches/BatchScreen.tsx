// Not built yet.
export const BatchScreen = () => null;
