import type { Activity } from '../../../src/domain/model/rollup';
import type { PointEvent, Score } from '../../../src/domain/model/score';
import type { DayKey } from '../../../src/domain/model/time';
import type { Marked } from './marked';
import type { Place } from './placement';

type Share = Pick<PointEvent, 'reason' | 'amount' | 'correct' | 'total'>;

const noScore: Score = { correct: 0, total: 0 };

/** More days than an upload can reach back. */
const CAP_DAYS_KEPT = 10;

/** Only a task's best counts toward accuracy, so a better try tops up the one already counted. */
function accuracyShare({ attempt, assigned }: Marked, place: Place): Score {
  const { id, correct, total } = attempt;
  if (!assigned?.earlier) return { correct, total };
  if (assigned.result.best.attemptId !== id) return noScore;
  const { best } = assigned.earlier;
  return best.receivedAt >= place.since
    ? { correct: correct - best.correct, total: 0 }
    : { correct, total };
}

/** What an attempt brings to one batch's board on `day`, within that batch's free-practice cap. */
export function boardShare(
  marked: Marked,
  place: Place,
  { day, cap, freePoints }: { day: DayKey; cap: number | null; freePoints: Activity['freePoints'] },
) {
  const { lines } = marked.award;
  let used = freePoints[day] ?? 0;
  const share = (reason: Share['reason'], earned: number, score: Score): Share => {
    if (marked.assigned || reason === 'streak') return { reason, amount: earned, ...score };
    const amount = Math.max(0, Math.min(earned, (cap ?? Infinity) - used));
    used += amount;
    return { reason, amount, ...score };
  };

  const forAnswers = lines.find(({ reason }) => reason === 'correct')?.amount ?? 0;
  const shares = [
    share('correct', forAnswers, accuracyShare(marked, place)),
    ...lines
      .filter(({ reason }) => reason !== 'correct')
      .map(({ reason, amount }) => share(reason, amount, noScore)),
  ].filter(({ amount, total }) => amount > 0 || total > 0);

  const days = Object.entries({ ...freePoints, [day]: used }).sort(([a], [b]) =>
    a.localeCompare(b),
  );
  return { shares, freePoints: Object.fromEntries(days.slice(-CAP_DAYS_KEPT)) };
}
