import { Platform } from 'react-native';

/** For text outside `Text`, such as in an SVG, which a browser would set in a serif. */
export const systemFont = Platform.select({
  ios: 'System',
  android: 'sans-serif',
  default: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});
