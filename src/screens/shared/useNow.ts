import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { SECOND } from '../../domain/calendar';
import type { Millis } from '../../domain/model/time';
import { useAppSelector, useSession } from '../../store/hooks';

/** The time by the server's clock, to the second. A screen in view redraws every `everyMs`. */
export function useNow(everyMs = 15 * SECOND): Millis {
  const { services } = useSession();
  const navigation = useNavigation();
  const clockError = useAppSelector((state) => state.account.clockError);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const removeFocusListener = navigation.addListener('focus', redraw);
      const timer = setInterval(() => {
        if (navigation.isFocused()) redraw();
      }, everyMs);
      return () => {
        removeFocusListener();
        clearInterval(timer);
      };
    },
    [navigation, everyMs],
  );
  // Rounded up, so that a task published this instant is not taken for one that has yet to open.
  return (
    clockError + useSyncExternalStore(subscribe, () => Math.ceil(services.now() / SECOND) * SECOND)
  );
}
