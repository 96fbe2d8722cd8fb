import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import { openHousehold } from '../../../src/store/household';

const KEY = Buffer.alloc(32, 7);

export const testCipher = {
  async seal(plain, label) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', KEY, nonce).setAAD(label);
    const parts = [nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },
  async open(base64, label) {
    const sealed = Buffer.from(base64, 'base64');
    const cipher = createDecipheriv('aes-256-gcm', KEY, sealed.subarray(0, 12)).setAAD(label);
    cipher.setAuthTag(sealed.subarray(-16));
    return Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()]);
  },
};

const never = () => new Promise(() => undefined);

/** A phone whose storage outlasts the app. Its clock, storage capacity and faults can be set. */
export function createPhone(server, { push = undefined, disk = new Map() } = {}) {
  let life = { alive: false, wakers: new Set(), backgroundListeners: new Set() };
  let household;

  const phone = {
    disk,
    /** In characters. */
    storageCapacity: Infinity,
    unreadable: false,
    clockShift: 0,
    /** Runs before each change to storage, which is where a test can kill the app. */
    beforeWrite: () => undefined,
    wake: () => life.wakers.forEach((waker) => waker()),
    moveToBackground: () => life.backgroundListeners.forEach((listener) => listener()),

    /** Nothing that the app has yet to do, or is in the middle of, happens after this. */
    kill() {
      life.alive = false;
      void household?.close();
      household = undefined;
    },

    services() {
      phone.kill();
      const own = (life = { alive: true, wakers: new Set(), backgroundListeners: new Set() });
      const reading = (read) => async (key) => {
        if (phone.unreadable) throw new Error('disk I/O error');
        return own.alive ? read(key) : never();
      };
      const writing = (write) => async (key, value) => {
        if (own.alive) phone.beforeWrite();
        return own.alive ? void write(key, value) : never();
      };
      const usedBesides = (key) =>
        [...disk].reduce((sum, [other, value]) => sum + (other === key ? 0 : value.length), 0);
      return {
        push,
        connect: async (slot) => server.connect(slot, () => own.alive),
        openCipher: async () => testCipher,
        storage: {
          getItem: reading((key) => disk.get(key) ?? null),
          getAllKeys: reading(() => [...disk.keys()]),
          removeItem: writing((key) => disk.delete(key)),
          setItem: writing((key, value) => {
            if (usedBesides(key) + value.length > phone.storageCapacity)
              throw new Error('database or disk is full');
            disk.set(key, value);
          }),
        },
        onWake(waker) {
          own.wakers.add(waker);
          return () => own.wakers.delete(waker);
        },
        addBackgroundListener(listener) {
          own.backgroundListeners.add(listener);
          return () => own.backgroundListeners.delete(listener);
        },
        removeLeftoverFiles: () => undefined,
        newId: randomUUID,
        now: () => Date.now() + phone.clockShift,
        steadyNow: () => performance.now(),
      };
    },

    launch: async () => (household = await openHousehold(phone.services())),
  };
  return phone;
}
