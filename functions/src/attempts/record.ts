import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { dayOf, weekOf } from '../../../src/domain/calendar';
import type { ResultSummary } from '../../../src/domain/model/attempt';
import type { Batch } from '../../../src/domain/model/batch';
import type { Activity } from '../../../src/domain/model/rollup';
import { milestonesOf, withAttempt } from '../../../src/domain/scoring/rollups';
import { settingsKey } from '../../../src/domain/scoring/settingsKey';
import { refs } from '../core/refs';
import { boardShare } from './boardShare';
import type { Marked } from './marked';
import { fileDone, fileLine } from './months';
import type { Place } from './placement';
import { upsertResult } from './recentResults';

export function recordForStudent(
  db: Firestore,
  tx: Transaction,
  { attempt, assigned, after }: Marked,
  previousResults: ResultSummary[],
): void {
  const at = refs(db);
  const { studentId } = attempt;
  const recentResults = assigned
    ? upsertResult(previousResults, assigned.result, attempt.receivedAt)
    : previousResults;
  tx.create(at.attempt(attempt.id), attempt);
  tx.update(at.user(studentId), { progress: after.progress, recentResults });
  if (after.best) tx.set(at.bests(studentId).doc(settingsKey(attempt)), after.best);
  if (assigned) tx.set(at.result(assigned.task.id, studentId), assigned.result);
  for (const code of attempt.award.badges) {
    tx.set(at.badges(studentId).doc(code), { studentId, code, earnedAt: attempt.finishedAt });
  }
}

export function recordInBatch(
  db: Firestore,
  tx: Transaction,
  marked: Marked,
  place: Place,
  before: { batch: Batch; activity: Activity },
): void {
  const at = refs(db);
  const { attempt, assigned, marks, after } = marked;
  const { studentId } = attempt;
  const { batchId } = place;
  const day = dayOf(attempt.finishedAt, before.batch.zone);
  const line = { ...marked.line, day };
  const { shares, freePoints } = boardShare(marked, place, {
    day,
    cap: before.batch.freePracticeCap,
    freePoints: before.activity.freePoints,
  });

  for (const share of shares) {
    tx.create(at.pointEvents(batchId).doc(`${attempt.id}_${share.reason}`), {
      ...share,
      studentId,
      batchId,
      week: weekOf(day),
      createdAt: FieldValue.serverTimestamp(),
    });
  }
  tx.update(at.enrollment(batchId, studentId), {
    activity: {
      ...withAttempt(before.activity, line, marks.byOperation),
      ...milestonesOf(after.progress),
      freePoints,
    },
  });
  const row = { batchId, studentId };
  fileLine(db, tx, row, line);
  if (assigned) fileDone(db, tx, row, assigned.task, assigned.result);
}

/** A batch that may not see the attempt still sees the streak and badges, which are the child's. */
export function recordMilestones(db: Firestore, tx: Transaction, marked: Marked, batchId: string) {
  const { streak, badges } = milestonesOf(marked.after.progress);
  tx.update(refs(db).enrollment(batchId, marked.attempt.studentId), {
    'activity.streak': streak,
    'activity.badges': badges,
  });
}
