import { useMemo, useState } from 'react';

import { commonReads } from '../../api/reads/common';
import type { Refusal } from '../../domain/contracts/refusals';
import type { Attempt, Work } from '../../domain/model/attempt';
import type { Award } from '../../domain/model/score';
import { useAppSelector, useSession } from '../../store/hooks';
import { selectResultsOnDevice } from '../../store/slices/results';
import { byServerClock, expectedAward } from '../../store/student/standing';
import { useLive } from '../shared/useLive';

export type Result =
  | { state: 'confirmed'; work: Attempt; award: Award }
  | { state: 'waiting'; work: Work; award: Award | null }
  | { state: 'refused'; work: Work; award: null; reason: Refusal }
  | { state: 'rerun'; work: Work; award: null };

const confirmed = (work: Attempt): Result => ({ state: 'confirmed', work, award: work.award });

/** An attempt from the device if it is there, and otherwise from the server. */
export function useResult(attemptId: string) {
  const { store } = useSession();
  const clockError = useAppSelector((state) => state.account.clockError);
  const onDevice = useAppSelector(selectResultsOnDevice).find(
    ({ attempt }) => attempt.id === attemptId,
  );
  const source = useLive(onDevice ? null : commonReads.attempt(attemptId));
  // Worked out once: listeners hear of the upload before its reply, and it would then beat itself.
  const [expected] = useState(() => expectedAward(store.getState(), attemptId));

  const result = useMemo((): Result | undefined => {
    if (!onDevice) return source.data ? confirmed(source.data) : undefined;
    if (onDevice.state === 'confirmed') return confirmed(onDevice.attempt);
    const work = byServerClock(onDevice.attempt, clockError);
    if (onDevice.state === 'waiting') return { state: 'waiting', work, award: expected };
    if (onDevice.state === 'rerun') return { state: 'rerun', work, award: null };
    return { state: 'refused', work, award: null, reason: onDevice.reason };
  }, [onDevice, source.data, clockError, expected]);

  return { result, source };
}
