import { asFailure, type Failure } from '../api/failure';
import type { Read } from '../api/reads/read';
import { selectOffline } from './slices/account';
import {
  hasLeft,
  readReleased,
  resultReceived,
  statusChanged,
  type ReadStatus,
} from './slices/reads';
import type { AccountStore } from './store';
import type { Tools } from './tools';

/** How long a read may be out of step with the server before it is called offline. */
const GRACE_MS = 4000;

/** Lets a screen that is sliding in take over the listeners of the one it replaces. */
const LINGER_MS = 1000;

interface Listener {
  read: Read<unknown>;
  holders: number;
  stop(): void;
  linger?: ReturnType<typeof setTimeout>;
}

/** One Firestore listener for each read, however many screens show it. */
export function createListeners(
  { dispatch, getState }: AccountStore,
  { backend, services }: Tools,
) {
  const listeners = new Map<string, Listener>();
  const statusOf = (key: string) => getState().reads.statuses[key];

  function listen(read: Read<unknown>): () => void {
    let stopped = false;
    let unsubscribe: (() => void) | undefined;
    let grace: ReturnType<typeof setTimeout> | undefined;

    function settle(action: Parameters<typeof dispatch>[0]) {
      clearTimeout(grace);
      if (!stopped) dispatch(action);
    }
    const mark = (status: ReadStatus) =>
      settle(statusChanged({ key: read.key, status, at: services.now() }));

    function awaitServer() {
      if (selectOffline(getState())) return mark('offline');
      mark('loading');
      grace = setTimeout(() => mark('offline'), GRACE_MS);
    }
    const onFailure = ({ reason }: Failure) =>
      mark(reason === 'not-allowed' ? 'refused' : 'failed');

    awaitServer();
    backend()
      .then((server) => {
        if (stopped) return;
        unsubscribe = server.watch(read, {
          onResult: (data) =>
            hasLeft(getState().account.user, read)
              ? mark('refused')
              : settle(resultReceived({ read, data, at: services.now() })),
          onInterrupted: () => statusOf(read.key) === 'live' && awaitServer(),
          onFailure,
        });
      })
      .catch((error: unknown) => onFailure(asFailure(error)));

    return () => {
      stopped = true;
      clearTimeout(grace);
      unsubscribe?.();
    };
  }

  function restart(listener: Listener, read = listener.read) {
    listener.stop();
    listener.read = read;
    listener.stop = listen(read);
  }

  function end(key: string) {
    const listener = listeners.get(key);
    clearTimeout(listener?.linger);
    listener?.stop();
    listeners.delete(key);
    dispatch(readReleased({ key, at: services.now() }));
  }

  return {
    /** Keeps `read` live in the store. Returns the way to let go of it. */
    hold(read: Read<unknown>): () => void {
      const running = listeners.get(read.key);
      const listener: Listener = running ?? { read, holders: 0, stop: () => undefined };
      listeners.set(read.key, listener);
      listener.holders += 1;
      clearTimeout(listener.linger);
      if (JSON.stringify(running?.read) !== JSON.stringify(read)) restart(listener, read);

      return () => {
        listener.holders -= 1;
        if (listener.holders > 0 || listeners.get(read.key) !== listener) return;
        listener.linger = setTimeout(() => end(read.key), LINGER_MS);
      };
    },

    /** Firestore gives up on a listener at its first error. This starts those again. */
    revive() {
      for (const [key, listener] of listeners) {
        if (statusOf(key) === 'failed' || statusOf(key) === 'refused') restart(listener);
      }
    },

    endAll: () => [...listeners.keys()].forEach(end),
  };
}

export type Listeners = ReturnType<typeof createListeners>;
