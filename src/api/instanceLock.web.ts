/**
 * Browser tabs share storage, so two running instances would overwrite each other's state.
 * Steals the lock from any other tab, and calls `onLockLost` when a newer tab steals it.
 * Returns a function that releases the lock.
 */
export function acquireInstanceLock(onLockLost: () => void): () => void {
  let releaseLock: () => void = () => undefined;
  const released = new Promise<void>((resolve) => (releaseLock = resolve));
  navigator.locks.request('sumbeam', { steal: true }, () => released).catch(onLockLost);
  return releaseLock;
}
