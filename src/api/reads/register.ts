import { monthOf } from '../../domain/calendar';
import { lastDays, monthsOf, USUAL_DAYS, type DayRange } from '../../domain/figures/range';
import type { CalendarEntry } from '../../domain/model/task';
import type { DayKey } from '../../domain/model/time';
import { batchReads } from './batches';

// Which of a batch's roll-ups the figures for a range of days need.

const LAST_MONTH = '9999-12';

/** It has no end, since a task that is running or was closed early counts before it is due. */
export const calendarFor = (batchId: string, from: DayKey) =>
  batchReads.calendar(batchId, monthOf(from), LAST_MONTH);

/** Only the latest months are kept on the device, since a year of them would not fit. */
export function monthsFor(batchId: string, range: DayRange, tasks: CalendarEntry[], today: DayKey) {
  const storedFrom = monthOf(lastDays(USUAL_DAYS, today).from);
  const months = new Set([...monthsOf(range), ...tasks.map(({ dueDay }) => monthOf(dueDay))]);
  const recentReads = [...months]
    .filter((month) => month >= storedFrom)
    .map((month) => batchReads.month(batchId, month));

  // Older months share one query, because the SDK checks each document against every open query.
  const olderMonths = [...months].filter((month) => month < storedFrom).sort();
  const [first, last] = [olderMonths[0], olderMonths.at(-1)];
  return first && last
    ? [batchReads.monthRange(batchId, first, last), ...recentReads]
    : recentReads;
}
