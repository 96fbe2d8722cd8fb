import { limits } from '../../../src/domain/limits';
import type { ClassList, ListChoice } from '../../../src/domain/model/classList';
import { studentHeadings } from '../../../src/domain/printing/csv';
import { Refused } from '../core/refused';
import { findTable } from './headings';
import { isSentence } from './names';
import { readingsOf } from './readings';
import { filled, unreadableLetters, type Row, type Sheet } from './sheet';
import { fitsBatch, takeAsWritten, takeNames, type Taken } from './takeNames';

type SheetList = Omit<ClassList, 'sheets' | 'sheet'>;

const SAMPLES = 3;
const SAMPLE_ROWS = 20;
const MOST_SKIPPED_SHOWN = 200;

/** A letter has a few short lines too, but its sentences far outweigh them. */
function isProse(rows: Row[], { students, skipped }: Taken): boolean {
  const unused = new Set(skipped.map(({ row }) => row));
  const sentences = rows
    .filter(({ number }) => unused.has(number))
    .map((row) => filled(row).join(' '))
    .filter(isSentence);
  const names = students.map(({ displayName }) => displayName);
  const outweigh = sentences.join('').length > Math.max(120, 4 * names.join('').length);
  return outweigh && sentences.length >= names.length;
}

const isLegible = ({ students, skipped }: Taken) =>
  skipped.filter(({ reason }) => reason === 'garbled').length <= students.length / 3;

function listOn({ rows }: Sheet, chosen?: number): SheetList | null {
  const table = findTable(rows);
  if (studentHeadings.every((heading, column) => table.labels[column] === heading)) {
    return { ...takeAsWritten(table), readings: [], reading: 0, unclear: false };
  }

  const { readings, unclear } = readingsOf(table);
  const reading = readings[chosen ?? 0];
  if (!reading) return null;
  const taken = takeNames(table, reading);

  if (isProse(rows, taken)) return null;

  const top = { ...table, body: table.body.slice(0, SAMPLE_ROWS) };
  return {
    ...taken,
    readings: readings.map((each) => ({
      label: each.label,
      // The last is among them, so that a reading of several columns shows its range.
      samples: takeNames(top, each)
        .students.filter((_, at, { length }) => at < SAMPLES - 1 || at === length - 1)
        .map(({ displayName }) => displayName),
    })),
    reading: chosen ?? 0,
    unclear: unclear && chosen === undefined,
  };
}

/** Finds the children among the sheets, or refuses with what the teacher can do about it. */
export function classListOf(all: Sheet[], choice: ListChoice): ClassList {
  const read = all.flatMap((sheet) => {
    const list = listOn(sheet);
    return list ? [{ sheet, list }] : [];
  });
  const legible = read.filter(({ list }) => isLegible(list));
  if (read.length > 0 && legible.length === 0) throw unreadableLetters();
  const found = legible.filter(({ list }) => list.students.length > 0);

  // A cover or a page of notes may come first, so a sheet with a name heading is preferred.
  const rank = ({ sheet, list }: (typeof found)[number]) =>
    Number(fitsBatch(list)) * 4 +
    Number(!list.unclear && findTable(sheet.rows).labels.length > 0) * 2 +
    Number(list.students.length > SAMPLES);
  const ranks = found.map(rank);
  const index = choice.sheet ?? ranks.indexOf(Math.max(...ranks));
  const picked = found[index];
  const list = picked && listOn(picked.sheet, choice.reading);
  if (!list) {
    throw new Refused(
      'not-a-list',
      'No list of students was found. Put one name on each line, or head their column "Name".',
    );
  }
  if (!fitsBatch(list)) {
    throw new Refused(
      'batch-full',
      `That list has more than ${limits.studentsInBatch} names, which is the most that a batch holds. Split it by class.`,
    );
  }

  return {
    ...list,
    skipped: list.skipped.slice(0, MOST_SKIPPED_SHOWN),
    sheets: found.map((each) => ({ name: each.sheet.name, count: each.list.students.length })),
    sheet: index,
  };
}
