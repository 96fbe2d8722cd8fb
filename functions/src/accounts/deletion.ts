import { FieldValue } from 'firebase-admin/firestore';

import { MINUTE, SECOND } from '../../../src/domain/calendar';
import type { Student, Teacher } from '../../../src/domain/model/user';
import { archiveBatch } from '../batches/archive';
import type { Context, Handler } from '../core/context';
import { ifAccountExists } from '../core/errors';
import { asSignedIn, requireUid } from '../core/guards';
import { visitAll } from '../core/paging';
import { read, refs } from '../core/refs';
import { Refused } from '../core/refused';
import { eraseHistory } from '../history/erase';
import { strikeFromTasks } from '../tasks/strike';

const RECENT_SIGN_IN = 5 * MINUTE;
const STALLED_AFTER = 10 * MINUTE;

/** A note in `deletions` is written first and removed last, so that any interruption shows. */
export const deleteAccount: Handler<'deleteAccount'> = async (context) => {
  const { db, now, caller } = context;
  const uid = requireUid(context);
  const note = refs(db).deletions().doc(uid);
  await db.runTransaction(async (tx) => {
    if (await read(note, tx)) return;
    const user = await read(refs(db).user(uid), tx);
    if (user) asSignedIn(context, user);
    if (caller.authTime * SECOND < now - RECENT_SIGN_IN) throw new Refused('password-needed');
    tx.create(note, { startedAt: now });
    if (user) tx.update(refs(db).user(uid), { deleting: true });
  });
  await finishDeletion(context, uid);
  return null;
};

export function resumeDeletions(context: Context): Promise<void> {
  const stalled = refs(context.db)
    .deletions()
    .where('startedAt', '<', context.now - STALLED_AFTER);
  return visitAll(stalled, ({ id }) => finishDeletion(context, id));
}

async function finishDeletion(context: Context, uid: string): Promise<void> {
  const user = await read(refs(context.db).user(uid));
  if (user?.role === 'student') await eraseStudent(context, user);
  if (user?.role === 'teacher') await eraseTeacher(context, user);
  await ifAccountExists(context.auth.deleteUser(uid));
  await refs(context.db).deletions().doc(uid).delete();
}

async function eraseStudent(context: Context, student: Student): Promise<void> {
  const { batch, enrollment, user, usernames } = refs(context.db);
  await eraseHistory(context, student.id);
  await strikeFromTasks(context, student.id);
  await context.db.runTransaction(async (tx) => {
    // A deletion that runs twice at once must free each seat once.
    if (!(await read(user(student.id), tx))) return;
    for (const id of student.batchIds) {
      tx.update(batch(id), { studentCount: FieldValue.increment(-1) });
    }
    for (const { batchId } of student.memberships) tx.delete(enrollment(batchId, student.id));
    tx.delete(usernames().doc(student.username));
    tx.delete(user(student.id));
  });
}

async function eraseTeacher(context: Context, teacher: Teacher): Promise<void> {
  const { allSeries, drafts, user } = refs(context.db);
  // In turn, because batches share series.
  for (const batchId of teacher.batchIds) await archiveBatch(context, batchId);
  const ownDrafts = drafts().where('teacherId', '==', teacher.id).where('status', '==', 'draft');
  await visitAll(ownDrafts, ({ ref }) => ref.delete());
  await visitAll(allSeries().where('teacherId', '==', teacher.id), ({ ref }) => ref.delete());
  await user(teacher.id).delete();
}
