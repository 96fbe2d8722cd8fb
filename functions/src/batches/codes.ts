import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { DAY } from '../../../src/domain/calendar';
import { limits } from '../../../src/domain/limits';
import type { JoinCode } from '../../../src/domain/model/batch';
import type { Context, Handler } from '../core/context';
import { requireActive, requireOwnBatch } from '../core/guards';
import { randomText } from '../core/random';
import { read, refs } from '../core/refs';

/** Without the look-alikes 0, O, 1, I and L. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const SHAPE = new RegExp(`^[${ALPHABET}]{${limits.joinCodeLength}}$`);
const LIFETIME = 30 * DAY;

export const couldBeCode = (typed: string) => SHAPE.test(typed);

/** Gives a batch a code that no other has. It reads, then writes. */
export async function issueCode(
  { db, now }: Context,
  tx: Transaction,
  batchId: string,
): Promise<JoinCode> {
  const expiresAt = now + LIFETIME;
  for (;;) {
    const code = randomText(ALPHABET, limits.joinCodeLength);
    const claim = refs(db).joinCodes().doc(code);
    if (await read(claim, tx)) continue;
    tx.create(claim, { batchId, expiresAt, salt: randomUUID() });
    tx.set(refs(db).batchCode(batchId), { code, expiresAt });
    return { code, expiresAt };
  }
}

export const renewJoinCode: Handler<'renewJoinCode'> = (context, { batchId, replace }) => {
  const { batchCode, joinCodes } = refs(context.db);
  return context.db.runTransaction(async (tx) => {
    requireActive(await requireOwnBatch(context, batchId, tx));
    const current = await read(batchCode(batchId), tx);
    if (current && !replace) {
      const expiresAt = context.now + LIFETIME;
      tx.update(joinCodes().doc(current.code), { expiresAt });
      tx.update(batchCode(batchId), { expiresAt });
      return { ...current, expiresAt };
    }
    const fresh = await issueCode(context, tx, batchId);
    if (current) tx.delete(joinCodes().doc(current.code));
    return fresh;
  });
};
