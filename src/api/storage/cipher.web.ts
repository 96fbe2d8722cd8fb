import { createStore, get, update } from 'idb-keyval';

import type { Cipher } from './types';
import { webCipher } from './webCipher';

const KEY_NAME = 'storage-key';

/** IndexedDB can hold a key that scripts may use but never read. */
export async function openCipher(): Promise<Cipher> {
  const keys = createStore('sumbeam', 'keys');
  const stored = await get<CryptoKey>(KEY_NAME, keys);
  if (stored) return webCipher(stored);

  const algorithm = { name: 'AES-GCM', length: 256 };
  let key = await crypto.subtle.generateKey(algorithm, false, ['encrypt', 'decrypt']);
  // Another tab may have made a key meanwhile, and the first one stands.
  await update<CryptoKey>(KEY_NAME, (first) => (key = first ?? key), keys);
  return webCipher(key);
}
