// Not built yet.
export const DrillScreen = () => null;
