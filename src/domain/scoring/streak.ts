import { daysBetween } from '../calendar';
import type { Run } from '../model/rollup';
import type { DayKey } from '../model/time';
import { sumOf } from '../questions/numbers';

export const DAYS_FOR_BONUS = 7;

function runsOf(activeDays: DayKey[]): Run[] {
  const runs: Run[] = [];
  for (const day of activeDays) {
    const run = runs.at(-1);
    if (run && daysBetween(run.lastDay, day) === 1) {
      run.length += 1;
      run.lastDay = day;
    } else {
      runs.push({ length: 1, lastDay: day });
    }
  }
  return runs;
}

export function withActiveDay(activeDays: DayKey[], day: DayKey): DayKey[] {
  return activeDays.includes(day) ? activeDays : [...activeDays, day].sort();
}

/** Scans backwards from the end, so the cost depends on the run's length and not on the history. */
export function latestRun(activeDays: DayKey[]): Run | null {
  const lastIndex = activeDays.length - 1;
  const lastDay = activeDays[lastIndex];
  if (lastDay === undefined) return null;
  const indexBeforeRun = activeDays.findLastIndex(
    (day, index) => daysBetween(day, lastDay) > lastIndex - index,
  );
  return { length: lastIndex - indexBeforeRun, lastDay };
}

/** A streak lives through today even before today's drill is done. */
export function streakLength(run: Run | null, today: DayKey): number {
  return run && daysBetween(run.lastDay, today) <= 1 ? run.length : 0;
}

export function currentStreak(activeDays: DayKey[], today: DayKey): number {
  return streakLength(latestRun(activeDays), today);
}

export function longestStreak(activeDays: DayKey[]): number {
  return Math.max(0, ...runsOf(activeDays).map(({ length }) => length));
}

/**
 * How many bonuses these days have earned in all. A new day pays the rise in this count, so each
 * bonus is paid once, in whatever order the days arrive and however their runs join.
 */
export function streakBonuses(activeDays: DayKey[]): number {
  return sumOf(runsOf(activeDays).map(({ length }) => Math.floor(length / DAYS_FOR_BONUS)));
}
