import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { Refused } from '../core/refused';
import { MOST_ROWS, tidyRows, tooManyCells, type Sheet } from './sheet';

const MOST_UNPACKED_BYTES = 12 * 1024 * 1024;
const MOST_CELLS = 1_000_000;
/** Deflate swells at most about 1,000 times, so one slice can't overshoot the limit by much. */
const SLICE_BYTES = 4096;

/** The workbook's XML parts. Bytes are counted as they unpack, since stated sizes can be false. */
function unpack(bytes: Uint8Array): Map<string, Uint8Array[]> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const unzip = new Unzip((part) => {
    const pieces: Uint8Array[] = [];
    if (/\.(xml|rels)$/.test(part.name)) parts.set(part.name, pieces);
    part.ondata = (error, piece) => {
      if (error) throw error;
      unpacked += piece.length;
      pieces.push(piece);
    };
    part.start();
  });
  unzip.register(UnzipInflate);

  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    unzip.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length);
    if (unpacked > MOST_UNPACKED_BYTES) {
      throw new Refused(
        'file-too-large',
        'That workbook is too large once unpacked. Copy the names into a new file, or paste them here.',
      );
    }
  }
  return parts;
}

/** Formatting a whole column leaves empty cells down to the millionth row. */
const withoutEmptyCells = (xml: string) =>
  xml
    .replace(/<(?:\w+:)?c\s[^<>]*\/>/g, '')
    .replace(/<(?:\w+:)?row\s[^<>]*(?:\/>|>\s*<\/(?:\w+:)?row>)/g, '');

/** How many cells the reader would make: it fills in every one up to the furthest address. */
function cellsSpanned(xml: string): number {
  let rows = xml.match(/<(?:\w+:)?row\b/g)?.length ?? 0;
  let columns = 1;
  for (const [, address = ''] of xml.matchAll(/(?<!xmlns)[\s:]r\s*=\s*["']([^"'<]*)/g)) {
    const [, letters = '', digits] = /^([A-Z]*)(\d+)$/.exec(address) ?? [];
    if (!digits) throw new Error('A cell has no valid address');
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    rows = Math.max(rows, Number(digits));
    columns = Math.max(columns, column);
  }
  return rows > MOST_ROWS ? Infinity : rows * columns;
}

const textOf = (cell: unknown) =>
  cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell ?? '');

export async function sheetsOfWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  let cells = 0;
  const checked = [...unpack(bytes)].map(([path, pieces]) => {
    const part = Buffer.concat(pieces);
    if (!part.includes('sheetData')) return [path, part] as const;
    const xml = withoutEmptyCells(part.toString());
    cells += cellsSpanned(xml);
    if (cells > MOST_CELLS) throw tooManyCells();
    return [path, Buffer.from(xml)] as const;
  });

  // The reader has no limits of its own, so it is given only the parts that were checked.
  const packed = zipSync(Object.fromEntries(checked), { level: 0 });
  const sheets = await readExcelFile(new Uint8Array(packed).buffer);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: tidyRows(data.map((row, index) => ({ number: index + 1, cells: row.map(textOf) }))),
  }));
}
