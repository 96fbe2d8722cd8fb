import { headingOf, type Heading, type Table } from './headings';
import { givenNameFirst, looksLikeName, nameIn, objectionTo } from './names';
import { shareOf } from './sheet';

/** One way to take children's names from a table. */
export interface Reading {
  label: string;
  /** For each child on a row, the columns that make up the name. */
  children: number[][];
  rewrite?: (name: string) => string;
}

interface Column {
  index: number;
  label: string;
  heading: Heading | null;
  /** One for each sampled row, empty or not. */
  cells: string[];
  values: string[];
}

const SAMPLE_ROWS = 100;
const MOST_READINGS = 8;

const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

function columnsOf({ labels, body }: Table): Column[] {
  const sample = body.slice(0, SAMPLE_ROWS);
  const width = Math.max(0, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, index) => {
    const cells = sample.map((row) => row.cells[index] ?? '');
    return {
      index,
      label: labels[index] || `Column ${letterOf(index)}`,
      heading: headingOf(labels[index] ?? ''),
      cells,
      values: cells.filter(Boolean),
    };
  }).filter(({ values }) => values.length > 0);
}

const joined = (...columns: Column[]): Reading => ({
  label: columns.map(({ label }) => label).join(' + '),
  children: [columns.map(({ index }) => index)],
});

const sideBySide = (columns: Column[]): Reading => ({
  label: 'Every name is a student',
  children: columns.map(({ index }) => [index]),
});

const holdsNames = ({ values }: Column) => shareOf(values, looksLikeName) >= 0.5;
const holdsText = ({ values }: Column) =>
  shareOf(values, (value) => objectionTo(value) === 'no-name') < 0.5;
/** A class or a town is the same for many children. */
const varies = ({ values }: Column) => new Set(values).size > values.length / 2;
const holdsSingleWords = ({ values }: Column) =>
  shareOf(values, (value) => !nameIn(value).includes(' ')) > 0.5;
const contains = (whole: Column, part: Column) =>
  shareOf([...whole.cells.entries()], ([row, cell]) =>
    ` ${cell} `.replace(',', '').includes(` ${part.cells[row]} `),
  ) > 0.5;

interface Guess {
  likeliest: Reading[];
  unclear: boolean;
}

const sure = (reading: Reading): Guess => ({ likeliest: [reading], unclear: false });

function byHeadings(columns: Column[]): Guess | null {
  const headed = (heading: Heading) =>
    columns.filter((column) => column.heading === heading && holdsText(column));
  const wholes = [headed('child'), headed('name'), headed('group')].find(({ length }) => length);
  const [whole, ...rivals] = wholes ?? [];
  const [last] = headed('last');
  // With no "L name" beside it, "F/Name" is a South Asian register's column of fathers.
  const first = headed('first').find(({ label }) => last || !/^f\W*name$/i.test(label));

  const part = first ?? last;
  if (part && !(whole && contains(whole, part))) {
    // Beside "Surname", "Name" is the given name; beside "Vorname", it is the family's.
    const named = [first ?? whole, headed('middle')[0], last ?? whole].filter((column) => !!column);
    const familyFirst = /^[姓성]$/.test(last?.label ?? '');
    const likeliest = [joined(...(familyFirst ? named.reverse() : named))];
    return { likeliest, unclear: !first && !whole };
  }
  if (!whole) return null;
  if (rivals.length === 0) return sure(joined(whole));
  if (whole.heading === 'group') return sure(sideBySide([whole, ...rivals]));

  // A register printed in two halves repeats its other headings too.
  const halves = new Set(columns.map(({ label }) => label)).size <= columns.length / 2;
  const both = [joined(whole), sideBySide([whole, ...rivals])];
  return { likeliest: halves ? both.reverse() : both, unclear: true };
}

function byContents(columns: Column[]): Guess | null {
  const fullest = Math.max(...columns.map(({ values }) => values.length));
  const open = columns.filter(
    ({ heading, values }) =>
      heading !== 'person' && heading !== 'detail' && values.length >= fullest / 3,
  );
  const named = open.filter(holdsNames);
  const [first, ...rivals] =
    [
      named.filter(({ heading }) => heading === 'some-name'),
      named.filter(varies),
      open.filter(holdsText).filter(varies),
      named,
      open.filter(({ values }) => values.some((value) => objectionTo(value) !== 'no-name')),
    ].find(({ length }) => length) ?? [];
  if (!first) return null;

  const next = named.find(({ index }) => index === first.index + 1);
  if (next && (holdsSingleWords(first) || (holdsSingleWords(next) && varies(next)))) {
    const halves = [joined(first, next), joined(next, first)];
    const likeliest = holdsSingleWords(first) ? halves : [joined(first), ...halves];
    return { likeliest, unclear: true };
  }
  return { likeliest: [joined(first)], unclear: rivals.length > 0 };
}

/** With names such as "Sharma, Riya", offers each thing that the comma may mean. */
function withTurned(reading: Reading, columns: Column[]): Reading[] {
  const names = columns
    .filter(({ index }) => reading.children.some((child) => child.join() === String(index)))
    .flatMap(({ values }) => values.filter(looksLikeName).map(nameIn));
  const share = shareOf(names, (name) => givenNameFirst(name) !== name);
  if (share === 0) return [reading];
  const way = (how: string, rewrite?: Reading['rewrite']) => ({
    ...reading,
    label: `${reading.label}, ${how}`,
    rewrite,
  });
  const turned = way('given name first', givenNameFirst);
  if (share <= 0.5) return [way('as written'), turned];
  return [
    turned,
    way('as written'),
    way('up to the comma', (name) => name.replace(/(?<=.),.*/, '')),
  ];
}

/** Every sensible reading of the table, likeliest first. */
export function readingsOf(table: Table): { readings: Reading[]; unclear: boolean } {
  const columns = columnsOf(table);
  const guess = byHeadings(columns) ?? byContents(columns) ?? { likeliest: [], unclear: true };
  const named = columns.filter(holdsNames);
  if (guess.likeliest.length === 0 && named.every(({ heading }) => heading === 'person')) {
    return { readings: [], unclear: false };
  }

  const all = [
    ...guess.likeliest,
    ...named.map((column) => joined(column)),
    ...(guess.unclear ? columns.filter(holdsText).map((column) => joined(column)) : []),
    ...(guess.unclear && named.length > 1 ? [sideBySide(named)] : []),
  ];
  const distinct = new Map(all.map((reading) => [JSON.stringify(reading.children), reading]));
  const readings = [...distinct.values()].flatMap((reading) => withTurned(reading, columns));
  const rewrittenOnAGuess = table.labels.length === 0 && !!readings[0]?.rewrite;
  return {
    readings: readings.slice(0, MOST_READINGS),
    unclear: guess.unclear || rewrittenOnAGuess,
  };
}
