import { Failure } from './failure';

/** Firebase's own timeouts are 30 to 70 seconds, which is too long for an interactive request. */
export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with an `offline` failure if `promise` has not settled after `timeoutMs`. */
export function withTimeout<T>(promise: Promise<T>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Failure('offline')), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
