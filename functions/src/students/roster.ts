import type { Transaction } from 'firebase-admin/firestore';

import type { Student } from '../../../src/domain/model/user';
import { putOnBoard } from '../board/entries';
import type { Context, Handler } from '../core/context';
import { requireOwnBatch } from '../core/guards';
import { read, refs } from '../core/refs';
import { Refused } from '../core/refused';
import { moveHistory, noteMove } from '../history/move';
import { takeSeats } from './seats';
import { beginStay, endStay, requireRoomForBatch } from './stays';

export async function findStudent(
  { db }: Context,
  studentId: string,
  tx?: Transaction,
): Promise<Student | undefined> {
  const user = await read(refs(db).user(studentId), tx);
  return user?.role === 'student' && !user.deleting ? user : undefined;
}

export function asMember(student: Student | undefined, batchId: string): Student {
  if (student?.batchIds.includes(batchId)) return student;
  throw new Refused('not-found', 'That student is no longer in this batch.');
}

export const renameStudent: Handler<'renameStudent'> = async (context, request) => {
  const { db } = context;
  const { batchId, studentId, displayName } = request;
  await requireOwnBatch(context, batchId);
  await db.runTransaction(async (tx) => {
    const student = asMember(await findStudent(context, studentId, tx), batchId);
    tx.update(refs(db).user(studentId), { displayName });
    for (const id of student.batchIds) {
      tx.update(refs(db).enrollment(id, studentId), { displayName });
      putOnBoard(db, tx, id, studentId, displayName);
    }
  });
  return null;
};

export const removeStudent: Handler<'removeStudent'> = async (context, { batchId, studentId }) => {
  await requireOwnBatch(context, batchId);
  await context.db.runTransaction(async (tx) => {
    const student = await findStudent(context, studentId, tx);
    if (!student?.batchIds.includes(batchId)) return;
    tx.set(refs(context.db).user(studentId), await endStay(context, tx, student, batchId, null));
  });
  return null;
};

export const moveStudent: Handler<'moveStudent'> = async (context, request) => {
  const { db } = context;
  const { batchId, studentId, toBatchId } = request;
  if (toBatchId === batchId) throw new Refused('malformed', 'Choose a different batch.');
  const from = await requireOwnBatch(context, batchId);
  await requireOwnBatch(context, toBatchId);
  const move = { studentId, fromBatchId: batchId };

  await takeSeats(db, toBatchId, async (tx, to) => {
    const found = await findStudent(context, studentId, tx);
    const lastStay = found?.memberships.findLast((stay) => stay.batchId === batchId);
    if (lastStay?.movedTo === toBatchId) return 0;

    const student = asMember(found, batchId);
    const isNew = !student.batchIds.includes(toBatchId);
    if (isNew && from.archived) await requireRoomForBatch(context, student);
    const earlier = await read(refs(db).enrollment(toBatchId, studentId), tx);
    const left = await endStay(context, tx, student, batchId, toBatchId);
    tx.set(refs(db).user(studentId), isNew ? beginStay(context, tx, left, to, earlier) : left);
    noteMove(db, tx, move);
    return isNew ? 1 : 0;
  });
  await moveHistory(context, move);
  return null;
};
