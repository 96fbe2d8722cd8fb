import { isStudentAddress } from '../../../src/domain/text';
import type { Handler } from '../core/context';
import { ifAccountExists } from '../core/errors';
import { requireTeacher, requireUid } from '../core/guards';
import { read, refs } from '../core/refs';
import { Refused } from '../core/refused';

export const registerTeacher: Handler<'registerTeacher'> = async (context, { displayName }) => {
  const { db, auth, now } = context;
  const id = requireUid(context);
  await db.runTransaction(async (tx) => {
    if (await read(refs(db).deletions().doc(id), tx)) throw new Refused('being-deleted');
    if (await read(refs(db).user(id), tx)) throw new Refused('already-registered');
    // Asked of Auth, not of the token, which outlives a deleted account.
    const account = await ifAccountExists(auth.getUser(id));
    if (!account) throw new Refused('signed-out');
    const { email } = account;
    if (!email || isStudentAddress(email)) throw new Refused('not-allowed');
    tx.create(refs(db).user(id), {
      id,
      role: 'teacher',
      displayName,
      email,
      batchIds: [],
      validAfter: 0,
      createdAt: now,
      fcmToken: null,
    });
  });
  return null;
};

export const renameTeacher: Handler<'renameTeacher'> = async (context, { displayName }) => {
  const { id } = await requireTeacher(context);
  await refs(context.db).user(id).update({ displayName });
  return null;
};
