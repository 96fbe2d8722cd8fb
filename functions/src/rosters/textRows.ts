import Papa from 'papaparse';

import { headingOf, headsNames } from './headings';
import { isSentence, looksLikeName } from './names';
import { CELL_LENGTH, MOST_ROWS, shareOf, tidyRows, tooManyCells, type Row } from './sheet';

const SAMPLE_LINES = 100;
/** Room for a full batch's names on one line. */
const LINE_LENGTH = 40_000;

/** "[07/01/27, 10:15] Asha: " and "07/01/2027, 10:15 - Asha: ", as chat apps copy messages. */
const CHAT_STAMP =
  /^\u200e?(?:\[[^\]]{0,20}\d[:.]\d\d[^\]]{0,20}\]|[\d/.-]{6,10},? \d\d?[:.]\d\d[^-,;\t]{0,9} -) [^:]{1,60}: ?/;

function parse(lines: string[], delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  if (errors.length === 0) return data;
  // A typed quotation mark that never closes would swallow every name after it.
  if (lines.length === 1) return lines.map((line) => line.split(delimiter));
  return lines.map((line) => parse([line], delimiter)[0] ?? []);
}

type Splitter = (lines: string[]) => string[][];

const delimited =
  (delimiter: string): Splitter =>
  (lines) => {
    // The parser sees a quoted field only if no space comes before it.
    const gap = new RegExp(`(?<=^|[${delimiter}]) +(?="[^"${delimiter}])`, 'g');
    return parse(
      lines.map((line) => line.replace(gap, '')),
      delimiter,
    );
  };

const at =
  (separator: RegExp): Splitter =>
  (lines) =>
    lines.map((line) => line.trim().split(separator));

/** Columns lined up with spaces, as opposed to a name typed with a space too many. */
const aligned: Splitter = (lines) => {
  const rows = at(/ {2,}/)(lines);
  const wide = shareOf(lines.filter(Boolean), (line) => /\S {3,}\S/.test(line)) >= 0.5;
  return wide || rows.some((cells) => cells.length > 3) ? rows : [];
};

const unsplit = delimited('\t');
const splitters = [unsplit, ...[...';|,，،'].map(delimited), at(/ [-–—] /), aligned];

const isPlainName = (text: string) =>
  text.length < CELL_LENGTH && !/["\t]/.test(text) && looksLikeName(text) && !headingOf(text);

const numbered = (rows: string[][]) =>
  tidyRows(rows.map((cells, index) => ({ number: index + 1, cells })));

/**
 * The parser's own guess wants rows of one width, which titles and one-column lists defeat. Here
 * the separator is the one that sets a name heading apart, or else splits the most rows.
 */
function likeliestSplitter(lines: string[]): Splitter {
  const sample = lines.filter((line) => line.trim()).slice(0, SAMPLE_LINES);
  const typedFamilyFirst = (line: string) => /^[\p{L}\p{M}'’-]+, [^\d,;|\t]+$/u.test(line.trim());
  const secondCells = sample.flatMap((line) => line.split(',', 2).slice(1));
  if (shareOf(sample, typedFamilyFirst) > 0.5 && secondCells.every(isPlainName)) return unsplit;

  const [best] = splitters
    .map((splitter) => {
      const rows = numbered(splitter(sample));
      const split = rows.filter(({ cells }) => cells.length > 1);
      const headed = split.length > 1 && split.some(({ cells }) => cells.some(headsNames));
      const whole = rows.filter(({ cells }) => cells.length === 1 && cells.some(looksLikeName));
      const share = split.length / Math.max(1, split.length + whole.length);
      return { splitter, score: share > 0.5 || headed ? split.length * (headed ? 2 : 1) : 0 };
    })
    .sort((a, b) => b.score - a.score);
  return best?.score ? best.splitter : unsplit;
}

/** The names in "Boys: Om, Dev and Ali" or "1. Om 2. Dev"; null if it is not such a line. */
function namesAlong(line: string): { names: string[]; certain: boolean } | null {
  const list = line.replace(/^[^:,]{1,80}:\s/, '').trim();
  if (/^1[.)].* 2[.)]/.test(list)) return { names: list.split(/ (?=\d+[.)])/), certain: true };

  const names = list
    .replace(/\.$/, '')
    .split(/[,;，、،]| and | & /)
    .map((name) => name.trim())
    .filter(Boolean);
  const spoken = list !== line.trim() || / and | & |、/.test(list);
  if (names.length < (spoken ? 2 : 3) || !names.every(isPlainName)) return null;
  return { names, certain: spoken || names.length > 5 };
}

/** A message with several names to a line, as one name to a row; null if it is anything else. */
function runOnRows(lines: string[]): Row[] | null {
  if (lines.length > SAMPLE_LINES) return null;
  const lists = lines.map(namesAlong);
  const found = lists.filter((list) => list !== null);
  const tabular = lines.some(
    (line, index) => !lists[index] && /[,;\t]\S/.test(line) && !isSentence(line),
  );
  const headed = lines.some((line) => line.includes(',') && line.split(',', 9).some(headsNames));
  if (tabular || headed || !(found.length === 1 || found.some((list) => list.certain))) return null;

  return tidyRows(
    lines.flatMap((line, index) =>
      (lists[index]?.names ?? [line]).map((name) => ({ number: index + 1, cells: [name] })),
    ),
  );
}

/** The rows of a CSV file, of cells copied from a spreadsheet, or of a typed message. */
export function rowsOfText(text: string): Row[] {
  const lines = text
    .replace(/^"?sep=.?"?(?=[\r\n])/i, '')
    .split(/\r\n|[\r\n\v\u2028\u2029]/)
    .map((line) => line.slice(0, LINE_LENGTH).replace(CHAT_STAMP, ''));
  // Spreadsheets save rows that were only ever formatted as bare separators.
  lines.length = lines.findLastIndex((line) => /[^\s,;]/.test(line)) + 1;
  if (lines.length > MOST_ROWS) throw tooManyCells();
  return runOnRows(lines) ?? numbered(likeliestSplitter(lines)(lines));
}
