import { createSelector } from '@reduxjs/toolkit';

import { dayOf } from '../../domain/calendar';
import type { DayKey } from '../../domain/model/time';
import { withActiveDay } from '../../domain/scoring/streak';
import { selectWaiting } from '../slices/uploads';
import type { RootState } from '../store';

/** Days with a finished drill, sent or not, so that a week offline shows an unbroken streak. */
export const selectActiveDays = createSelector(
  [(state: RootState) => state.account, selectWaiting],
  ({ user, clockError }, waiting): DayKey[] =>
    user?.role === 'student'
      ? waiting
          .map(({ attempt }) => dayOf(attempt.finishedAt + clockError, user.zone))
          .reduce(withActiveDay, user.progress.activeDays)
      : [],
);
