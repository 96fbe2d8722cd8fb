import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { limits } from '../../../src/domain/limits';
import type { Batch } from '../../../src/domain/model/batch';
import { noActivity, type Enrollment } from '../../../src/domain/model/rollup';
import type { Student } from '../../../src/domain/model/user';
import { putOnBoard, takeOffBoard } from '../board/entries';
import type { Context } from '../core/context';
import { read, refs } from '../core/refs';
import { Refused } from '../core/refused';

/**
 * Puts a student on a batch's roster and board, and returns the user document to store. One who
 * comes back has an `earlier` roster row, and keeps its activity.
 */
export function beginStay(
  { db, now }: Context,
  tx: Transaction,
  student: Student,
  batch: Batch,
  earlier?: Enrollment,
): Student {
  const { id: studentId, displayName, username } = student;
  const { id: batchId, teacherId, zone } = batch;
  tx.set(refs(db).enrollment(batchId, studentId), {
    batchId,
    studentId,
    displayName,
    username,
    joinedAt: now,
    active: true,
    activity: earlier?.activity ?? noActivity,
  });
  putOnBoard(db, tx, batchId, studentId, displayName);
  const stay = { batchId, teacherId, joinedAt: now, leftAt: null, movedTo: null };
  return {
    ...student,
    zone,
    batchIds: [...student.batchIds, batchId],
    memberships: [...student.memberships, stay],
  };
}

/** Takes a student out of a batch, and returns the user document to store. It reads, then writes. */
export async function endStay(
  { db, now }: Context,
  tx: Transaction,
  student: Student,
  batchId: string,
  movedTo: string | null,
): Promise<Student> {
  const batchIds = student.batchIds.filter((id) => id !== batchId);
  const lastId = batchIds.at(-1);
  const joinedLast = lastId === undefined ? undefined : await read(refs(db).batch(lastId));
  const setByName = await tx.get(refs(db).tasks().where('audience', 'array-contains', student.id));

  for (const task of setByName.docs.filter((doc) => doc.data().batchIds.includes(batchId))) {
    tx.update(task.ref, { audience: FieldValue.arrayRemove(student.id) });
  }
  tx.update(refs(db).enrollment(batchId, student.id), { active: false });
  tx.update(refs(db).batch(batchId), { studentCount: FieldValue.increment(-1) });
  takeOffBoard(db, tx, batchId, student.id);

  const memberships = student.memberships.map((stay) =>
    stay.batchId === batchId && stay.leftAt === null ? { ...stay, leftAt: now, movedTo } : stay,
  );
  return { ...student, batchIds, memberships, zone: joinedLast?.zone ?? student.zone };
}

/** Archived batches do not count, since a student has no way to leave one. */
export async function requireRoomForBatch({ db }: Context, { batchIds }: Student): Promise<void> {
  const most = limits.batchesPerStudent;
  if (batchIds.length < most) return;
  const batches = await Promise.all(batchIds.map((id) => read(refs(db).batch(id))));
  if (batches.filter((batch) => !batch?.archived).length >= most) {
    throw new Refused('too-many-batches', `A student can be in up to ${most} batches.`);
  }
}
