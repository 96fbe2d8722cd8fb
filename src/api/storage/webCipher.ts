import { fromByteArray, toByteArray } from 'base64-js';

import { NONCE_BYTES, type Cipher } from './types';

const name = 'AES-GCM';

export function webCipher(key: CryptoKey): Cipher {
  return {
    async seal(plain, additionalData) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const body = await crypto.subtle.encrypt({ name, iv, additionalData }, key, plain);
      const sealed = new Uint8Array(NONCE_BYTES + body.byteLength);
      sealed.set(iv);
      sealed.set(new Uint8Array(body), NONCE_BYTES);
      return fromByteArray(sealed);
    },
    async open(base64, additionalData) {
      const sealed = toByteArray(base64);
      const iv = sealed.slice(0, NONCE_BYTES);
      const body = sealed.slice(NONCE_BYTES);
      return new Uint8Array(await crypto.subtle.decrypt({ name, iv, additionalData }, key, body));
    },
  };
}
