/** A no-op on Android and iOS, which run a single instance of an app. */
export const acquireInstanceLock: (onLockLost: () => void) => () => void = () => () => undefined;
