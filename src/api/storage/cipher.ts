import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import { NONCE_BYTES, TAG_BYTES, type Cipher } from './types';

const KEY_NAME = 'sumbeam.storage-key';
const NONCE_BASE64_LENGTH = (NONCE_BYTES / 3) * 4;

async function loadKey() {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const stored = await SecureStore.getItemAsync(KEY_NAME, options);
  if (stored) return AESEncryptionKey.import(stored, 'hex');

  const key = await AESEncryptionKey.generate();
  await SecureStore.setItemAsync(KEY_NAME, await key.encoded('hex'), options);
  return key;
}

/** Base64 conversion runs in the native module, to keep it off the JavaScript thread. */
export async function openCipher(): Promise<Cipher> {
  const key = await loadKey();
  return {
    async seal(plain, additionalData) {
      const sealed = await aesEncryptAsync(plain, key, { additionalData });
      return sealed.combined('base64');
    },
    async open(base64, additionalData) {
      // On Android, `fromParts` accepts base64 strings and `fromCombined` does not.
      const nonce = base64.slice(0, NONCE_BASE64_LENGTH);
      const sealed = AESSealedData.fromParts(nonce, base64.slice(NONCE_BASE64_LENGTH), TAG_BYTES);
      const plain = await aesDecryptAsync(sealed, key, { additionalData });
      // Before Android 10, `plain` is padded with `TAG_BYTES` zero bytes.
      return plain.subarray(0, sealed.combinedSize - NONCE_BYTES - TAG_BYTES);
    },
  };
}
