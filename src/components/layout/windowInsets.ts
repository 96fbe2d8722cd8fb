import { createContext, use } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

export const WindowInsetsContext = createContext<EdgeInsets | null>(null);

/** The window's safe-area insets, including the edge that a tab navigator sets to 0 for its screens. */
export function useWindowInsets(): EdgeInsets {
  const screenInsets = useSafeAreaInsets();
  return use(WindowInsetsContext) ?? screenInsets;
}
