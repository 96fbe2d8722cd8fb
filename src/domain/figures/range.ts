import { addDays, daysBetween, monthOf, weekOf } from '../calendar';
import type { DayKey, MonthKey } from '../model/time';

/** Both days are included. */
export interface DayRange {
  from: DayKey;
  to: DayKey;
}

/** The span that every screen shows at first. It never touches more than two months' roll-ups. */
export const USUAL_DAYS = 28;

export type Step = 'day' | 'week' | 'month';

export const during = <T extends { day: DayKey }>(items: readonly T[], { from, to }: DayRange) =>
  items.filter(({ day }) => from <= day && day <= to);

export const lastDays = (count: number, today: DayKey): DayRange => ({
  from: addDays(today, 1 - count),
  to: today,
});

export const weekSoFar = (today: DayKey): DayRange => ({ from: weekOf(today), to: today });

/** The finest step that gives a chart no more points than a phone can show. */
export function stepFor({ from, to }: DayRange): Step {
  const days = daysBetween(from, to) + 1;
  if (days <= 14) return 'day';
  return days <= 18 * 7 ? 'week' : 'month';
}

const nextStart: Record<Step, (day: DayKey) => DayKey> = {
  day: (day) => addDays(day, 1),
  week: (day) => addDays(weekOf(day), 7),
  month: (day) => `${monthOf(addDays(`${monthOf(day)}-01`, 31))}-01`,
};

/** Cuts a range at each midnight, Monday or first of the month. */
export function periodsOf(range: DayRange, step: Step): DayRange[] {
  const periods = [];
  for (let { from } = range; from <= range.to; from = nextStart[step](from)) {
    const last = addDays(nextStart[step](from), -1);
    periods.push({ from, to: last < range.to ? last : range.to });
  }
  return periods;
}

export const monthsOf = (range: DayRange): MonthKey[] =>
  periodsOf(range, 'month').map(({ from }) => monthOf(from));
