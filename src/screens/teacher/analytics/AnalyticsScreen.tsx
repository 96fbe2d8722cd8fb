// Not built yet.
export const AnalyticsScreen = () => null;
