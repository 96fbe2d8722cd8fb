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

/**
 * Runs `enrol`, which says how many students it added, in one transaction with the batch's count.
 * A class joins all at once, and transactions that each read and then write the batch would
 * deadlock. So it is read without a lock, and written on condition that it has not changed.
 */
export async function takeSeats(
  db: Firestore,
  batchId: string,
  enrol: (tx: Transaction, batch: Batch) => Promise<number>,
): Promise<void> {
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
