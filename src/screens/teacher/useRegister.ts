import { useMemo } from 'react';

import { batchReads } from '../../api/reads/batches';
import { calendarFor, monthsFor } from '../../api/reads/register';
import { dayOf, MINUTE, monthOf } from '../../domain/calendar';
import type { Register } from '../../domain/figures/analytics';
import { lastChangeBy, recordsOf, tasksIn } from '../../domain/figures/completion';
import { lastDays, USUAL_DAYS, type DayRange } from '../../domain/figures/range';
import type { Batch } from '../../domain/model/batch';
import { derived, useCachedResults, useLive, useLiveEach, type Live } from '../shared/useLive';
import { useNow } from '../shared/useNow';
import { useEnrollment } from './useEnrollment';

export const useToday = ({ zone }: Batch) => dayOf(useNow(MINUTE), zone);

function useTasksIn({ id, zone }: Batch, { from, to }: DayRange) {
  const time = useNow(MINUTE);
  const today = dayOf(time, zone);
  const calendar = useLive(calendarFor(id, from));
  const now = lastChangeBy(calendar.data ?? [], time);
  const set = useMemo(() => {
    const when = { range: { from, to }, now, today };
    return calendar.data && { ...when, tasks: tasksIn(calendar.data, zone, when) };
  }, [calendar.data, zone, from, to, now, today]);
  return derived(set, calendar);
}

/** A whole batch's tasks and work between two days, live, from the roll-ups. */
export function useRegister(batch: Batch, range: DayRange): Live<Register> {
  const set = useTasksIn(batch, range);
  const roster = useLive(batchReads.roster(batch.id));
  const months = useLiveEach(monthsFor(batch.id, range, set.data?.tasks ?? [], useToday(batch)));
  const register = useMemo(
    () =>
      set.data &&
      roster.data &&
      months.data && { ...set.data, records: recordsOf(roster.data, months.data.flat()) },
    [set.data, roster.data, months.data],
  );
  return derived(register, set, roster, months);
}

export const useUsualRegister = (batch: Batch) =>
  useRegister(batch, lastDays(USUAL_DAYS, useToday(batch)));

/** One student's register. It has no record once they have left the batch. */
export function useStudentRegister(
  batch: Batch,
  studentId: string,
  range: DayRange,
): Live<Register> {
  const set = useTasksIn(batch, range);
  const row = useEnrollment(batch.id, studentId);
  const months = useLive(batchReads.studentMonthsFrom(batch.id, studentId, monthOf(range.from)));
  // The whole batch's months include this student's, so they are the fallback until `months` loads.
  const cachedBatchMonths = useCachedResults(
    monthsFor(batch.id, range, set.data?.tasks ?? [], useToday(batch)),
  );
  const register = useMemo(() => {
    const monthRows = months.data ?? cachedBatchMonths?.flat();
    if (!set.data || !monthRows || row.data === undefined) return undefined;
    return { ...set.data, records: recordsOf(row.data?.active ? [row.data] : [], monthRows) };
  }, [set.data, row.data, months.data, cachedBatchMonths]);
  return derived(register, set, row, months);
}
