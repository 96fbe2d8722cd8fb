import { DAY } from '../../../src/domain/calendar';
import { earliestDueShown } from '../../../src/domain/homework/homework';
import type { ResultSummary, TaskResult } from '../../../src/domain/model/attempt';
import type { Millis } from '../../../src/domain/model/time';
import type { Student } from '../../../src/domain/model/user';
import type { Context } from '../core/context';
import { readAll, refs } from '../core/refs';

/** One day earlier than Home's bound, because a device's clock may be behind `now`. */
const getEarliestDueAt = (now: Millis) => earliestDueShown(now - DAY);

function summarizeResult({ taskId, dueAt, late, improved, best }: TaskResult): ResultSummary {
  const { attemptId, correct, total } = best;
  return { taskId, dueAt, late, improved, best: { attemptId, correct, total } };
}

/** Returns `summaries` with `result` added or replaced, and without those that Home no longer lists. */
export function upsertResult(summaries: ResultSummary[], result: TaskResult, now: Millis) {
  const otherSummaries = summaries.filter(({ taskId }) => taskId !== result.taskId);
  return [...otherSummaries, summarizeResult(result)].filter(
    ({ dueAt }) => dueAt >= getEarliestDueAt(now),
  );
}

/**
 * Returns `student.recentResults`, or builds it from the `results` documents if it is absent. The
 * caller's transaction must hold the user document, so that no other upload changes a result.
 */
export async function loadRecentResults({ db, now }: Context, student: Student) {
  if (student.recentResults) return student.recentResults;
  const query = refs(db)
    .allResults()
    .where('studentId', '==', student.id)
    .where('dueAt', '>=', getEarliestDueAt(now));
  return (await readAll(query)).map(summarizeResult);
}
