import { createHash } from 'node:crypto';

/** A short hash of `parts`, in hex, that is safe in a document id. */
export function digest(...parts: (string | number)[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);
}
