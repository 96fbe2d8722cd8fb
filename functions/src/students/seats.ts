import { GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { setTimeout as pause } from 'node:timers/promises';

import { limits } from '../../../src/domain/limits';
import type { Batch } from '../../../src/domain/model/batch';
import { hasCode } from '../core/errors';
import { requireActive } from '../core/guards';
import { refs } from '../core/refs';
import { Refused } from '../core/refused';

const MOST_TRIES = 30;
const BACK_OFF_MS = 150;

export function requireSeats(batch: Batch, seats: number): void {
  requireActive(batch);
  if (batch.studentCount + seats > limits.studentsInBatch) throw new Refused('batch-full');
}

/** Writes the new students and says how many there are. */
type Enrol = (tx: Transaction, batch: Batch) => Promise<number>;

/** The last in line for each batch. Joins that reach one instance wait their turn, not collide. */
const lines = new Map<string, Promise<void>>();

/** Runs `enrol` in one transaction with the batch's count, so that the limit holds. */
export function takeSeats(db: Firestore, batchId: string, enrol: Enrol): Promise<void> {
  const turn = Promise.allSettled([lines.get(batchId)]).then(() => commitSeats(db, batchId, enrol));
  lines.set(batchId, turn);
  return turn.finally(() => {
    if (lines.get(batchId) === turn) lines.delete(batchId);
  });
}

/**
 * A class joins all at once, and transactions that each read and then write the batch would
 * deadlock. So it is read without a lock, and written on condition that it has not changed.
 */
async function commitSeats(db: Firestore, batchId: string, enrol: Enrol): Promise<void> {
  for (let tries = 1; ; tries++) {
    const snapshot = await refs(db).batch(batchId).get();
    const batch = snapshot.data();
    if (!batch) throw new Refused('not-found');
    try {
      return await db.runTransaction(async (tx) => {
        const seats = await enrol(tx, batch);
        if (seats === 0) return;
        requireSeats(batch, seats);
        const studentCount = batch.studentCount + seats;
        tx.update(snapshot.ref, { studentCount }, { lastUpdateTime: snapshot.updateTime });
      });
    } catch (error) {
      if (tries === MOST_TRIES || !hasCode(error, GrpcStatus.FAILED_PRECONDITION)) throw error;
      await pause(Math.random() * BACK_OFF_MS * tries);
    }
  }
}
