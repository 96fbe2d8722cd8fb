import { DAY, dayOf } from '../../../src/domain/calendar';
import type { Batch } from '../../../src/domain/model/batch';
import type { TaskForm, Timetable } from '../../../src/domain/model/task';
import type { DayKey, Millis, Zone } from '../../../src/domain/model/time';
import { instantOf, wallTimeOf } from '../batches/zones';

const MADE_AHEAD = 7 * DAY;
const periods = { none: null, daily: DAY, weekly: 7 * DAY };

export interface Slot {
  occurrence: number;
  opensAt: Millis;
  dueAt: Millis;
  dueDay: DayKey;
}

export function firstTimetable({ opensAt, dueAt }: TaskForm, { id, zone }: Batch): Timetable {
  const [opensWall, dueWall] = [wallTimeOf(opensAt, zone), wallTimeOf(dueAt, zone)];
  return { batchId: id, opensWall, dueWall, next: 0 };
}

/** The dates of a batch's next task in a series, or null when the series has run out. */
export function nextSlot(form: TaskForm, timetable: Timetable, zone: Zone): Slot | null {
  const occurrence = timetable.next;
  const slot = (opensAt: Millis, dueAt: Millis) => {
    return { occurrence, opensAt, dueAt, dueDay: dayOf(dueAt, zone) };
  };
  if (occurrence === 0) return slot(form.opensAt, form.dueAt);

  const period = periods[form.repeat];
  if (period === null) return null;
  const opensAt = instantOf(timetable.opensWall + occurrence * period, zone);
  if (form.repeatUntil !== null && dayOf(opensAt, zone) > form.repeatUntil) return null;
  const dueAt = instantOf(timetable.dueWall + occurrence * period, zone);
  // A clock change can swallow the whole of a short task, which then keeps its length.
  return slot(opensAt, dueAt > opensAt ? dueAt : opensAt + form.dueAt - form.opensAt);
}

/** The first task is made on publishing, however far off it is. */
export function timeToMake({ occurrence, opensAt }: Slot): Millis {
  return occurrence === 0 ? 0 : opensAt - MADE_AHEAD;
}
