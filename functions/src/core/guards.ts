import type { Transaction } from 'firebase-admin/firestore';

import type { Batch } from '../../../src/domain/model/batch';
import type { Student, Teacher, User } from '../../../src/domain/model/user';
import type { CallContext } from './context';
import { read, refs } from './refs';
import { Refused } from './refused';

export function requireUid({ caller }: CallContext): string {
  if (caller.uid === null) throw new Refused('signed-out');
  return caller.uid;
}

/** A token outlives a password reset or a deletion by an hour, so the user's document decides. */
export function asSignedIn({ caller }: CallContext, user: User | undefined): User {
  if (!user || caller.authTime < user.validAfter) throw new Refused('signed-out');
  return user;
}

function asUser(context: CallContext, stored: User | undefined): User {
  const user = asSignedIn(context, stored);
  if (user.deleting) throw new Refused('being-deleted');
  return user;
}

/** For a handler that has read the caller's document already. */
export function asStudent(context: CallContext, stored: User | undefined): Student {
  const user = asUser(context, stored);
  if (user.role !== 'student') throw new Refused('not-allowed');
  return user;
}

export async function requireUser(context: CallContext, tx?: Transaction): Promise<User> {
  return asUser(context, await read(refs(context.db).user(requireUid(context)), tx));
}

export async function requireTeacher(context: CallContext, tx?: Transaction): Promise<Teacher> {
  const user = await requireUser(context, tx);
  if (user.role !== 'teacher') throw new Refused('not-allowed');
  return user;
}

export async function requireStudent(context: CallContext, tx?: Transaction): Promise<Student> {
  return asStudent(context, await requireUser(context, tx));
}

/**
 * The caller's own batch; `tx` locks the batch only. Another teacher's batch and one that does not
 * exist get the same answer.
 */
export async function requireOwnBatch(
  context: CallContext,
  batchId: string,
  tx?: Transaction,
): Promise<Batch> {
  const teacher = await requireTeacher(context);
  const batch =
    teacher.batchIds.includes(batchId) && (await read(refs(context.db).batch(batchId), tx));
  if (!batch) throw new Refused('not-allowed');
  return batch;
}

export function requireActive(batch: Batch): Batch {
  if (batch.archived) throw new Refused('batch-archived');
  return batch;
}
