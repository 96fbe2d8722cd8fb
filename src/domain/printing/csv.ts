import Papa from 'papaparse';

/** How a gradebook's heading row starts, by which an import knows one. */
export const studentHeadings = ['Student', 'Username'];

/**
 * What a spreadsheet would run as a formula. Text that already looks guarded is guarded again, so
 * that taking one apostrophe off always gives back what was written.
 */
const FORMULA = /^'*[=+\-@\t\r]/;

/** Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark. */
export function csvOf(rows: (string | number | null)[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/** A cell without the apostrophe that kept it from running as a formula. */
export function unguarded(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
