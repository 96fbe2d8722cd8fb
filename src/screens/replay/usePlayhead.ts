import { useEffect, useState } from 'react';

import type { Step } from '../../domain/abacus/soroban';

/** A step with a formula stays longer, since there is more to read. */
const DWELL_MS = { start: 500, direct: 1400, formula: 3200 };

/** How many of a column's steps have been made, and the ways to move through them. */
export function usePlayhead(steps: readonly Step[], madeAtFirst: number) {
  const [made, setMade] = useState(madeAtFirst);
  const [wantsToPlay, setWantsToPlay] = useState(false);
  const step = steps[made - 1];
  const atEnd = made === steps.length;
  const playing = wantsToPlay && !atEnd;
  const rowEnds = steps.flatMap(({ row }, index) =>
    steps[index + 1]?.row === row ? [] : index + 1,
  );

  useEffect(() => {
    if (!playing) return;
    const dwell = step ? DWELL_MS[step.formula ? 'formula' : 'direct'] : DWELL_MS.start;
    const timer = setTimeout(() => setMade(made + 1), dwell);
    return () => clearTimeout(timer);
  }, [playing, made, step]);

  function goTo(count: number) {
    setWantsToPlay(false);
    setMade(Math.max(0, Math.min(steps.length, count)));
  }

  return {
    made,
    /** The step just made. */
    step,
    /** True when the next step is the carry or borrow of `step`. */
    isCarryPending: steps[made]?.carried ?? false,
    atEnd,
    playing,
    goTo,
    back: () => goTo(made - 1),
    next: () => goTo(made + 1),
    rowBack: () => goTo(rowEnds.findLast((end) => end < made) ?? 0),
    rowOn: () => goTo(rowEnds.find((end) => end > made) ?? made),
    togglePlay() {
      if (atEnd) setMade(0);
      setWantsToPlay(!playing);
    },
  };
}

export type Playhead = ReturnType<typeof usePlayhead>;
