import { randomInt } from 'node:crypto';

/** Characters drawn evenly from a secure source. */
export function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
