import type { DayKey, Millis, MonthKey, WeekKey, Zone } from './model/time';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const getUtcDay = (at: Millis): DayKey => new Date(at).toISOString().slice(0, 10);
export const getUtcMidnight = (day: DayKey): Millis => Date.parse(`${day}T00:00:00Z`);

export function dayOf(at: Millis, zone: Zone): DayKey {
  const offset = zone.offsets.findLast(({ from }) => from <= at) ?? zone.offsets[0];
  return getUtcDay(at + (offset?.minutes ?? 0) * MINUTE);
}

export function addDays(day: DayKey, days: number): DayKey {
  return getUtcDay(getUtcMidnight(day) + days * DAY);
}

export function daysBetween(from: DayKey, to: DayKey): number {
  // Streaks call this for every active day, so avoid `Date.parse` within a month.
  if (monthOf(from) === monthOf(to)) return Number(to.slice(8)) - Number(from.slice(8));
  return (getUtcMidnight(to) - getUtcMidnight(from)) / DAY;
}

/** Monday is 0. */
export function weekdayOf(day: DayKey): number {
  return (new Date(getUtcMidnight(day)).getUTCDay() + 6) % 7;
}

export function weekOf(day: DayKey): WeekKey {
  return addDays(day, -weekdayOf(day));
}

export function monthOf(day: DayKey): MonthKey {
  return day.slice(0, 7);
}
