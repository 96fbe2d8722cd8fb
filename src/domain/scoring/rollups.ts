import type { AttemptLine } from '../model/attempt';
import { operations } from '../model/question';
import type { Activity, OperationScores } from '../model/rollup';
import type { Progress } from '../model/user';
import { latestRun } from './streak';
import { addScores } from './sums';

/** The latest `count` lines by finish time, oldest first, however late this one arrived. */
export function withLine(recent: AttemptLine[], line: AttemptLine, count: number): AttemptLine[] {
  return [...recent, line].sort((a, b) => a.finishedAt - b.finishedAt).slice(-count);
}

const ROSTER_ATTEMPTS = 10;

export function withAttempt(
  activity: Activity,
  line: AttemptLine,
  scores: OperationScores,
): Activity {
  const byOperation = { ...activity.byOperation };
  for (const operation of operations) {
    const score = scores[operation];
    if (score) byOperation[operation] = addScores(byOperation[operation], score);
  }
  return {
    ...activity,
    lastActiveAt: Math.max(activity.lastActiveAt ?? 0, line.finishedAt),
    attempts: activity.attempts + 1,
    recent: withLine(activity.recent, line, ROSTER_ATTEMPTS),
    byOperation,
  };
}

export function milestonesOf({
  activeDays,
  badges,
}: Progress): Pick<Activity, 'streak' | 'badges'> {
  return { streak: latestRun(activeDays), badges };
}
