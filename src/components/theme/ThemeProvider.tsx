import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { themes, type Scheme, type Theme } from '../../config/tokens';
import { useSystemChrome } from './useSystemChrome';

type ThemeChoice = 'system' | Scheme;

const CurrentTheme = createContext<Theme>(themes.light);

export function ThemeProvider({ choice, children }: { choice: ThemeChoice; children: ReactNode }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[choice === 'system' ? system : choice];
  useSystemChrome(theme, choice === 'system');
  return <CurrentTheme value={theme}>{children}</CurrentTheme>;
}

export const useTheme = () => useContext(CurrentTheme);
