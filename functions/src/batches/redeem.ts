import { FieldValue } from 'firebase-admin/firestore';

import { MINUTE } from '../../../src/domain/calendar';
import type { Batch } from '../../../src/domain/model/batch';
import type { CallContext, Context } from '../core/context';
import { digest } from '../core/digest';
import { visitAll } from '../core/paging';
import { read, refs } from '../core/refs';
import { Refused } from '../core/refused';
import { couldBeCode } from './codes';
import { networkOf } from './network';

const WINDOW = 15 * MINUTE;

/** Room for 40 children behind one address to get the code wrong in five ways each. */
const MOST_WRONG_CODES = 200;

/**
 * The batch that a code opens, and the code's secret salt. Only what a guesser would send counts
 * against an address: not a right code, not the same slip again, and not what no code could be.
 */
export async function redeemCode(
  { db, now, caller }: CallContext,
  code: string,
): Promise<{ batch: Batch; salt: string }> {
  if (!couldBeCode(code)) throw new Refused('code-not-found');

  const expiresAt = now - (now % WINDOW) + WINDOW;
  const guesses = refs(db)
    .wrongGuesses()
    .doc(digest(networkOf(caller.address), expiresAt));
  const [wrong, claim] = await Promise.all([read(guesses), read(refs(db).joinCodes().doc(code))]);
  if (wrong && wrong.codes.length >= MOST_WRONG_CODES) throw new Refused('too-many-tries');

  const batch = claim && now < claim.expiresAt && (await read(refs(db).batch(claim.batchId)));
  if (batch && !batch.archived) return { batch, salt: claim.salt };

  await guesses.set({ codes: FieldValue.arrayUnion(code), expiresAt }, { merge: true });
  throw new Refused('code-not-found');
}

export function forgetOldGuesses({ db, now }: Context): Promise<void> {
  return visitAll(refs(db).wrongGuesses().where('expiresAt', '<=', now), ({ ref }) => ref.delete());
}
