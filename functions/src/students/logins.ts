import { GrpcStatus } from 'firebase-admin/firestore';

import { HOUR } from '../../../src/domain/calendar';
import { addressFor } from '../../../src/domain/text';
import type { Context } from '../core/context';
import { hasCode, ifAccountExists } from '../core/errors';
import { visitAll } from '../core/paging';
import { read, refs } from '../core/refs';
import { usernameStem, usernameToTry } from './username';

export interface Newcomer {
  studentId: string;
  displayName: string;
  password: string;
}

/**
 * Takes a username and makes its Auth account, or finds those of an earlier try and sets the
 * password. Auth shares no transaction with Firestore, so the login is pending until it is enrolled.
 */
export async function openLogin(context: Context, newcomer: Newcomer): Promise<string> {
  const { studentId, password } = newcomer;
  const enrolled = await read(refs(context.db).user(studentId));
  if (enrolled?.role === 'student') {
    await context.auth.updateUser(studentId, { password });
    return enrolled.username;
  }

  const stem = await usernameStem(newcomer.displayName);
  for (let turn = 0; ; turn++) {
    const username = usernameToTry(stem, studentId, turn);
    if (!(await reserve(context, username, studentId))) continue;
    if (await makeAccount(context, username, newcomer)) return username;
    await refs(context.db).usernames().doc(username).delete();
  }
}

async function reserve({ db, now }: Context, username: string, studentId: string) {
  const ref = refs(db).usernames().doc(username);
  try {
    await ref.create({ studentId, pendingSince: now });
    return true;
  } catch (error) {
    if (!hasCode(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    return (await read(ref))?.studentId === studentId;
  }
}

/** False if somebody signed up under this address with Auth directly. */
async function makeAccount({ auth }: Context, username: string, { studentId, password }: Newcomer) {
  const login = { email: addressFor(username), password };
  try {
    await auth.createUser({ uid: studentId, ...login });
    return true;
  } catch (error) {
    if (!hasCode(error, 'auth/uid-already-exists', 'auth/email-already-exists')) throw error;
  }
  const holder = await ifAccountExists(auth.getUserByEmail(login.email));
  if (holder && holder.uid !== studentId) return false;
  await auth.updateUser(studentId, login);
  return true;
}

/** Removes what a failed join made. An enrolled student's login stays. */
export function discardPendingLogins(context: Context, studentId: string): Promise<void> {
  const own = refs(context.db).usernames().where('studentId', '==', studentId);
  return visitAll(own, ({ id }) => discardIfPending(context, id));
}

/** Removes the logins of joins that died half way and were never tried again. */
export function discardAbandonedLogins(context: Context): Promise<void> {
  const abandoned = refs(context.db)
    .usernames()
    .where('pendingSince', '<', context.now - HOUR);
  return visitAll(abandoned, ({ id }) => discardIfPending(context, id));
}

function discardIfPending({ db, auth }: Context, username: string): Promise<void> {
  const ref = refs(db).usernames().doc(username);
  return db.runTransaction(async (tx) => {
    const login = await read(ref, tx);
    if (!login || login.pendingSince === null) return;
    const enrolledAsAnother = await read(refs(db).user(login.studentId), tx);
    if (!enrolledAsAnother) await ifAccountExists(auth.deleteUser(login.studentId));
    tx.delete(ref);
  });
}
