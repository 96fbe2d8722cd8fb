import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { sumOf } from '../../../domain/questions/numbers';
import { pointsOf } from '../../../domain/scoring/points';
import { useAppSelector, useSession } from '../../../store/hooks';
import { selectWaiting } from '../../../store/slices/uploads';
import { expectedAward } from '../../../store/student/standing';

/**
 * The expected points of all queued attempts. Returns 0 while the screen is not focused, because
 * the cost is quadratic in the queue length and would delay the Result screen.
 */
export function usePendingPoints(): number {
  const { store } = useSession();
  const queuedUploads = useAppSelector(selectWaiting);
  const isFocused = useIsFocused();
  return useMemo(() => {
    if (!isFocused) return 0;
    const awards = queuedUploads.map(({ attempt }) => expectedAward(store.getState(), attempt.id));
    return sumOf(awards.filter((award) => award !== null).map(pointsOf));
  }, [store, queuedUploads, isFocused]);
}
