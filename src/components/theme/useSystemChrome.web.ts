import { useEffect } from 'react';

import type { Theme } from '../../config/tokens';

/** Keeps what the browser draws (menus, scrollbars, date pickers) in the app's scheme. */
export function useSystemChrome({ scheme, colors }: Theme) {
  useEffect(() => {
    document.documentElement.style.colorScheme = scheme;
    document.body.style.backgroundColor = colors.page;
  }, [scheme, colors.page]);
}
