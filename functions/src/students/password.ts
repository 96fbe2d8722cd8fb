import { randomText } from '../core/random';

const CONSONANTS = 'bdfghjkmnprstvwz';
const VOWELS = 'aeiou';

/** Without 0 and 1, which a child reads as o and l. */
export const CLEAR_DIGITS = '23456789';

/** Three syllables and two digits, such as `mokabi47`: easy to say and type, one in 33 million. */
export function childPassword(): string {
  const syllable = () => randomText(CONSONANTS, 1) + randomText(VOWELS, 1);
  return syllable() + syllable() + syllable() + randomText(CLEAR_DIGITS, 2);
}
