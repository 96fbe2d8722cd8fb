import { addDays, daysBetween, HOUR, MINUTE } from '../calendar';
import { localDay } from '../format';
import type { Repeat, TaskForm } from '../model/task';
import type { DayKey, Millis } from '../model/time';

// The teacher picks dates on the device's own calendar, so these follow it too.

export type TaskDates = Pick<TaskForm, 'opensAt' | 'dueAt' | 'repeat' | 'repeatUntil'>;

const repeatIntervalDays: Record<Repeat, number> = { none: 0, daily: 1, weekly: 7 };

const BEDTIME_HOUR = 21;
const SHORTEST_HOMEWORK = 4 * HOUR;

export const truncateToMinute = (timestamp: Millis) => timestamp - (timestamp % MINUTE);
const daysFrom = (from: Millis, to: Millis) => daysBetween(localDay(from), localDay(to));

/** Keeps the time of day through a clock change. */
function daysLater(at: Millis, days: number): Millis {
  const date = new Date(at);
  return date.setDate(date.getDate() + days);
}

/** Bedtime tomorrow, or for a repeat, the last bedtime before the next one opens. */
function usualDue({ opensAt, repeat }: Pick<TaskDates, 'opensAt' | 'repeat'>): Millis {
  const bedtime = new Date(opensAt).setHours(BEDTIME_HOUR, 0, 0, 0);
  const due = daysLater(bedtime, repeat === 'none' ? 1 : repeatIntervalDays[repeat] - 1);
  return due - opensAt < SHORTEST_HOMEWORK ? daysLater(due, 1) : due;
}

export function startingDates(now: Millis): TaskDates {
  const start = { opensAt: truncateToMinute(now), repeat: 'none', repeatUntil: null } as const;
  return { ...start, dueAt: usualDue(start) };
}

/** A week of daily tasks, or four weekly ones. */
export const usualEnd = (dates: TaskDates): DayKey =>
  openingDay(dates, dates.repeat === 'daily' ? 6 : 3);

/** The due date and the end date follow along until the teacher has set them. */
export function withDates<Form extends TaskDates>(form: Form, change: Partial<TaskDates>): Form {
  const next = { ...form, ...change };
  if (change.dueAt === undefined && form.dueAt === usualDue(form)) next.dueAt = usualDue(next);
  if (change.repeatUntil === undefined && form.repeatUntil === usualEnd(form))
    next.repeatUntil = usualEnd(next);
  if (next.repeat === 'none') next.repeatUntil = null;
  return next;
}

export const openingDay = ({ opensAt, repeat }: TaskDates, occurrence: number): DayKey =>
  addDays(localDay(opensAt), occurrence * repeatIntervalDays[repeat]);

/** How many tasks each batch will get; null if there is no end. */
export function taskCount({ opensAt, repeat, repeatUntil }: TaskDates): number | null {
  if (repeat === 'none') return 1;
  if (repeatUntil === null) return null;
  return (
    1 +
    Math.max(
      0,
      Math.floor(daysBetween(localDay(opensAt), repeatUntil) / repeatIntervalDays[repeat]),
    )
  );
}

/** The same timetable from today on. A series keeps its hours, its weekday and its length. */
export function withFreshDates<Form extends TaskDates>(form: Form, now: Millis): Form {
  const { opensAt, dueAt, repeat, repeatUntil } = form;
  if (opensAt >= now) return form;
  const step = repeatIntervalDays[repeat] || 1;
  let days = Math.ceil(daysFrom(opensAt, now) / step) * step;
  if (daysLater(dueAt, days) - now < Math.min(HOUR, dueAt - opensAt)) days += step;

  const reopensAt = daysLater(opensAt, days);
  // A sitting keeps its hour. Homework has no reason to wait for it.
  const opensAtOnce = repeat === 'none' && dueAt - opensAt >= SHORTEST_HOMEWORK;
  return {
    ...form,
    opensAt: opensAtOnce ? truncateToMinute(now) : reopensAt,
    dueAt: daysLater(dueAt, days),
    repeatUntil: repeatUntil && addDays(repeatUntil, days),
  };
}
