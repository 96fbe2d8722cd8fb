import { getCalendars } from 'expo-localization';

/** Some browsers do not tell theirs. */
export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';
