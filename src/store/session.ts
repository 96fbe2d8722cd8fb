import type { Backend } from '../api/backend';
import { failedWith, Failure } from '../api/failure';
import { commonReads } from '../api/reads/common';
import { storageKeys } from '../api/storage/keys';
import type { KeyValueStore } from '../api/storage/types';
import { MINUTE } from '../domain/calendar';
import { createListeners, type Listeners } from './listeners';
import { observe } from './observe';
import { createPersistence } from './persistence';
import { loadUploads, sendWaiting } from './queue';
import { retrying } from './retrying';
import {
  connectionChanged,
  fetchUser,
  readServerClock,
  selectOffline,
  userReceived,
} from './slices/account';
import { reopenDrill } from './slices/drill';
import { resultOf } from './slices/reads';
import { selectWaiting } from './slices/uploads';
import { createAccountStore, type AccountStore } from './store';
import { followHomework } from './student/follow';
import { refreshDownloads } from './student/homework';
import { savePushToken } from './student/reminding';
import type { Tools } from './tools';

const CLOCK_GOOD_FOR_MS = 10 * MINUTE;

/** A reconnect triggers more calls, which loops if only one of Firestore and Functions is up. */
const MIN_RECONNECT_INTERVAL_MS = MINUTE;

/** How the server can end a sign-in. */
export type Ending = 'signed-out' | 'deleted';

/** One signed-in account on this device. It uploads its work whoever is holding the phone. */
export interface Session extends Tools {
  store: AccountStore;
  hold: Listeners['hold'];
  /** Tries everything again now: the connection, ended listeners, uploads and downloads. */
  refresh(): Promise<void>;
  /** Listens to the account's data while its owner is at the device. Returns the way to stop. */
  attend(onEnded: (why: Ending) => void): () => void;
  /** Stops all activity and writes the state out. Nothing is stored after it. */
  close(): Promise<void>;
}

type Setting = Pick<Tools, 'uid' | 'services' | 'vault' | 'backend' | 'onStorageTrouble'>;

export async function openSession(setting: Setting): Promise<Session> {
  const { uid, services, onStorageTrouble } = setting;
  const userRead = commonReads.user(uid);
  let closed = false;
  let attended = false;
  let clockReadAt = -Infinity;
  let isProgressStale = false;
  const lastReconnectAt = { online: -Infinity, offline: -Infinity };

  // A reply that arrives after sign-out must not put back what was erased.
  const vault: KeyValueStore = {
    ...setting.vault,
    setItem: async (key, value) => (closed ? undefined : setting.vault.setItem(key, value)),
  };
  const backend = () => (closed ? Promise.reject(new Failure('signed-out')) : setting.backend());

  async function reconnect() {
    if (!attended) return;
    listeners.revive();
    await backend()
      .then((server) => server.reconnect())
      .catch(() => undefined);
  }

  /** Reconnects the listeners when a call's outcome contradicts their connection state. */
  function reportConnectivity(connectivity: 'online' | 'offline') {
    const listenerState = selectOffline(store.getState()) ? 'offline' : 'online';
    const elapsedMs = services.steadyNow() - lastReconnectAt[connectivity];
    if (connectivity === listenerState || elapsedMs < MIN_RECONNECT_INTERVAL_MS) return;
    lastReconnectAt[connectivity] = services.steadyNow();
    void reconnect();
  }

  const call: Backend['call'] = async (name, request) => {
    try {
      const reply = await (await backend()).call(name, request);
      reportConnectivity('online');
      return reply;
    } catch (error) {
      if (failedWith(error, 'offline')) reportConnectivity('offline');
      throw error;
    }
  };

  async function checkClock() {
    const fresh = services.steadyNow() - clockReadAt < CLOCK_GOOD_FOR_MS;
    if (!attended || (fresh && !selectOffline(store.getState()))) return;
    await store.dispatch(readServerClock());
    clockReadAt = services.steadyNow();
  }

  // Apart, so that a slow download never holds up a finished drill.
  const sending = retrying(async () => {
    isProgressStale ||= selectWaiting(store.getState()).length > 0;
    await store.dispatch(sendWaiting());
    // An inactive session has no listener to deliver the progress that its uploads produce.
    if (isProgressStale && !attended) await store.dispatch(fetchUser());
    isProgressStale = false;
  });
  const fetching = retrying(async () => {
    await Promise.all([
      checkClock(),
      store.dispatch(refreshDownloads()),
      store.dispatch(savePushToken()),
    ]);
  });

  const tools: Tools = {
    ...setting,
    vault,
    backend,
    call,
    get: async (read) => (await backend()).get(read),
    flush: () => persistor.flush(),
    sendUploads: sending.now,
    fetchMissing: fetching.now,
  };
  const sync = () => Promise.all([sending.now(), fetching.now()]);

  const persistence = createPersistence(vault, storageKeys.accountPrefix(uid), onStorageTrouble);
  const store: AccountStore = createAccountStore(persistence.persist, tools);
  const listeners = createListeners(store, tools);
  const [persistor] = await Promise.all([
    persistence.restore(store),
    store.dispatch(loadUploads()),
  ]);
  store.dispatch(reopenDrill());

  async function refresh() {
    clockReadAt = -Infinity;
    await Promise.all([reconnect(), sync()]);
  }
  const stopWaking = services.onWake(() => void refresh());
  let leave: (() => void) | undefined;

  const attend: Session['attend'] = (onEnded) => {
    attended = true;
    listeners.revive();
    let stopFollowing: (() => void) | undefined;
    const stops = [
      listeners.hold(userRead),
      observe(
        store,
        ({ reads }) => [reads.statuses[userRead.key], resultOf(reads.entries, userRead)],
        ([status, user]) => {
          if (status === 'refused') return onEnded('signed-out');
          if (status === 'loading') return;
          if (status === 'live' && (!user || 'deleting' in user)) return onEnded('deleted');
          if (status === 'live' && user) store.dispatch(userReceived(user));
          store.dispatch(connectionChanged(status === 'live' ? 'online' : 'offline'));
          void sync();
        },
      ),
      observe(
        store,
        ({ account }) => [account.user?.role],
        ([role]) => {
          if (role === 'student') stopFollowing = followHomework(store, listeners, tools);
        },
      ),
    ];
    void sync();
    return (leave = () => {
      attended = false;
      stops.splice(0).forEach((stop) => stop());
      stopFollowing?.();
      stopFollowing = undefined;
    });
  };

  async function close() {
    leave?.();
    stopWaking();
    sending.stop();
    fetching.stop();
    listeners.endAll();
    persistor.pause();
    await persistor.flush();
    closed = true;
  }

  return { ...tools, store, hold: listeners.hold, refresh, attend, close };
}
