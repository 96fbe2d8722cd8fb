import { configureStore, type Store } from '@reduxjs/toolkit';

import { asFailure, type Failure } from '../api/failure';
import type { Services } from '../api/services';
import { CACHE, storageKeys } from '../api/storage/keys';
import { createVault, storageClosed } from '../api/storage/vault';
import type { User } from '../domain/model/user';
import { createConnections } from './connections';
import { eraseKeys, unsentKeys } from './erase';
import { observe } from './observe';
import { createPersistence, withoutDeepChecks } from './persistence';
import { assertUploadsPersisted } from './queue';
import { openSession, type Ending, type Session } from './session';
import { userReceived } from './slices/account';
import {
  activeChanged,
  device,
  memberAdded,
  memberChanged,
  memberRemoved,
  selectObviousMember,
  spareSlotChosen,
  storageTroubleChanged,
  type DeviceState,
} from './slices/device';
import { finishDrill } from './slices/drill';
import { signInRecorded } from './slices/reminders';
import { stopReminders } from './student/reminding';

/** Chores wait this long after the start, until the first screen has been drawn. */
const CHORES_AFTER_MS = 1500;

/** Everyone who is signed in on this device, and which of them is using it now. */
export async function openHousehold(services: Services) {
  const vault = createVault(services.storage, await services.openCipher().catch(storageClosed));
  const onStorageTrouble = ({ reason }: Failure): void =>
    void store.dispatch(storageTroubleChanged(reason));
  const report = (error: unknown) => onStorageTrouble(asFailure(error));
  const { persist, restore } = createPersistence(vault, storageKeys.devicePrefix, onStorageTrouble);
  const store: Store<DeviceState> = configureStore({
    reducer: persist(device.name, device.reducer, { whitelist: ['members', 'spareSlot', 'theme'] }),
    middleware: (defaults) => defaults(withoutDeepChecks),
    devTools: false,
  });
  const persistor = await restore(store);

  const connections = createConnections(services, vault);
  const sessions = new Map<string, Promise<Session>>();
  const leavings = new Map<string, Promise<void>>();
  let active: { session: Session; leave(): void } | undefined;

  const memberOf = (uid: string) => store.getState().members.find((member) => member.uid === uid);

  function sessionOf(uid: string, slot: string): Promise<Session> {
    let watching: unknown;
    async function backend() {
      const connection = await connections.open(slot);
      // The slot is checked because signing in again ends the old slot, and not the member.
      watching ??= connection.watchSignOut(
        () => memberOf(uid)?.slot === slot && void remove(uid, 'signed-out'),
      );
      return connection;
    }
    const session =
      sessions.get(uid) ?? openSession({ uid, services, vault, backend, onStorageTrouble });
    sessions.set(uid, session);
    session.catch(() => sessions.delete(uid));
    return session;
  }

  async function closeSession(uid: string) {
    await (await sessions.get(uid))?.close();
    sessions.delete(uid);
  }

  function attend(session: Session) {
    const { uid } = session;
    active?.leave();
    const stops = [
      session.attend((why) => void remove(uid, why)),
      observe(
        session.store,
        ({ account }) => [account.user?.displayName],
        ([displayName]) => displayName && store.dispatch(memberChanged({ uid, displayName })),
      ),
    ];
    active = { session, leave: () => stops.forEach((stop) => stop()) };
  }

  /** Back to "Who's practising?". Everyone stays signed in. */
  function stepOut() {
    active?.leave();
    active = undefined;
    store.dispatch(activeChanged(null));
  }

  async function enter(uid: string) {
    await leavings.get(uid);
    const member = memberOf(uid);
    if (!member) return;
    attend(await sessionOf(uid, member.slot));
    store.dispatch(activeChanged(uid));
  }

  /** Signs someone out and erases their data, except work that has yet to be sent. */
  function remove(uid: string, why: Ending | 'chosen'): Promise<void> {
    async function leave() {
      const member = memberOf(uid);
      if (!member) return;
      const session = await sessionOf(uid, member.slot);
      if (why === 'chosen') session.store.dispatch(assertUploadsPersisted());
      await session.store.dispatch(stopReminders(why === 'chosen'));
      await closeSession(uid);
      // The member goes last, so that a sign-out cut short can be done again.
      const spared = why === 'deleted' ? [] : unsentKeys(uid, session.store.getState());
      await Promise.all([
        eraseKeys(vault, storageKeys.accountPrefix(uid), spared).catch(report),
        connections.end(member.slot),
      ]);
      if (active?.session === session) stepOut();
      store.dispatch(
        memberRemoved({ uid, endedLogin: why === 'signed-out' ? member.login : null }),
      );
      await persistor.flush();
    }
    const leaving = leavings.get(uid) ?? leave().finally(() => leavings.delete(uid));
    leavings.set(uid, leaving);
    return leaving;
  }

  async function spareSlot(): Promise<string> {
    const slot = store.getState().spareSlot ?? services.newId();
    store.dispatch(spareSlotChosen(slot));
    await persistor.flush();
    return slot;
  }

  /** Takes in someone who has just signed in on `slot`, and hands them the device. */
  async function admit(slot: string, user: User, newTo: string | null) {
    const { id: uid, role, displayName } = user;
    await leavings.get(uid);
    const earlier = memberOf(uid);
    const login = user.role === 'teacher' ? user.email : user.username;
    store.dispatch(
      memberAdded({ uid, slot, role, displayName, login, lock: earlier?.lock ?? null, newTo }),
    );
    await persistor.flush();
    if (earlier) {
      await closeSession(uid);
      await connections.end(earlier.slot);
    }
    const { dispatch } = (await sessionOf(uid, slot)).store;
    dispatch(userReceived(user));
    dispatch(signInRecorded(services.now()));
    await enter(uid);
  }

  /** Runs a change to the active sign-in itself, during which the server may briefly refuse it. */
  async function whileUnwatched(change: (session: Session) => Promise<void>) {
    if (!active) return;
    const { session, leave } = active;
    leave();
    await change(session).finally(() => active?.session === session && attend(session));
  }

  /** The way out of a crash that repeats: hands in any drill and drops what the server can resend. */
  async function startAfresh() {
    if (!active) return;
    const { session } = active;
    session.store.dispatch(finishDrill());
    await closeSession(session.uid);
    await eraseKeys(vault, storageKeys.accountPrefix(session.uid) + CACHE);
    await enter(session.uid);
  }

  const obvious = selectObviousMember(store.getState());
  if (obvious) await enter(obvious.uid);
  const chores = setTimeout(() => {
    for (const { uid, slot } of store.getState().members) {
      if (!leavings.has(uid)) sessionOf(uid, slot).then((session) => session.sendUploads(), report);
    }
    services.removeLeftoverFiles();
  }, CHORES_AFTER_MS);

  // redux-persist writes from a timer, and Android suspends timers in the background.
  const removeBackgroundListener = services.addBackgroundListener(() => {
    void active?.session.flush();
    void persistor.flush();
  });

  return {
    store,
    connect: connections.open,
    activeSession: () => active?.session,
    spareSlot,
    admit,
    enter,
    stepOut,
    remove,
    whileUnwatched,
    startAfresh,
    async close() {
      clearTimeout(chores);
      removeBackgroundListener();
      active?.leave();
      await Promise.all([...sessions.keys()].map(closeSession));
      persistor.pause();
      await Promise.all([persistor.flush(), connections.closeAll()]);
    },
  };
}

export type Household = Awaited<ReturnType<typeof openHousehold>>;
