import type { Household } from './household';

export const changePassword = (household: Household, current: string, next: string) =>
  household.whileUnwatched(async (session) => {
    const backend = await session.backend();
    await backend.confirmPassword(current);
    await backend.setPassword(next);
    // The password has changed whatever happens here, and other sign-ins lapse within the hour.
    await backend.call('endOtherSignIns', {}).catch(() => undefined);
    await backend.reconnect();
  });

export const deleteAccount = (household: Household, password: string) =>
  household.whileUnwatched(async (session) => {
    const backend = await session.backend();
    await backend.confirmPassword(password);
    await backend.call('deleteAccount', {});
    await household.remove(session.uid, 'deleted');
  });
