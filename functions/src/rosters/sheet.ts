import { tidyText } from '../../../src/domain/text';
import { Refused } from '../core/refused';

export interface Row {
  /** From 1, as a spreadsheet counts. */
  number: number;
  cells: string[];
}

/** A sheet of a workbook, or a whole text, without its empty rows. */
export interface Sheet {
  name: string;
  rows: Row[];
}

export const MOST_ROWS = 10_000;
const MOST_COLUMNS = 60;
/** Far longer than any name. Cutting here bounds the work of every pattern that follows. */
export const CELL_LENGTH = 200;

export const filled = (row: Row) => row.cells.filter(Boolean);

export const tooManyCells = () =>
  new Refused(
    'file-too-large',
    'That file has too many rows or columns. Copy the names into a new file, or paste them here.',
  );

export const unreadableLetters = () =>
  new Refused(
    'not-a-list',
    'The letters in that file cannot be read in the encoding it was saved with. Save it as an Excel workbook (.xlsx) or as "CSV UTF-8", or paste the names here.',
  );

export function tidyRows(rows: Row[]): Row[] {
  return rows
    .map(({ number, cells }) => ({
      number,
      cells: cells.slice(0, MOST_COLUMNS).map((cell) => tidyText(cell).slice(0, CELL_LENGTH)),
    }))
    .filter((row) => row.cells.some(Boolean));
}

/** The share of `items` that pass, from 0 to 1. */
export function shareOf<T>(items: T[], passes: (item: T) => boolean): number {
  return items.length === 0 ? 0 : items.filter(passes).length / items.length;
}
