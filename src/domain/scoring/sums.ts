import type { Score } from '../model/score';

export function addScores(sum: Score | undefined, { correct, total }: Score): Score {
  return { correct: (sum?.correct ?? 0) + correct, total: (sum?.total ?? 0) + total };
}

/** From 0 to 1, or null with nothing behind it. */
export function accuracyOf({ correct, total }: Score): number | null {
  return total > 0 ? correct / total : null;
}
