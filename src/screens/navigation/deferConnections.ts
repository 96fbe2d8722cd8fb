import type { Services } from '../../api/services';

/** An app that starts in the background gets no animation frames, but must still connect. */
const FRAME_TIMEOUT_MS = 500;

/**
 * Returns `services` with `connect` blocked until the frame after `connectAfterPaint` is called.
 * Connecting evaluates the Firebase SDK, which would delay a first screen drawn from stored data.
 */
export function deferConnections(services: Services) {
  let unblock = () => {};
  const unblocked = new Promise<void>((resolve) => (unblock = resolve));

  const connect: Services['connect'] = async (slot, vault) => {
    await unblocked;
    return services.connect(slot, vault);
  };

  function connectAfterPaint() {
    requestAnimationFrame(() => setTimeout(unblock));
    setTimeout(unblock, FRAME_TIMEOUT_MS);
  }

  return { deferredServices: { ...services, connect }, connectAfterPaint };
}
