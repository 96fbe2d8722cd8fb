import { Platform, RefreshControl } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

/** A button works at the first tap with the keyboard open, and a browser's keys can scroll. */
export const scrollManners = {
  keyboardShouldPersistTaps: 'handled',
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;

export interface Refresh {
  onRefresh?: () => void;
  refreshing?: boolean;
}

export function useRefreshControl({ onRefresh, refreshing = false }: Refresh) {
  const { colors } = useTheme();
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  );
}
