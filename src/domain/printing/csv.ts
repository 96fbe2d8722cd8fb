import Papa from 'papaparse';

/** How a gradebook's heading row starts, by which an import knows one. */
export const studentHeadings = ['Student', 'Username'];

/**
 * What a spreadsheet would run as a formula. Text that already looks guarded is guarded again, so
 * that taking one apostrophe off always gives back what was written.
 */
const FORMULA = /^'*[=+\-@\t\r]/;

export type Cell = string | number | null;

/**
 * Excel reads a file as UTF-8 only if it starts with a byte-order mark, and expects semicolons
 * between cells wherever decimals are written with a comma.
 */
export function csvOf(rows: Cell[][], decimalComma: boolean): string {
  const local = (cell: Cell) =>
    decimalComma && typeof cell === 'number' ? String(cell).replace('.', ',') : cell;
  const text = Papa.unparse(
    rows.map((row) => row.map(local)),
    {
      delimiter: decimalComma ? ';' : ',',
      escapeFormulae: FORMULA,
      // Opened with the other separator, an unquoted "a;=1+1" would still start a formula.
      quotes: (cell) => typeof cell === 'string' && /[,;]/.test(cell),
    },
  );
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}

/** A cell without the apostrophe that kept it from running as a formula. */
export function unguarded(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
