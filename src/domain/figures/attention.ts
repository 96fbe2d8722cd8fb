import { formatPercent, plural } from '../format';
import type { AttemptLine } from '../model/attempt';
import { accuracyOf, addScores } from '../scoring/sums';

const ATTEMPTS_JUDGED = 5;
const LOW_ACCURACY = 0.6;
const MISSES = 2;

/** Why a student needs attention. */
export type Concern =
  { reason: 'accuracy'; accuracy: number } | { reason: 'missed'; count: number };

/** `recent` is the student's latest attempts, oldest first, whatever the dates chosen. */
export function concernsOf(recent: readonly AttemptLine[], missedDueDates: number): Concern[] {
  const judged = recent.slice(-ATTEMPTS_JUDGED);
  const accuracy = accuracyOf(judged.reduce(addScores, { correct: 0, total: 0 }));
  const concerns: Concern[] = [];
  if (judged.length === ATTEMPTS_JUDGED && accuracy !== null && accuracy < LOW_ACCURACY) {
    concerns.push({ reason: 'accuracy', accuracy });
  }
  if (missedDueDates >= MISSES) concerns.push({ reason: 'missed', count: missedDueDates });
  return concerns;
}

export function describeConcern(concern: Concern): string {
  if (concern.reason === 'missed') return `Missed ${plural(concern.count, 'due date')}`;
  // 59.6% is below the line, and must not be rounded up onto it.
  const shown = formatPercent(Math.min(concern.accuracy, LOW_ACCURACY - 0.01));
  return `${shown} accuracy over the last ${ATTEMPTS_JUDGED} attempts`;
}

/** A shorter `describeConcern`, which fits on one line of a roster row. */
export function summarizeConcern(concern: Concern): string {
  return concern.reason === 'accuracy' ? 'Low accuracy lately' : describeConcern(concern);
}
