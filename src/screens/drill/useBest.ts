import { useMemo } from 'react';

import { practiceReads } from '../../api/reads/practice';
import type { Work } from '../../domain/model/attempt';
import { settingsKey } from '../../domain/scoring/settingsKey';
import { useAppSelector, useSession } from '../../store/hooks';
import { selectResultsOnDevice } from '../../store/slices/results';
import { bestAmong } from '../../store/student/standing';
import { useLive } from '../shared/useLive';

/** The student's most right answers on drills like this one, unsent work included. */
export function useBest(drill: Pick<Work, 'plan' | 'origin'>): number | null {
  const key = settingsKey(drill);
  const recorded = useLive(practiceReads.best(useSession().uid, key)).data?.correct;
  const onDevice = useAppSelector(selectResultsOnDevice);
  return useMemo(() => {
    const counted = onDevice.flatMap(({ state, attempt }) =>
      state === 'waiting' || state === 'confirmed' ? [attempt] : [],
    );
    return bestAmong(key, recorded, counted);
  }, [key, recorded, onDevice]);
}
