import { storageKeys } from '../api/storage/keys';
import type { KeyValueStore } from '../api/storage/types';
import { uploadKey } from './queue';
import { drill } from './slices/drill';
import { selectWaiting } from './slices/uploads';
import type { RootState } from './store';

/** The keys of work that the server has not had yet: waiting attempts, and a drill under way. */
export function unsentKeys(uid: string, state: RootState): string[] {
  return [
    ...selectWaiting(state).map(({ attempt }) => uploadKey(uid, attempt.id)),
    ...(state.drill.run ? [storageKeys.accountPrefix(uid) + drill.name] : []),
  ];
}

export async function eraseKeys(vault: KeyValueStore, prefix: string, spared: string[] = []) {
  const own = (await vault.getAllKeys()).filter((key) => key.startsWith(prefix));
  await Promise.all(own.filter((key) => !spared.includes(key)).map((key) => vault.removeItem(key)));
}
