import { filled, shareOf, type Row } from './sheet';
import { hasAny, hasOnly, words, wordsOf } from './vocabulary';

/** What a column's heading says it holds. `child` is a name that is said to be the student's. */
export type Heading =
  'child' | 'name' | 'first' | 'middle' | 'last' | 'group' | 'some-name' | 'person' | 'detail';

const parts = [
  ['first', words.firstName, words.firstPart],
  ['middle', words.middleName, words.middlePart],
  ['last', words.lastName, words.lastPart],
] as const;
const nameWords = [words.name, words.child, ...parts.flatMap(([, whole, part]) => [whole, part])];

export function headingOf(cell: string): Heading | null {
  const found = wordsOf(cell.replace(/(?<=.)\(.*\)/, ''));
  const childsName = hasAny(found, words.child) && hasAny(found, words.name);
  // Brackets count in "Name (father)", but not in "Child's name (ask a parent)".
  if (hasAny(childsName ? found : wordsOf(cell), words.otherPerson)) return 'person';
  const meant = found.filter((word) => !words.filler.has(word) || word === found[0]);

  if (hasOnly(found, ...nameWords, words.filler) && !/^[a-z]$/.test(found.join(''))) {
    const [part, another] = parts.filter(([, ...sets]) => hasAny(meant, ...sets));
    const joinsTwo = /\b(and|y|e|et)\b|&/i.test(cell);
    if (part && !another && !joinsTwo) return part[0];
    if (hasAny(found, words.child)) return 'child';
    if (part || hasAny(found, words.name)) return 'name';
  }
  if (hasAny(found, words.group) && hasOnly(meant, words.group, words.name)) return 'group';
  if (hasAny(found, words.detail)) return 'detail';
  if (childsName) return 'child';
  return found.includes('name') ? 'some-name' : null;
}

const childHeadings: (Heading | null)[] = ['child', 'name', 'first', 'last'];
export const headsNames = (cell: string) => childHeadings.includes(headingOf(cell));

export interface Table {
  /** Titles, and the heading rows themselves. */
  above: Row[];
  /** One for each column; none if the list has no heading row. */
  labels: string[];
  body: Row[];
}

const TITLE_ROWS = 20;
const hasDigit = (cell: string) => /\p{Nd}/u.test(cell);
const labelCount = (row: Row) =>
  filled(row).filter((cell) => !hasDigit(cell) && !cell.endsWith(':') && headingOf(cell)).length;

/** A heading row with no known word for "name": other known labels, or words above numbers. */
function looksLikeHeadings(row: Row, below: Row[]): boolean {
  const cells = filled(row);
  if (cells.length < 2 || cells.some(hasDigit)) return false;
  if (labelCount(row) >= cells.length / 2) {
    return shareOf(below, (other) => labelCount(other) < labelCount(row)) > 0.8;
  }
  return row.cells.some(
    (cell, column) =>
      /\p{L}/u.test(cell) &&
      !hasOnly(wordsOf(cell.replace('/', '')), words.value) &&
      below.length > 1 &&
      below.every((other) => hasDigit(other.cells[column] ?? '') || filled(other).length < 2),
  );
}

/** "Student" and "Parent" merged across the top of two "Name" columns. */
function withGroupsAbove(row: Row, above: Row | undefined): string[] {
  const groups = above?.cells ?? [];
  if (!groups.some(headsNames) || groups.filter(headingOf).length < 2) return row.cells;
  return row.cells.map((cell, column) => {
    const group = cell ? groups.slice(0, column + 1).findLast(Boolean) : groups[column];
    return `${group ?? ''} ${cell}`.trim();
  });
}

/** A lone "Students" part-way down, or a closing remark, does not make titles of the rows above. */
function interrupts(row: Row, rows: Row[]): boolean {
  const [only = '', ...others] = filled(row);
  const above = rows.indexOf(row);
  if (others.length > 0 || above === 0) return false;
  return (
    above > 4 ||
    row === rows.at(-1) ||
    !hasAny(wordsOf(only), words.name) ||
    wordsOf(only).length > 4
  );
}

export function findTable(rows: Row[]): Table {
  const top = rows.slice(0, TITLE_ROWS);
  // A title such as "Student list" passes for a heading too, but the real one has more labels.
  const [named] = top
    .filter((row) => row.cells.some(headsNames) && !interrupts(row, rows))
    .sort((a, b) => labelCount(b) - labelCount(a));
  const heading =
    named ?? top.find((row, index) => looksLikeHeadings(row, rows.slice(index + 1, index + 30)));
  if (!heading) return { above: [], labels: [], body: rows };

  const at = rows.indexOf(heading);
  return {
    above: rows.slice(0, at + 1),
    labels: withGroupsAbove(heading, rows[at - 1]),
    body: rows.slice(at + 1),
  };
}
