import { strToU8, zipSync } from 'fflate';

type Cell = string | number | null;

const escaped = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

function cellXml(cell: Cell, address: string): string {
  if (cell === null) return `<c r="${address}"/>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${escaped(cell)}</t></is></c>`;
}

export function rowsXml(rows: Cell[][]): string {
  return rows
    .map((cells, row) => {
      const xml = cells.map((cell, at) => cellXml(cell, `${'ABCDEFGHIJ'[at]}${row + 1}`));
      return `<row r="${row + 1}">${xml.join('')}</row>`;
    })
    .join('');
}

/** A minimal .xlsx file. Each sheet is its rows, or the XML of rows that no writer would make. */
export function workbookOf(sheets: Record<string, Cell[][] | string>): Uint8Array {
  const schema = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const entries = Object.entries(sheets);
  const listed = entries.map(([name], at) => `<sheet name="${name}" r:id="r${at}"/>`);
  const links = entries.map(
    (_, at) => `<Relationship Id="r${at}" Type="${schema}/worksheet" Target="sheet${at}.xml"/>`,
  );
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${schema}"><sheets>${listed.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`],
    ...entries.map(([, rows], at) => [
      `xl/sheet${at}.xml`,
      `<worksheet xmlns:r="${schema}"><sheetData>${typeof rows === 'string' ? rows : rowsXml(rows)}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(parts.map(([path, xml = '']) => [path, strToU8(xml)])));
}
