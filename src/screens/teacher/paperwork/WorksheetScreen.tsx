// Not built yet.
export const WorksheetScreen = () => null;
