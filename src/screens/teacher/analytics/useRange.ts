import { useState } from 'react';

import { addDays, dayOf } from '../../../domain/calendar';
import { rangeFor, trimRange, type RangeChoice } from '../../../domain/figures/rangeChoice';
import type { Batch } from '../../../domain/model/batch';
import { useTeacher } from '../../../store/hooks';
import { USUAL_DAYS, useToday } from '../useRegister';

/** The dates on show, and the props of the RangePicker that chooses them. */
export function useRange(batch: Batch) {
  const [value, onChange] = useState<RangeChoice>(USUAL_DAYS);
  const today = useToday(batch);
  // A moved student's work can be older than the batch, and filed in a zone a day behind.
  const earliest = addDays(dayOf(useTeacher().createdAt, batch.zone), -1);
  const chosen = rangeFor(value, today);
  return {
    chosen,
    range: trimRange(chosen, { from: earliest, to: today }),
    picker: { value, onChange, today },
  };
}
