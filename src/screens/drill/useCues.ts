import { useMemo } from 'react';

import { buzz, type Buzz } from '../../api/haptics';
import { playSound } from '../../api/sound';
import type { Sound } from '../../api/soundFiles';
import { useSession } from '../../store/hooks';

/** A device that cannot beep or buzz is no reason to interrupt a child. */
const doWithout = () => undefined;

/** Sound and haptics, each only if it is switched on. */
export function useCues() {
  const { store } = useSession();
  return useMemo(
    () => ({
      sound(name: Sound) {
        if (store.getState().preferences.sound) playSound(name).catch(doWithout);
      },
      buzz(kind: Buzz) {
        if (store.getState().preferences.haptics) buzz(kind).catch(doWithout);
      },
    }),
    [store],
  );
}
