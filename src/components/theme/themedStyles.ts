import { StyleSheet } from 'react-native';

import type { Scheme, Theme } from '../../config/tokens';
import { useTheme } from './ThemeProvider';

/** Makes a hook that gives a StyleSheet for the current theme, built once for each scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): T {
    return sheetFor(useTheme());
  };
}
