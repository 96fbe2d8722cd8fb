import type { Backend, Identity } from '../api/backend';
import { failedWith, Failure } from '../api/failure';
import { commonReads } from '../api/reads/common';
import type { User } from '../domain/model/user';
import { addressFor, isStudentAddress, tidyLogin, tidyText } from '../domain/text';
import type { Household } from './household';

/** Finishes a teacher's registration, also one that was cut short before the role was written. */
async function userFor(
  backend: Backend,
  { uid, displayName }: Identity,
  address: string,
): Promise<User> {
  let user = await backend.get(commonReads.user(uid));
  if (!user && !isStudentAddress(address)) {
    await backend.call('registerTeacher', { displayName: displayName ?? 'Teacher' });
    user = await backend.get(commonReads.user(uid));
  }
  if (!user) throw new Failure('wrong-password');
  if ('deleting' in user) throw new Failure('being-deleted');
  return user;
}

interface Arrival {
  identity: Identity;
  address: string;
  newTo?: string;
}

async function arrive(
  household: Household,
  prove: (backend: Backend, slot: string) => Promise<Arrival>,
) {
  const slot = await household.spareSlot();
  const backend = await household.connect(slot);
  const { identity, address, newTo = null } = await prove(backend, slot);
  const user = await userFor(backend, identity, address).catch(async (error: unknown) => {
    await backend.signOut();
    throw error;
  });
  await household.admit(slot, user, newTo);
}

export const signIn = (household: Household, login: string, password: string) =>
  arrive(household, async (backend) => {
    const address = addressFor(login);
    return { address, identity: await backend.signIn(address, password) };
  });

export const registerTeacher = (
  household: Household,
  { name, email, password }: Record<'name' | 'email' | 'password', string>,
) =>
  arrive(household, async (backend) => {
    const address = tidyLogin(email);
    const displayName = tidyText(name);
    const { uid } = await backend.signUp(address, password, displayName).catch((error: unknown) => {
      if (!failedWith(error, 'address-taken')) throw error;
      // The account may be this teacher's own, from a try whose reply was lost.
      return backend.signIn(address, password).catch(() => Promise.reject(error));
    });
    return { address, identity: { uid, displayName } };
  });

export const joinBatch = (
  household: Household,
  { code, name, password }: Record<'code' | 'name' | 'password', string>,
) =>
  arrive(household, async (backend, slot) => {
    // The spare slot lasts until someone signs in, so a retry is known for one even after a restart.
    const joined = await backend.call('joinBatch', {
      code,
      displayName: name,
      password,
      requestId: slot,
    });
    const address = addressFor(joined.username);
    return { address, identity: await backend.signIn(address, password), newTo: joined.batchName };
  });

const spareConnection = async (household: Household) =>
  household.connect(await household.spareSlot());

/** Loads Firebase while the person is still typing. */
export const prepareEntrance = (household: Household) =>
  void spareConnection(household).catch(() => undefined);

export async function sendResetMail(household: Household, email: string) {
  await (await spareConnection(household)).sendResetMail(tidyLogin(email));
}
