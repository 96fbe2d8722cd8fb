// Punctuation, symbols and emoji. Named by range because Babel expands `\p{L}` to kilobytes.
const NOT_A_LETTER =
  /[!-/:-@[-`{-¿\u2000-\u2bff\u3000-\u3004\u3008-\u3020\u{1f000}-\u{1faff}]|\ufe0f/gu;

/**
 * The first letters of the first and last words. A script without capitals gets one letter, since
 * two would join or read as a word. Empty when the name has no letters.
 */
export function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => [...word.replace(NOT_A_LETTER, '')].slice(0, 1));
  const hasCapital = (letter: string) => letter.toLowerCase() !== letter.toUpperCase();
  if (!hasCapital(first)) return first;
  return (first + (others.filter(hasCapital).pop() ?? '')).toUpperCase();
}
