import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Student } from '../../../src/domain/model/user';
import { carryBoard } from '../board/carry';
import type { Context } from '../core/context';
import { visitAll } from '../core/paging';
import { readTogether } from '../core/readTogether';
import { read, refs } from '../core/refs';
import {
  addToBoard,
  findMissingEvents,
  readEventPage,
  subtractFromBoard,
  writeEventPage,
} from './events';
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

/** Returns true if this was the last page. */
async function moveEventPage(
  { db, now }: Pick<Context, 'db' | 'now'>,
  tx: Transaction,
  { studentId, fromBatchId }: Move,
  toBatchId: string,
): Promise<boolean> {
  const [sourceRef, targetRef] = [refs(db).board(fromBatchId), refs(db).board(toBatchId)];
  const boards = await readTogether(tx, [sourceRef, targetRef]);
  const [sourceBoard, targetBoard] = [boards(sourceRef), boards(targetRef)];
  if (!sourceBoard || !targetBoard) {
    throw new Error(`Batch ${fromBatchId} or ${toBatchId} has no board.`);
  }
  const page = await readEventPage(db, tx, { batchId: fromBatchId, studentId });

  // A student who was in both batches has some of these events in each, and they count once.
  const newOwner = { batchId: toBatchId, studentId };
  const missingEvents = await findMissingEvents(db, tx, newOwner, page.events);
  const movedPage = { ...page, events: missingEvents.map((event) => ({ ...event, ...newOwner })) };

  const reducedBoard = subtractFromBoard(sourceBoard, page, now);
  if (page.isLast) delete reducedBoard.totals[studentId];
  tx.set(sourceRef, reducedBoard);
  tx.set(targetRef, addToBoard(targetBoard, movedPage, now));
  for (const ref of page.documentRefs) tx.delete(ref);
  writeEventPage(db, tx, movedPage);
  return page.isLast;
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
    state = await step((tx, _student, to) => moveEventPage({ db, now }, tx, move, to));
  await carryBoard({ db, now }, state.to);
}

export function resumeMoves(context: Pick<Context, 'db' | 'now'>): Promise<void> {
  return visitAll(refs(context.db).moves(), (move) => moveHistory(context, move.data()));
}
