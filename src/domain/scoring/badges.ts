import { badgeCodes, type BadgeCode, type Badges } from '../model/score';
import type { DayKey } from '../model/time';
import type { Progress } from '../model/user';
import { currentStreak, longestStreak } from './streak';

export const badgeDetails: Record<BadgeCode, { name: string; hint: string; goal: number }> = {
  first_test: { name: 'First Test', hint: 'Hand in your first test.', goal: 1 },
  streak_7: { name: '7-Day Streak', hint: 'Finish a drill 7 days in a row.', goal: 7 },
  accuracy_90: { name: 'Sharp Mind', hint: 'Get 90% or more in one drill.', goal: 90 },
  hundred_done: { name: '100 Drills', hint: 'Finish 100 drills.', goal: 100 },
};

function countsOf(progress: Progress, tests: number, streak: number): Record<BadgeCode, number> {
  // The nudge keeps 0.58 at 58%, which floating point would otherwise floor to 57.
  const percent = Math.floor((progress.bestAccuracy ?? 0) * 100 + 1e-9);
  return {
    first_test: tests,
    streak_7: streak,
    accuracy_90: percent,
    hundred_done: progress.drills,
  };
}

/** The badges that `progress` deserves and does not hold yet. */
export function badgesDue(progress: Progress, tookTest: boolean): BadgeCode[] {
  const counts = countsOf(progress, tookTest ? 1 : 0, longestStreak(progress.activeDays));
  return badgeCodes.filter(
    (code) => progress.badges[code] === undefined && counts[code] >= badgeDetails[code].goal,
  );
}

/** How near a badge is: a fraction for its bar, and the same in words. */
export function badgeProgress(code: BadgeCode, progress: Progress, today: DayKey) {
  const { goal } = badgeDetails[code];
  const counts = countsOf(progress, 0, currentStreak(progress.activeDays, today));
  const count = progress.badges[code] === undefined ? Math.min(counts[code], goal) : goal;
  const labels: Record<BadgeCode, string> = {
    first_test: `${count} of ${goal} test`,
    streak_7: `${count} of ${goal} days`,
    accuracy_90: progress.bestAccuracy === null ? 'No drills yet' : `Best: ${counts.accuracy_90}%`,
    hundred_done: `${count} of ${goal} drills`,
  };
  return { fraction: count / goal, label: labels[code] };
}

export function latestBadge(badges: Badges): BadgeCode | null {
  const latest = Math.max(...Object.values(badges));
  return badgeCodes.findLast((code) => badges[code] === latest) ?? null;
}
