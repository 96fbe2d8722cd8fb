// Not built yet.
export const ReteachScreen = () => null;
