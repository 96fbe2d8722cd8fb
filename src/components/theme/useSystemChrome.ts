import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import type { Theme } from '../../config/tokens';

/** Keeps what the system draws (pickers, the keyboard, the root view) in the app's scheme. */
export function useSystemChrome({ scheme, colors }: Theme, followsSystem: boolean) {
  const forced = followsSystem ? 'unspecified' : scheme;
  useEffect(() => {
    Appearance.setColorScheme(forced);
  }, [forced]);
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);
}
