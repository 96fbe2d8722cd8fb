// Not built yet.
export const ReplayScreen = () => null;
