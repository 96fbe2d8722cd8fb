// Not built yet.
export const BatchSettingsScreen = () => null;
