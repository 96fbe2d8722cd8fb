import { limits } from '../../../src/domain/limits';
import type { ClassList, SkipReason } from '../../../src/domain/model/classList';
import { unguarded } from '../../../src/domain/printing/csv';
import { nameProblem } from '../../../src/domain/text';
import { headingOf, headsNames, type Table } from './headings';
import { isListItem, nameIn, objectionTo } from './names';
import type { Reading } from './readings';
import { filled, type Row } from './sheet';

export type Taken = Pick<ClassList, 'students' | 'skipped'>;

export const fitsBatch = ({ students }: Taken) => students.length <= limits.studentsInBatch;

const isCounted = (row: Row) => {
  const [start = '', next] = filled(row);
  return isListItem(start) || (next !== undefined && /^\p{Nd}{1,4}[.)]?$/u.test(start));
};

/** In a numbered list, what stands before the first number or apart after the last is no child. */
function aroundNumbering({ labels, body }: Table): Set<Row> {
  const counted = body.filter(isCounted);
  const loose = body.filter((row) => filled(row).length === 1 && !isCounted(row));
  const [first] = counted;
  const last = counted.at(-1);
  if (!first || !last || first === last) return new Set();
  const names = new Set(
    loose.filter((row) => !filled(row).some(objectionTo)).map(({ number }) => number),
  );
  if (names.size > counted.length) return new Set();

  // A name added straight under the last number belongs to the list.
  let end = last.number;
  while (names.has(end + 1)) end += 1;
  const start = labels.length > 0 ? 0 : first.number;
  return new Set(loose.filter(({ number }) => number < start || number > end));
}

const fromWordsAlone: (SkipReason | null)[] = ['note', 'heading', 'someone-else'];

/** A filled-in row of a register is a child, even one called Anna Dear or Mr Om. */
function objectionOn({ labels }: Table, row: Row, cell: string): SkipReason | null {
  const reason = objectionTo(cell);
  if (!fromWordsAlone.includes(reason) || !labels.some(headsNames) || nameProblem(nameIn(cell)))
    return reason;
  const cells = filled(row);
  const complete = cells.length >= Math.max(2, 0.75 * labels.filter(Boolean).length);
  const labelled = cells.some(
    (one) => headsNames(one) || /\D:/.test(one) || headingOf(one) === 'person',
  );
  return complete && !labelled ? null : reason;
}

/** Stops one name past what a batch can hold, since such a list is refused. */
export function takeNames(table: Table, reading: Reading): Taken {
  const taken: Taken = { students: [], skipped: [] };
  const skip = (row: Row, reason: SkipReason, text = filled(row).slice(0, 4).join(', ')) =>
    taken.skipped.push({ row: row.number, text, reason });
  const outside = aroundNumbering(table);

  for (const row of table.above) skip(row, 'heading');
  for (const [place, columns] of reading.children.entries()) {
    for (const row of table.body) {
      if (!fitsBatch(taken)) return taken;
      const cells = columns.map((column) => unguarded(row.cells[column] ?? ''));
      const cell = cells.filter((part) => /[^-–.]/.test(part)).join(' ');
      const total = objectionTo(filled(row)[0] ?? '') === 'total';

      if (cell && !total) {
        const reason = objectionOn(table, row, cell) ?? (outside.has(row) ? 'note' : null);
        const name = nameIn(cell);
        if (reason) skip(row, reason, cell);
        else taken.students.push({ displayName: reading.rewrite?.(name) ?? name });
      } else if (place === 0 && (total || !reading.children.flat().some((at) => row.cells[at]))) {
        skip(row, total ? 'total' : 'no-name');
      }
    }
  }
  return taken;
}

/** The app's own gradebook holds nothing but names in its first column, however odd they look. */
export function takeAsWritten({ body }: Table): Taken {
  const taken: Taken = { students: [], skipped: [] };
  for (const { number, cells } of body) {
    const text = unguarded(cells[0] ?? '');
    const reason = cells[1] && !nameProblem(text) ? null : objectionTo(text);
    if (reason) taken.skipped.push({ row: number, text, reason });
    else taken.students.push({ displayName: text });
  }
  return taken;
}
