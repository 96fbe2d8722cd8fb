import { Platform } from 'react-native';

import { createPhone, testCipher as mockAes } from '../../../test/support/app/phone';
import { openCipher } from './cipher';
import { createVault } from './vault';

const mockKeychain = new Map();
// expo-crypto sizes its output by `Cipher.getOutputSize`, which includes the tag before Android 10.
const mockPadding = Buffer.alloc(Platform.OS === 'android' ? 16 : 0);

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name) => mockKeychain.get(name) ?? null,
  setItemAsync: async (name, value) => mockKeychain.set(name, value),
}));

jest.mock('expo-crypto', () => {
  const createKey = (hex) => ({ hex, encoded: async () => hex });
  // `mockAes` has a fixed key, so the generated key is authenticated as additional data instead.
  const prependKey = (key, additionalData) => Buffer.concat([Buffer.from(key.hex), additionalData]);
  const createSealedData = (...base64Parts) => {
    const bytes = Buffer.concat(base64Parts.map((part) => Buffer.from(part, 'base64')));
    return { combinedSize: bytes.length, combined: async (encoding) => bytes.toString(encoding) };
  };
  return {
    AESEncryptionKey: {
      generate: async () => createKey(jest.requireActual('node:crypto').randomUUID()),
      import: async (hex) => createKey(hex),
    },
    AESSealedData: {
      fromParts(nonce, ciphertextWithTag, tagLength) {
        expect([Buffer.from(nonce, 'base64').length, tagLength]).toEqual([12, 16]);
        return createSealedData(nonce, ciphertextWithTag);
      },
    },
    aesEncryptAsync: async (plaintext, key, { additionalData }) =>
      createSealedData(await mockAes.seal(plaintext, prependKey(key, additionalData))),
    async aesDecryptAsync(sealedData, key, { additionalData }) {
      const base64 = await sealedData.combined('base64');
      const plaintext = await mockAes.open(base64, prependKey(key, additionalData));
      return Buffer.concat([plaintext, mockPadding]);
    },
  };
});

const { storage } = createPhone().services();
const openVault = async () => createVault(storage, await openCipher());

test.each(['', '7', '42', '{"name":"रिया 🧮"}'])(
  '%j round-trips across a restart',
  async (text) => {
    await (await openVault()).setItem('key', text);
    expect(await (await openVault()).getItem('key')).toBe(text);
  },
);

test('a keychain read error does not replace the encryption key', async () => {
  await (await openVault()).setItem('key', 'value');
  jest.spyOn(mockKeychain, 'get').mockRejectedValueOnce(new Error('Keychain locked'));
  await expect(openVault()).rejects.toThrow('Keychain locked');
  expect(await (await openVault()).getItem('key')).toBe('value');
});
