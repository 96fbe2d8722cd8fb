import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { noMastery } from '../../../src/domain/mastery/mastery';
import type { AttemptLine } from '../../../src/domain/model/attempt';
import { decodeMonth, encodeLine } from '../../../src/domain/model/monthEncoding';
import { noActivity, type StudentMonth } from '../../../src/domain/model/rollup';
import type { Student } from '../../../src/domain/model/user';
import { markWork } from '../../../src/domain/scoring/marking';
import { milestonesOf, withAttempt } from '../../../src/domain/scoring/rollups';
import { masteryAfter } from '../attempts/mastery';
import { readTogether } from '../core/readTogether';
import { readAll, refs } from '../core/refs';

const linesOf = (months: StudentMonth[]) => months.flatMap((month) => decodeMonth(month).lines);

/** A student who was in both batches has some attempts in each, and they count once. */
function absentFrom(months: StudentMonth[]) {
  const known = new Set(linesOf(months).map(({ attemptId }) => attemptId));
  return ({ attemptId }: AttemptLine) => !known.has(attemptId);
}

function mergeMonths(arriving: StudentMonth[], staying: StudentMonth[]): StudentMonth[] {
  const isNew = absentFrom(staying);
  return arriving.map((source) => {
    const { studentId, month, done } = source;
    const target = staying.find((candidate) => candidate.month === month);
    const newLines = decodeMonth(source).lines.filter(isNew).map(encodeLine);
    return {
      studentId,
      month,
      lines: [...(target?.lines ?? []), ...newLines],
      done: { ...done, ...target?.done },
    };
  });
}

/** Moves the months, roster figures and mastery. `tx` holds the user's document, so uploads wait. */
export async function moveRollups(
  db: Firestore,
  tx: Transaction,
  { id: studentId, progress }: Student,
  from: string,
  to: string,
): Promise<void> {
  const at = refs(db);
  const [oldRow, newRow] = [at.enrollment(from, studentId), at.enrollment(to, studentId)];
  const oldMastery = at.batchMastery(from, studentId);
  const monthsIn = (batchId: string) =>
    readAll(at.months(batchId).where('studentId', '==', studentId), tx);
  const [arriving, staying, stored] = await Promise.all([
    monthsIn(from),
    monthsIn(to),
    readTogether(tx, [oldRow, newRow, oldMastery]),
  ]);
  if (arriving.length === 0) return;

  // The old figures move whole. Only the new batch's own attempts, seldom many, are added afresh.
  let activity = stored(oldRow)?.activity ?? noActivity;
  let mastery = stored(oldMastery)?.mastery ?? noMastery;
  const extra = linesOf(staying).filter(absentFrom(arriving));
  const attempts = await readTogether(
    db,
    extra.map(({ attemptId }) => at.attempt(attemptId)),
  );
  for (const line of extra) {
    const attempt = attempts(at.attempt(line.attemptId));
    if (!attempt) continue;
    activity = withAttempt(activity, line, markWork(attempt).byOperation);
    mastery = masteryAfter(mastery, attempt);
  }
  const freePoints = { ...activity.freePoints };
  for (const [day, points] of Object.entries(stored(newRow)?.activity.freePoints ?? {})) {
    freePoints[day] = Math.max(points, freePoints[day] ?? 0);
  }

  for (const one of mergeMonths(arriving, staying)) {
    tx.delete(at.month(from, studentId, one.month));
    tx.set(at.month(to, studentId, one.month), one);
  }
  tx.delete(oldMastery);
  tx.set(at.batchMastery(to, studentId), { studentId, mastery });
  tx.update(oldRow, { activity: noActivity });
  tx.update(newRow, { activity: { ...activity, ...milestonesOf(progress), freePoints } });
}
