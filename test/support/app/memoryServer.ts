import { Failure } from '../../../src/api/failure';
import { addressFor } from '../../../src/domain/text';

export const PASSWORD = 'mango42';

const comparisons = {
  '==': (a, b) => a === b,
  '<': (a, b) => a < b,
  '<=': (a, b) => a <= b,
  '>': (a, b) => (a.seconds ?? a) > (b.seconds ?? b),
  '>=': (a, b) => a >= b,
  'array-contains': (a, b) => a?.includes(b),
};

/**
 * Stands in for Firebase where a test is about the device. It holds `documents` by path, and
 * answers a call with `replies[name]`. It knows no rules, but refuses any path in `refused`.
 */
export function createServer(documents = {}) {
  const watchers = new Set();
  const notify = () => watchers.forEach((watcher) => watcher());

  function resultOf(read) {
    if (!server.online) throw new Failure('offline');
    if (server.refused.some((path) => read.path.startsWith(path))) throw new Failure('not-allowed');
    if (read.kind === 'document') return documents[read.path] ?? null;
    const within = new RegExp(`${read.group ? '/' : '^'}${read.path}/[^/]+$`);
    return Object.entries(documents)
      .flatMap(([path, data]) => (data && within.test(path) ? [data] : []))
      .filter((data) =>
        (read.where ?? []).every(([field, op, value]) => comparisons[op](data[field], value)),
      );
  }

  const server = {
    documents,
    online: true,
    refused: [],
    calls: [],
    /** Every read that a device has started to listen to. */
    watchedReads: [],
    replies: { serverTime: () => ({ now: Date.now() }) },
    /** Changes `online` or `refused`, and tells the listeners. */
    become(state) {
      Object.assign(server, state);
      notify();
    },
    put(changes) {
      Object.assign(documents, changes);
      notify();
    },
    connect() {
      const write = async (path, change) =>
        server.put({ [path]: change(resultOf({ kind: 'document', path })) });
      return {
        async signIn(address, password) {
          const user = resultOf({ path: 'users' }).find(
            (one) => addressFor(one.username ?? one.email) === address,
          );
          if (!user || password !== PASSWORD) throw new Failure('wrong-password');
          return { uid: user.id, displayName: null };
        },
        async call(name, request) {
          if (!server.online) throw new Failure('offline');
          server.calls.push({ name, request });
          return server.replies[name]?.(request) ?? null;
        },
        get: async (read) => resultOf(read),
        watch(read, observer) {
          server.watchedReads.push(read);
          function tell() {
            if (!server.online) return observer.onInterrupted();
            let result;
            try {
              result = resultOf(read);
            } catch (failure) {
              watchers.delete(tell);
              return observer.onFailure(failure);
            }
            observer.onResult(result);
          }
          watchers.add(tell);
          tell();
          return () => watchers.delete(tell);
        },
        saveDraft: (draft) => write(`assignments/${draft.id}`, () => draft),
        deleteDraft: (id) => write(`assignments/${id}`, () => null),
        savePushToken: (uid, fcmToken) => write(`users/${uid}`, (user) => ({ ...user, fcmToken })),
        watchSignOut: () => () => undefined,
        signOut: async () => undefined,
        reconnect: async () => undefined,
        close: async () => undefined,
      };
    },
  };
  return server;
}
