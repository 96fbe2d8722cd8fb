import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { AttemptLine } from '../../../src/domain/model/attempt';
import { noActivity, type Activity, type StudentMonth } from '../../../src/domain/model/rollup';
import type { Student } from '../../../src/domain/model/user';
import { markWork } from '../../../src/domain/scoring/marking';
import { milestonesOf, withAttempt } from '../../../src/domain/scoring/rollups';
import { readTogether } from '../core/readTogether';
import { readAll, refs } from '../core/refs';

const ATTEMPTS_AT_ONCE = 200;

const linesOf = (months: StudentMonth[]) => months.flatMap(({ lines }) => lines ?? []);

/** An attempt that counted in both batches is kept once. */
function mergeMonths(staying: StudentMonth[], arriving: StudentMonth[]): StudentMonth[] {
  const known = new Set(linesOf(staying).map(({ attemptId }) => attemptId));
  const merged = new Map(staying.map((one) => [one.month, one]));
  for (const { studentId, month, lines = [], done } of arriving) {
    const there = merged.get(month);
    merged.set(month, {
      studentId,
      month,
      lines: [...(there?.lines ?? []), ...lines.filter(({ attemptId }) => !known.has(attemptId))],
      done: { ...done, ...there?.done },
    });
  }
  return [...merged.values()];
}

/** Sums cannot be merged without counting shared work twice, so they are worked afresh. */
async function replay(db: Firestore, lines: AttemptLine[]) {
  const attemptRef = ({ attemptId }: AttemptLine) => refs(db).attempt(attemptId);
  const inOrder = [...lines].sort((a, b) => a.finishedAt - b.finishedAt);
  let activity: Activity = noActivity;
  for (let start = 0; start < inOrder.length; start += ATTEMPTS_AT_ONCE) {
    const page = inOrder.slice(start, start + ATTEMPTS_AT_ONCE);
    const attempts = await readTogether(db, page.map(attemptRef));
    for (const line of page) {
      const attempt = attempts(attemptRef(line));
      if (!attempt) continue;
      activity = withAttempt(activity, line, markWork(attempt).byOperation);
    }
  }
  return { activity };
}

/** Moves the months and roster figures. `tx` holds the user's document, so uploads wait. */
export async function moveRollups(
  db: Firestore,
  tx: Transaction,
  { id: studentId, progress }: Student,
  from: string,
  to: string,
): Promise<void> {
  const at = refs(db);
  const [oldRow, newRow] = [at.enrollment(from, studentId), at.enrollment(to, studentId)];
  const monthsIn = (batchId: string) =>
    readAll(at.months(batchId).where('studentId', '==', studentId), tx);
  const [arriving, staying, rows] = await Promise.all([
    monthsIn(from),
    monthsIn(to),
    readTogether(tx, [oldRow, newRow]),
  ]);
  if (arriving.length === 0) return;

  const months = mergeMonths(staying, arriving);
  const { activity } = await replay(db, linesOf(months));
  const freePoints = { ...rows(oldRow)?.activity.freePoints };
  for (const [day, points] of Object.entries(rows(newRow)?.activity.freePoints ?? {})) {
    freePoints[day] = Math.max(points, freePoints[day] ?? 0);
  }

  for (const { month } of arriving) tx.delete(at.month(from, studentId, month));
  tx.update(oldRow, { activity: noActivity });
  for (const one of months) tx.set(at.month(to, studentId, one.month), one);
  tx.update(newRow, { activity: { ...activity, ...milestonesOf(progress), freePoints } });
}
