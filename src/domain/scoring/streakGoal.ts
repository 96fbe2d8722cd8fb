import { plural } from '../format';
import type { DayKey } from '../model/time';
import { bonusPoints } from './points';
import { currentStreak, DAYS_FOR_BONUS } from './streak';

/** Returns the user-facing text for the next step toward a streak bonus. */
export function describeStreakGoal(activeDays: DayKey[], today: DayKey): string {
  const streakLength = currentStreak(activeDays, today);
  const remainingDays = DAYS_FOR_BONUS - (streakLength % DAYS_FOR_BONUS);
  const bonusText = `${bonusPoints.streak} bonus points`;

  if (activeDays.includes(today)) return `${plural(remainingDays, 'more day')} for ${bonusText}`;
  if (streakLength === 0) return 'Finish a drill today to start a streak';
  if (remainingDays === 1) return `Finish a drill today for ${bonusText}`;
  return 'Finish a drill today to keep your streak';
}
