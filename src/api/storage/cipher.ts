import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import type { Cipher } from './types';

const KEY_NAME = 'sumbeam.storage-key';

async function loadKey() {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const stored = await SecureStore.getItemAsync(KEY_NAME, options);
  if (stored) return AESEncryptionKey.import(stored, 'hex');

  const key = await AESEncryptionKey.generate();
  await SecureStore.setItemAsync(KEY_NAME, await key.encoded('hex'), options);
  return key;
}

export async function openCipher(): Promise<Cipher> {
  const key = await loadKey();
  return {
    async seal(plain, additionalData) {
      const sealed = await aesEncryptAsync(plain, key, { additionalData });
      return sealed.combined();
    },
    open: (sealed, additionalData) =>
      aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData }),
  };
}
