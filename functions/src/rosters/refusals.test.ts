import { strToU8, zipSync } from 'fflate';

import { rowsXml, workbookOf } from '../../../test/support/workbook';
import { readRoster } from './readRoster';

const bytes = (text) => Buffer.from(text, 'latin1');
const oneChild = rowsXml([['Name'], ['Om Rao']]);

/** A workbook that unpacks to 20 MB, with every stated size changed to 100 bytes. */
function understated() {
  const file = Buffer.from(workbookOf({ Class: oneChild + ' '.repeat(20e6) }));
  file.writeUInt32LE(100, file.lastIndexOf('PK\x03\x04') + 22);
  file.writeUInt32LE(100, file.lastIndexOf('PK\x01\x02') + 24);
  return file;
}

const letter = `Dear parents,

The term begins on Monday, and the fees are due by the end of the week.
Children should bring an abacus, a pencil and a bottle of water to every lesson.
We look forward to seeing you all.

Warmly,
Asha Rao`;

test.each([
  ['over 1 MB', () => 'Om Rao\n'.repeat(150_000), 'file-too-large', /1 MB/],
  ['too large unpacked', understated, 'file-too-large', /unpacked/],
  [
    'a cell in the far corner',
    () => workbookOf({ Class: `${oneChild}<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>` }),
    'file-too-large',
    /rows or columns/,
  ],
  ['endless lines', () => 'a\n'.repeat(400_000), 'file-too-large', /rows or columns/],
  ['501 names', () => 'Om Rao\n'.repeat(501), 'batch-full', /more than 500 names/],
  ['a PDF', () => '%PDF-1.7\nOm Rao', 'not-a-list', /PDF/],
  ['a picture', () => bytes('\xff\xd8\xff\xe0\0\x10JFIF'), 'not-a-list', /picture/],
  ['an old workbook', () => bytes('\xd0\xcf\x11\xe0\xa1\xb1'), 'not-a-list', /Save it as .*xlsx/],
  [
    'a Word document',
    () => zipSync({ 'word/document.xml': strToU8('<w/>') }),
    'not-a-list',
    /does not open/,
  ],
  [
    'half a workbook',
    () => workbookOf({ Class: oneChild }).slice(0, 300),
    'not-a-list',
    /does not open/,
  ],
  ['a web page', () => '<!DOCTYPE html>\n<p>Om</p>', 'not-a-list', /web page/],
  [
    'other binary data',
    () => bytes('\x7fELF\x02\x01\0\0\0\x03\0>\0'),
    'not-a-list',
    /cannot be read/,
  ],
  [
    'names that Excel saved as question marks',
    () => 'No,Name\n1,???? ?????\n2,?? ?????',
    'not-a-list',
    /CSV UTF-8/,
  ],
  ['a letter', () => letter, 'not-a-list', /No list/],
  ['only parents', () => 'No,Father\n1,Raj Rao\n2,Al Cole', 'not-a-list', /No list/],
  ['only figures', () => '1,2,3\n4,5,6', 'not-a-list', /No list/],
  ['only headings', () => 'No,Name,Phone\n', 'not-a-list', /No list/],
  ['nothing', () => '', 'not-a-list', /No list/],
])('refuses %s', async (_, content, refusal, message) => {
  await expect(readRoster(Buffer.from(content()), 'class.xlsx')).rejects.toMatchObject({
    refusal,
    message: expect.stringMatching(message),
  });
});

test('formatting down to the last row is not counted as size', async () => {
  const formatted = `${oneChild}<row r="1048576"><c r="XFD1048576" s="1"/></row>`;
  const { students } = await readRoster(workbookOf({ Class: formatted }), 'class.xlsx');
  expect(students).toEqual([{ displayName: 'Om Rao' }]);
});
