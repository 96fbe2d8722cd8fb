import { Failure } from './failure';

/** Firebase waits 30 to 70 seconds on a dead connection, which nobody holding a phone will. */
export const PATIENCE_MS = 15_000;

export function withPatience<T>(work: Promise<T>, ms = PATIENCE_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Failure('offline')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
