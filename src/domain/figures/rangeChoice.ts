import { formatDay } from '../format';
import type { DayKey } from '../model/time';
import { lastDays, weekSoFar, type DayRange } from './range';

/** This week, the last so many days, or two dates in either order. */
export type RangeChoice = 'week' | number | DayRange;

export function rangeFor(choice: RangeChoice, today: DayKey): DayRange {
  if (choice === 'week') return weekSoFar(today);
  if (typeof choice === 'number') return lastDays(choice, today);
  return choice.from <= choice.to ? choice : { from: choice.to, to: choice.from };
}

/**
 * Drops the days that can hold nothing, so that a mistyped year does not ask for centuries. A range
 * wholly outside `bounds` keeps its nearest day.
 */
export function trimRange({ from, to }: DayRange, bounds: DayRange): DayRange {
  const within = (day: DayKey) => (day < from ? from : day > to ? to : day);
  return { from: within(bounds.from), to: within(bounds.to) };
}

/** `9 Dec 2026 to 7 Jan 2027` */
export function describeRange({ from, to }: DayRange): string {
  const dated = (day: DayKey) => `${formatDay(day)} ${day.slice(0, 4)}`;
  return from === to ? dated(to) : `${dated(from)} to ${dated(to)}`;
}
