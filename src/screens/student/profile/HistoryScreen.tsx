// Not built yet.
export const HistoryScreen = () => null;
