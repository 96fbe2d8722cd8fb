import type { Transaction } from 'firebase-admin/firestore';

import { limits } from '../../../src/domain/limits';
import type { Teacher } from '../../../src/domain/model/user';
import type { CallContext, Context } from '../core/context';
import { requireTeacher } from '../core/guards';
import { read, refs } from '../core/refs';
import { Refused } from '../core/refused';
import { stopTasksFor } from '../tasks/close';
import { issueCode } from './codes';

/** The count holds only in a transaction that also writes the teacher's document. */
export async function requireRoomForActiveBatch(
  { db }: Context,
  tx: Transaction,
  teacher: Teacher,
): Promise<void> {
  const most = limits.activeBatchesPerTeacher;
  if (teacher.batchIds.length < most) return;
  const own = refs(db).batches().where('teacherId', '==', teacher.id);
  const active = await tx.get(own.where('archived', '==', false).count());
  if (active.data().count >= most) {
    const message = `You can have up to ${most} active batches. Archive one first.`;
    throw new Refused('too-many-batches', message);
  }
}

/** Students stay, with their history. The code is voided and no more tasks open. */
export async function archiveBatch(context: Context, batchId: string): Promise<void> {
  const { batch, batchCode, joinCodes } = refs(context.db);
  await context.db.runTransaction(async (tx) => {
    const current = await read(batchCode(batchId), tx);
    if (current) tx.delete(joinCodes().doc(current.code));
    tx.delete(batchCode(batchId));
    tx.update(batch(batchId), { archived: true });
  });
  await stopTasksFor(context, batchId);
}

/** It gets a new code. Repeats that archiving stopped stay stopped. */
export async function restoreBatch(context: CallContext, tx: Transaction, batchId: string) {
  const teacher = await requireTeacher(context, tx);
  await requireRoomForActiveBatch(context, tx, teacher);
  await issueCode(context, tx, batchId);
  tx.update(refs(context.db).batch(batchId), { archived: false });
  tx.update(refs(context.db).user(teacher.id), { batchIds: teacher.batchIds });
}
