import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Student } from '../../../src/domain/model/user';
import { carryBoard } from '../board/carry';
import type { Context } from '../core/context';
import { visitAll } from '../core/paging';
import { readTogether } from '../core/readTogether';
import { read, refs } from '../core/refs';
import { boardWith, boardWithout, nextEvents } from './events';
import { moveRollups } from './moveRollups';
import { heirOf } from './stays';

/** `moves/{id}`: history that has yet to follow its student. */
interface Move {
  studentId: string;
  fromBatchId: string;
}

const moveRef = (db: Firestore, { studentId, fromBatchId }: Move) =>
  refs(db).moves().doc(`${studentId}_${fromBatchId}`);

/** Noted with the change of membership, so that the schedule finishes a move that is cut short. */
export function noteMove(db: Firestore, tx: Transaction, move: Move): void {
  tx.set(moveRef(db, move), move);
}

function destinationOf({ memberships }: Student, fromBatchId: string): string {
  const stay = memberships.findLast(({ batchId }) => batchId === fromBatchId);
  return stay ? heirOf(stay, memberships).batchId : fromBatchId;
}

/** Tells whether this was the last page. */
async function moveEvents(
  db: Firestore,
  tx: Transaction,
  student: Student,
  from: string,
  to: string,
) {
  const at = refs(db);
  const boards = await readTogether(tx, [at.board(from), at.board(to)]);
  const [oldBoard, newBoard] = [boards(at.board(from)), boards(at.board(to))];
  if (!oldBoard || !newBoard) throw new Error(`Batch ${from} or ${to} has no board.`);
  const { docs, last } = await nextEvents(db, tx, from, student.id);
  const copies = docs.map((doc) => ({
    ref: at.pointEvents(to).doc(doc.id),
    event: { ...doc.data(), batchId: to },
  }));

  // A student who was in both batches has some of these events in each, and they count once.
  const existing = await readTogether(
    tx,
    copies.map(({ ref }) => ref),
  );
  const missing = copies.filter(({ ref }) => !existing(ref));
  const left = boardWithout(
    oldBoard,
    copies.map(({ event }) => event),
  );
  if (last) delete left.totals[student.id];

  tx.set(at.board(from), left);
  tx.set(
    at.board(to),
    boardWith(
      newBoard,
      missing.map(({ event }) => event),
    ),
  );
  for (const { ref } of docs) tx.delete(ref);
  for (const { ref, event } of missing) tx.set(ref, event);
  return last;
}

/** Takes a moved student's figures and points to the new batch. Safe to run again, or twice at once. */
export async function moveHistory({ db, now }: Pick<Context, 'db' | 'now'>, move: Move) {
  const from = move.fromBatchId;

  // Each step asks afresh where the history belongs, as the student may be moved again meanwhile.
  const step = (work: (tx: Transaction, student: Student, to: string) => Promise<boolean>) =>
    db.runTransaction(async (tx) => {
      const user = await read(refs(db).user(move.studentId), tx);
      const student = user?.role === 'student' && !user.deleting ? user : null;
      const to = student ? destinationOf(student, from) : from;
      const done = !student || to === from || (await work(tx, student, to));
      if (done) tx.delete(moveRef(db, move));
      return { done, to };
    });

  let state = await step(async (tx, student, to) => {
    await moveRollups(db, tx, student, from, to);
    return false;
  });
  while (!state.done)
    state = await step((tx, student, to) => moveEvents(db, tx, student, from, to));
  await carryBoard({ db, now }, state.to);
}

export function resumeMoves(context: Pick<Context, 'db' | 'now'>): Promise<void> {
  return visitAll(refs(context.db).moves(), (move) => moveHistory(context, move.data()));
}
