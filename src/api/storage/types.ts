/** The part of AsyncStorage that the app, redux-persist and Firebase Auth use. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** AES-256-GCM. `sealed` is the base64 encoding of the nonce, ciphertext and tag, concatenated. */
export interface Cipher {
  seal(plain: Uint8Array<ArrayBuffer>, label: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Rejects unless the bytes were sealed with this key and this label. */
  open(sealed: string, label: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
}
