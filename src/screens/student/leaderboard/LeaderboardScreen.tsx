// Not built yet.
export const LeaderboardScreen = () => null;
