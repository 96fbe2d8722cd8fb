import type { Transaction } from 'firebase-admin/firestore';

import type { Attempt } from '../../../src/domain/model/attempt';
import { settingsKey } from '../../../src/domain/scoring/settingsKey';
import type { CallContext, Handler } from '../core/context';
import { asStudent, requireUid } from '../core/guards';
import { readTogether } from '../core/readTogether';
import { refs } from '../core/refs';
import { Refused } from '../core/refused';
import { admitPractice, admitTask, type Upload } from './admit';
import { markAttempt } from './marked';
import { recordMastery } from './mastery';
import { loadRecentResults } from './recentResults';
import { recordForStudent, recordInBatch, recordMilestones } from './record';

/**
 * Two rounds of reads, then the commit. Only the student's own documents are locked: what a class
 * shares (the task, its questions, the batch) is read outside the transaction, so nobody queues.
 */
async function submit(context: CallContext, tx: Transaction, upload: Upload): Promise<Attempt> {
  const { db, now } = context;
  const at = refs(db);
  const uid = requireUid(context);
  const { clientId, source } = upload;
  const taskIds = source.mode === 'assigned' ? [source.taskId] : [];

  const [own, shared] = await Promise.all([
    readTogether(tx, [
      at.user(uid),
      at.attempt(clientId),
      ...taskIds.map((id) => at.result(id, uid)),
    ]),
    readTogether(
      db,
      taskIds.flatMap((id) => [at.task(id), at.questionSet(id)]),
    ),
  ]);
  const student = asStudent(context, own(at.user(uid)));
  const stored = own(at.attempt(clientId));
  if (stored?.studentId === uid) return stored;
  if (stored) throw new Refused('malformed');

  const result = source.mode === 'assigned' ? own(at.result(source.taskId, uid)) : undefined;
  const admitted =
    source.mode === 'free'
      ? admitPractice(upload, source, student, now)
      : admitTask(
          upload,
          {
            task: shared(at.task(source.taskId)),
            set: shared(at.questionSet(source.taskId)),
            result,
          },
          student,
          now,
        );

  const bestRef = at.bests(uid).doc(settingsKey(admitted.work));
  const batchIds = admitted.places.map(({ batchId }) => batchId);
  const masteryRefs = [at.ownMastery(uid), ...batchIds.map((id) => at.batchMastery(id, uid))];
  const [rollups, batches, recentResults] = await Promise.all([
    readTogether(tx, [bestRef, ...masteryRefs, ...batchIds.map((id) => at.enrollment(id, uid))]),
    readTogether(db, batchIds.map(at.batch)),
    loadRecentResults(context, student),
  ]);

  const before = { result: result ?? null, best: rollups(bestRef) ?? null };
  const marked = markAttempt(admitted, student, before, now);
  recordForStudent(db, tx, marked, recentResults);
  recordMastery(
    tx,
    marked.attempt,
    masteryRefs.map((ref) => ({ ref, stored: rollups(ref) })),
  );
  for (const place of admitted.places) {
    const batch = batches(at.batch(place.batchId));
    const activity = rollups(at.enrollment(place.batchId, uid))?.activity;
    if (batch && activity) recordInBatch(db, tx, marked, place, { batch, activity });
  }
  for (const batchId of student.batchIds.filter((id) => !batchIds.includes(id))) {
    recordMilestones(db, tx, marked, batchId);
  }
  return marked.attempt;
}

export const submitAttempt: Handler<'submitAttempt'> = (context, upload) =>
  context.db.runTransaction((tx) => submit(context, tx, upload));
