import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useSession } from '../../store/hooks';

/**
 * Passes store updates to a screen only while it is focused, and once when it regains focus.
 * Navigators keep hidden screens mounted, and each would otherwise re-render on every update.
 */
export function FocusedStoreProvider({ children }: { children: ReactNode }) {
  const { store } = useSession();
  const navigation = useNavigation();

  const focusedStore = useMemo(() => {
    function subscribe(listener: () => void) {
      const removeFocusListener = navigation.addListener('focus', listener);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    }
    return { ...store, subscribe };
  }, [store, navigation]);

  return <Provider store={focusedStore}>{children}</Provider>;
}
