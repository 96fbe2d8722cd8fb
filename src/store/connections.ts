import type { Backend } from '../api/backend';
import { Failure } from '../api/failure';
import { withTimeout } from '../api/timeout';
import type { Services } from '../api/services';
import type { KeyValueStore } from '../api/storage/types';

/** The device's open sign-ins, by slot. Each is opened on first use. */
export function createConnections(services: Services, vault: KeyValueStore) {
  const bySlot = new Map<string, Promise<Backend>>();

  function open(slot: string): Promise<Backend> {
    const connection =
      bySlot.get(slot) ??
      services.connect(slot, vault).catch((cause: unknown) => {
        // In a browser, Firebase itself has to be downloaded first.
        bySlot.delete(slot);
        throw new Failure('offline', { cause });
      });
    bySlot.set(slot, connection);
    return connection;
  }

  async function closeConnection(slot: string) {
    const connection = bySlot.get(slot);
    bySlot.delete(slot);
    await (await connection)?.close();
  }

  async function end(slot: string) {
    await (await open(slot)).signOut();
    await closeConnection(slot);
  }

  return {
    open,
    /** Erases the slot's tokens. Auth may be waiting on a dead connection, so this waits briefly. */
    end: (slot: string) => withTimeout(end(slot), 2000).catch(() => undefined),
    /** Closes every connection and keeps the stored tokens. */
    closeAll: () => Promise.allSettled([...bySlot.keys()].map(closeConnection)),
  };
}
