import { setTimeout as pause } from 'node:timers/promises';

import { SECOND } from '../../../src/domain/calendar';
import { refuseSignInsBefore } from '../accounts/signIns';
import type { Handler } from '../core/context';
import { requireOwnBatch } from '../core/guards';
import { refs } from '../core/refs';
import { childPassword } from './password';
import { asMember, findStudent } from './roster';

export const resetStudentPassword: Handler<'resetStudentPassword'> = async (context, request) => {
  const { auth } = context;
  const { batchId, studentId, password = childPassword() } = request;
  await requireOwnBatch(context, batchId);
  const { username } = asMember(await findStudent(context, studentId), batchId);

  await auth.updateUser(studentId, { password });
  await auth.revokeRefreshTokens(studentId);
  const { tokensValidAfterTime } = await auth.getUser(studentId);
  if (!tokensValidAfterTime) throw new Error('Auth did not record the revocation.');

  // A token tells only the second of its sign-in, so the whole second of the reset is refused. The
  // reply waits that second out, and the new password then works as soon as it is known.
  const validAfter = Date.parse(tokensValidAfterTime) / SECOND + 1;
  await Promise.all([refuseSignInsBefore(context, studentId, validAfter), pause(SECOND)]);
  // Otherwise an import that is run again would replace this password.
  await refs(context.db).enrollment(batchId, studentId).update({ awaitingCard: false });
  return { username, password };
};
