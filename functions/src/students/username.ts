import { digest } from '../core/digest';
import { CLEAR_DIGITS } from './password';

const STEM_LENGTH = 8;
const TRIES_PER_LENGTH = 3;

/** The letters of a username: the first name that is more than an initial, in plain ASCII. */
export async function usernameStem(displayName: string): Promise<string> {
  // Its tables are large, and most calls never need them.
  const { transliterate } = await import('transliteration');
  const latin = transliterate(displayName).toLowerCase();
  // Long vowels of other scripts come out doubled: रिया as "riyaa".
  const spelled = /[a-z]/i.test(displayName) ? latin : latin.replace(/(.)\1+/g, '$1');
  const words = spelled.split(/[ .,]/).map((word) => word.replace(/[^a-z]/g, ''));
  const stem = words.find((word) => word.length > 1) ?? 'star';
  return stem.slice(0, STEM_LENGTH);
}

/** The same student always tries the same usernames in turn, so a retry finds the one it took. */
export function usernameToTry(stem: string, studentId: string, turn: number): string {
  const length = 2 + Math.floor(turn / TRIES_PER_LENGTH);
  const digits = [...digest(studentId, turn).slice(0, length)].map((hex) =>
    CLEAR_DIGITS.charAt(parseInt(hex, 16) % CLEAR_DIGITS.length),
  );
  return stem + digits.join('');
}
