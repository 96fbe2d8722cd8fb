import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CarriedBoard, PointEvent } from '../../../src/domain/model/score';
import { addEvents, isAfter } from '../../../src/domain/scoring/board';
import { refs } from '../core/refs';

const PAGE_SIZE = 200;

/** Some of a student's events. The caller takes them away, so the next call finds the next page. */
export async function nextEvents(
  db: Firestore,
  tx: Transaction,
  batchId: string,
  studentId: string,
) {
  const own = refs(db).pointEvents(batchId).where('studentId', '==', studentId);
  const { docs } = await tx.get(own.limit(PAGE_SIZE));
  return { docs, last: docs.length < PAGE_SIZE };
}

/** The board once these events are in its batch. Those after `through` count by being there. */
export function boardWith(board: CarriedBoard, events: PointEvent[]): CarriedBoard {
  const carried = events.filter(({ createdAt }) => !isAfter(createdAt, board.through));
  return { ...board, totals: addEvents(board.totals, carried) };
}

export function boardWithout(board: CarriedBoard, events: PointEvent[]): CarriedBoard {
  const undo = ({ amount, correct, total, ...event }: PointEvent) => ({
    ...event,
    amount: -amount,
    correct: -correct,
    total: -total,
  });
  return boardWith(board, events.map(undo));
}
