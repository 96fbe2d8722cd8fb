import type { Context, Handler } from '../core/context';
import { requireUser } from '../core/guards';
import { read, refs } from '../core/refs';

/** The push token goes too, since it may belong to a device that is now shut out. */
export function refuseSignInsBefore({ db }: Context, uid: string, validAfter: number) {
  const ref = refs(db).user(uid);
  return db.runTransaction(async (tx) => {
    const user = await read(ref, tx);
    if (user && user.validAfter < validAfter) tx.update(ref, { validAfter, fcmToken: null });
  });
}

export const endOtherSignIns: Handler<'endOtherSignIns'> = async (context) => {
  const { id } = await requireUser(context);
  await refuseSignInsBefore(context, id, context.caller.authTime);
  return null;
};
