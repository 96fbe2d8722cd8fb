import type { SkipReason } from '../../../src/domain/model/classList';
import { nameProblem, tidyText } from '../../../src/domain/text';
import { headingOf, headsNames } from './headings';
import { hasAny, hasOnly, words, wordsOf } from './vocabulary';

const NUMBERING =
  /^(?:[(#]?\p{Nd}{1,4} ?[.):、．\-–]+(?!\p{Nd})|#?\p{Nd}{1,12} (?=\p{L})|[a-z]\. (?=\p{Lu})|(?:\d\ufe0f?\u20e3)+|\(?(?:[a-z]|[ivx]+)\))\s*/u;
const BULLET = /^(?:[•·▪◦‣●○■□➢➤→✓🔟]|[-–—*>](?= |\p{L}[^*]*$))\s*/u;
const PICTURES = /(?:[\p{Extended_Pictographic}\p{Emoji_Modifier}✓✗][\ufe0f\u200d]*)+/gu;

/** What teachers write after a name: a parent, a phone number, an address, an age. */
const AFTERTHOUGHTS = [
  /,? \(?[sdc]\/o\b.*/i,
  /(?<=\p{L}\.?)[ ,;:(\-–]+\+?\d[\d ()-]{6,}.*/u,
  /[ ,;<(\-–]+[^ @]+@[^ @]+\.\p{L}+.*/u,
  /(?<=\p{L}) ?\([^)]*(?:\d|new|absent|paid|left|trial|father|mother|mum|mom|dad)[^)]*\)$/iu,
  /(?<=\p{L}\.?)(?: [-–—] .*|, ?(?:age )?\d.*|,? \d+ ?(?:yrs?|years?)\b.*)/iu,
  /[,;]+$/,
];

export const isListItem = (cell: string) => NUMBERING.test(cell) || BULLET.test(cell);

const LABELLED = /^([^:：]{1,40})[:：] ?(.*)$/;

/** A cell without its number, bullet, bold marks, pictures or a leading "Name:". */
function undecorated(cell: string): string {
  const bare = tidyText(cell.replace(NUMBERING, '').replace(BULLET, '').replace(PICTURES, ' '))
    .replace(/^(\*{1,2}|_)(.+)\1$/, '$2')
    .replace(NUMBERING, '');
  const [, label, value] = LABELLED.exec(bare) ?? [];
  return label && value && headsNames(label.replace(/\d/g, '')) ? value : bare;
}

export function nameIn(cell: string): string {
  return AFTERTHOUGHTS.reduce((name, extra) => name.replace(extra, ''), undecorated(cell)).trim();
}

/** Traces of letters that were saved in one encoding and opened in another. */
const GARBLED = [
  /[\u0080-\u009f\ufffd]|\?\?|\?\p{L}/u,
  /\p{L}[¡-³µ¶¸¹¼-¿˜]|[¡-ª¬-³µ¶¸¹¼-¾˜]\p{L}|â€/u,
  /[a-z][\p{sc=Cyrillic}\p{sc=Hebrew}\p{sc=Greek}]|[\p{sc=Cyrillic}\p{sc=Hebrew}\p{sc=Greek}][a-z]/iu,
  /(?:^| )[À-ž]{3,}(?: |$)/,
];

export function isSentence(text: string): boolean {
  const spaced = text.split(' ');
  const inLowerCase = spaced.filter((word) => /^\p{Ll}/u.test(word));
  return (
    spaced.length > 10 ||
    /[!?。！？]$/.test(text) ||
    (spaced.length > 3 && /\p{L}{4}[.।]$/u.test(text)) ||
    (spaced.length > 2 && hasAny(inLowerCase, words.grammar))
  );
}

/** Why a cell holds no child's name, or null if it may. Odd names pass: the teacher decides. */
export function objectionTo(cell: string): SkipReason | null {
  const bare = undecorated(cell);
  const name = nameIn(cell);
  const found = wordsOf(name);
  const [, label] = LABELLED.exec(name) ?? [];

  if (GARBLED.some((pattern) => pattern.test(name))) return 'garbled';
  if (/^(\+?[\p{Nd} ().,/:%-]+|[^\p{L}\p{Nd}]*|#?n\/a|#\w+[!?])$/iu.test(name)) return 'no-name';
  if (/^(\S+@\S+\.\S+|https?:\S+)$/.test(name) || hasOnly(found, words.value)) return 'no-name';
  const tally = found.length === 1 || /total|\p{Nd}|:/iu.test(name);
  if (
    (tally && hasAny(found, words.total)) ||
    /^\d+ (students|children|pupils|kids|rows)\b/i.test(cell)
  ) {
    return 'total';
  }
  if (isSentence(name) || hasAny(found, words.greeting) || /^(hi\b|ok$)/i.test(name)) return 'note';
  // A capitalised last word may be a family name: Dad, List and Page all are.
  const leading = wordsOf(name.replace(/ \p{Lu}\p{L}*$/u, ''));
  if (hasAny(leading, words.otherPerson) || /^(Mrs?|Ms|Dr|Smt)\.? /.test(name)) {
    return 'someone-else';
  }
  if (leading.includes('list') || /^page \d/i.test(name)) return 'heading';
  if (hasAny(found, words.title) || headsNames(name) || bare.endsWith(':')) return 'heading';
  if ((label && headingOf(label)) || hasOnly(found, words.detail) || /^(# |\/\/)/.test(name)) {
    return 'note';
  }
  return nameProblem(name) ? 'too-long' : null;
}

/** Stricter than having no objection: this is the evidence that a whole column holds names. */
export function looksLikeName(cell: string): boolean {
  return objectionTo(cell) === null && !/^[a-z]$|\p{Nd}/iu.test(nameIn(cell));
}

/** "Sharma, Riya" as "Riya Sharma". Anything else stays as it is. */
export function givenNameFirst(name: string): string {
  return name.replace(/^([\p{L}\p{M}'’. -]+), ?(?![JS]r\b)([\p{L}\p{M}'’. -]+)$/u, '$2 $1');
}
