import { useEffect } from 'react';

import { SECOND } from '../../domain/calendar';
import { LEAD_IN_MS } from '../../domain/drill/run';
import { useSession } from '../../store/hooks';
import { selectRun, updateRun } from '../../store/slices/drill';

/** Has the run look at the clocks on each of its own whole seconds, the last of which ends it. */
export function useDrillClock() {
  const { store, services } = useSession();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function tick() {
      clearTimeout(timer);
      store.dispatch(updateRun());
      const run = selectRun(store.getState());
      if (run) timer = setTimeout(tick, SECOND - ((run.elapsedMs + LEAD_IN_MS) % SECOND));
    }
    tick();
    const stopWaking = services.onWake(tick);
    return () => {
      clearTimeout(timer);
      stopWaking();
    };
  }, [store, services]);
}
