import { Failure } from '../failure';
import { CACHE } from './keys';
import type { Cipher, KeyValueStore } from './types';

/** The version of the envelope: this mark, then the sealed bytes in base64. */
const ENVELOPE = 'v1.';

const encode = (text: string) => new TextEncoder().encode(text);
const isCache = (key: string) => key.includes(`/${CACHE}`);

export function storageClosed(cause: unknown): never {
  throw new Failure('storage-closed', { cause });
}

/**
 * Storage in which every value is sealed. The key's name is part of the seal, so a value copied
 * under a sibling's name does not open.
 */
export function createVault(storage: KeyValueStore, cipher: Cipher): KeyValueStore {
  const turns = new Map<string, Promise<unknown>>();

  /** Sealing takes a varying time, so without a line an older value could land last. */
  function inTurn<T>(key: string, work: () => Promise<T>): Promise<T> {
    const turn = (turns.get(key) ?? Promise.resolve()).then(work, work);
    const leave = () => turns.get(key) === turn && turns.delete(key);
    turns.set(key, turn);
    turn.then(leave, leave);
    return turn;
  }

  async function read(key: string) {
    const stored = await storage.getItem(key).catch(storageClosed);
    if (stored === null) return null;
    try {
      if (!stored.startsWith(ENVELOPE)) throw new Error('Unknown envelope');
      const sealed = stored.slice(ENVELOPE.length);
      return new TextDecoder().decode(await cipher.open(sealed, encode(key)));
    } catch (cause) {
      throw new Failure('storage-damaged', { cause });
    }
  }

  async function place(key: string, envelope: string) {
    try {
      await storage.setItem(key, envelope);
    } catch (error) {
      if (isCache(key)) throw error;
      const caches = (await storage.getAllKeys()).filter(isCache);
      await Promise.all(caches.map((cache) => storage.removeItem(cache)));
      await storage.setItem(key, envelope);
    }
  }

  async function write(key: string, value: string) {
    const sealed = await cipher.seal(encode(value), encode(key)).catch(storageClosed);
    await place(key, ENVELOPE + sealed).catch((cause: unknown) => {
      throw new Failure('storage-full', { cause });
    });
  }

  return {
    getItem: (key) => inTurn(key, () => read(key)),
    setItem: (key, value) => inTurn(key, () => write(key, value)),
    removeItem: (key) => inTurn(key, () => storage.removeItem(key).catch(storageClosed)),
    async getAllKeys() {
      // A write still under way counts, or erasing an account would miss it.
      await Promise.allSettled([...turns.values()]);
      return storage.getAllKeys().catch(storageClosed);
    },
  };
}
