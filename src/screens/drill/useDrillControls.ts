import { useCallback, useState } from 'react';

import {
  blanksOf,
  confirmAnswer,
  eraseDigit,
  goTo,
  inLeadIn,
  onLastQuestion,
  typeDigit,
} from '../../domain/drill/moves';
import type { Run } from '../../domain/drill/run';
import { useSession } from '../../store/hooks';
import { finishDrill, selectRun, updateRun } from '../../store/slices/drill';
import type { DrillKey } from './keypad/keys';
import { useCues } from './useCues';

function afterKey(run: Run, key: DrillKey): Run {
  if (typeof key === 'number') return typeDigit(run, key);
  if (key === 'erase') return eraseDigit(run);
  if (key === 'next') return confirmAnswer(run);
  return goTo(run, run.current + (key === 'skip' ? 1 : -1));
}

/** What the keys and buttons of a drill do, and which prompt is open over it. */
export function useDrillControls() {
  const { store } = useSession();
  const cues = useCues();
  const [prompt, ask] = useState<'leave' | 'submit' | 'jump' | null>(null);

  const submit = useCallback(() => {
    const run = selectRun(store.getState());
    if (run && blanksOf(run).length > 0) ask('submit');
    else store.dispatch(finishDrill());
  }, [store]);

  // Reads the store and not a rendered value, since two thumbs can land between two renders.
  const press = useCallback(
    (key: DrillKey) => {
      const run = selectRun(store.getState());
      if (!run || inLeadIn(run)) return;
      cues.buzz('key');
      if (key === 'next' && onLastQuestion(run)) submit();
      else store.dispatch(updateRun((latest) => afterKey(latest, key)));
    },
    [store, cues, submit],
  );

  function jumpTo(index: number) {
    ask(null);
    store.dispatch(updateRun((run) => goTo(run, index)));
  }

  return { prompt, ask, press, submit, jumpTo };
}

export type DrillControls = ReturnType<typeof useDrillControls>;
