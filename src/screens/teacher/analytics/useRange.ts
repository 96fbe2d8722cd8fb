import { useState } from 'react';

import { addDays, dayOf } from '../../../domain/calendar';
import { USUAL_DAYS } from '../../../domain/figures/range';
import { rangeFor, trimRange, type RangeChoice } from '../../../domain/figures/rangeChoice';
import type { Batch } from '../../../domain/model/batch';
import { useTeacher } from '../../../store/hooks';
import { useToday } from '../useRegister';

/** The dates on show, and the props of the RangePicker that chooses them. */
export function useRange(batch: Batch) {
  const [value, onChange] = useState<RangeChoice>(USUAL_DAYS);
  const today = useToday(batch);
  // No work is much older than the teacher's account. The margin leaves the usual range whole, so
  // that it shares its reads with the other screens.
  const earliest = addDays(dayOf(useTeacher().createdAt, batch.zone), -USUAL_DAYS);
  const chosen = rangeFor(value, today);
  return {
    chosen,
    range: trimRange(chosen, { from: earliest, to: today }),
    picker: { value, onChange, today },
  };
}
