/** The part of AsyncStorage that the app, redux-persist and Firebase Auth use. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** AES-256-GCM. Sealed bytes are a 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  seal(plain: Uint8Array<ArrayBuffer>, label: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
  /** Rejects unless the bytes were sealed with this key and this label. */
  open(sealed: Uint8Array, label: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
}
