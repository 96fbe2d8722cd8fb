import { createPhone, testCipher } from '../../../test/support/app/phone';
import { createVault } from './vault';
import { webCipher } from './webCipher';

function vaultOnPhone(cipher = testCipher) {
  const phone = createPhone();
  return { phone, vault: createVault(phone.services().storage, cipher) };
}

test('any text comes back whole, and none of it shows in storage', async () => {
  const { phone, vault } = vaultOnPhone();
  await vault.setItem('a', 'Riya रिया 🧮');
  expect(await vault.getItem('a')).toBe('Riya रिया 🧮');
  expect(Buffer.from(phone.disk.get('a').slice(3), 'base64').includes('Riya')).toBe(false);
  expect(await vault.getItem('b')).toBeNull();
});

test("a value copied under a sibling's key does not open", async () => {
  const { phone, vault } = vaultOnPhone();
  await vault.setItem('riya', 'secret');
  phone.disk.set('arjun', phone.disk.get('riya'));
  await expect(vault.getItem('arjun')).rejects.toMatchObject({ reason: 'storage-damaged' });
});

test("the browser's cipher is standard AES-GCM with a fresh nonce each time", async () => {
  const key = await crypto.subtle.importKey('raw', Buffer.alloc(32, 7), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  const [plain, label] = [Buffer.from('7 + 4'), Buffer.from('drill')];
  const [one, two] = await Promise.all([1, 2].map(() => webCipher(key).seal(plain, label)));
  expect(one).not.toEqual(two);
  expect(await testCipher.open(one, label)).toEqual(plain);
  expect(Buffer.from(await webCipher(key).open(two, label))).toEqual(plain);
});

test('the last write stands even when an earlier one seals more slowly', async () => {
  const delays = [30, 0];
  const seal = (...args) =>
    new Promise((done) => setTimeout(() => done(testCipher.seal(...args)), delays.shift()));
  const { vault } = vaultOnPhone({ ...testCipher, seal });
  await Promise.all([vault.setItem('a', 'old'), vault.setItem('a', 'new')]);
  expect(await vault.getItem('a')).toBe('new');
});

test("when storage is full everyone's caches give way, and never to another cache", async () => {
  const { phone, vault } = vaultOnPhone();
  phone.storageCapacity = 1000;
  await vault.setItem('riya/uploads/1', 'x'.repeat(100));
  await vault.setItem('arjun/cache/reads', 'x'.repeat(500));
  await expect(vault.setItem('riya/cache/reads', 'x'.repeat(300))).rejects.toMatchObject({
    reason: 'storage-full',
  });
  await vault.setItem('riya/uploads/2', 'x'.repeat(300));
  expect([...phone.disk.keys()]).toEqual(['riya/uploads/1', 'riya/uploads/2']);
});
