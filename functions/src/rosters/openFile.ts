import AutoDetectDecoderStream from 'autodetect-decoder-stream';
import { text } from 'node:stream/consumers';

import { Refused } from '../core/refused';
import { unreadableLetters, type Sheet } from './sheet';
import { rowsOfText } from './textRows';
import { sheetsOfWorkbook } from './workbook';

const INSTEAD = 'Pick an Excel (.xlsx) or CSV file, or copy the names and paste them here.';
const SAVE_AS = 'Save it as an Excel workbook (.xlsx) or as CSV, and pick it again.';

/** Files that teachers pick by mistake, known by how they start. Names can't be trusted to say. */
const wrongKinds: [start: RegExp, advice: string][] = [
  [/^%PDF/, `That is a PDF. ${INSTEAD}`],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|RIFF|....ftyp)/s, `That is a picture or a recording. ${INSTEAD}`],
  [/^\xd0\xcf\x11\xe0/, `That is an older Office file (.xls), or it has a password. ${SAVE_AS}`],
  [/^(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table)/i, `That is a web page or XML. ${SAVE_AS}`],
  [/^\s*(\{\\rtf|\{\s*"|\[\s*[{"])/, `That file is not a class list. ${INSTEAD}`],
];

export async function sheetsOfFile(bytes: Uint8Array, fileName: string): Promise<Sheet[]> {
  const start = String.fromCharCode(...bytes.subarray(0, 64));
  const [, advice] = wrongKinds.find(([pattern]) => pattern.test(start)) ?? [];
  if (advice) throw new Refused('not-a-list', advice);

  if (start.startsWith('PK\x03\x04')) {
    return sheetsOfWorkbook(bytes).catch((error: unknown) => {
      if (error instanceof Refused) throw error;
      const cure = /\.(xls.?|ods|numbers)$/i.test(fileName) ? SAVE_AS : INSTEAD;
      throw new Refused('not-a-list', `That file does not open as an Excel workbook. ${cure}`);
    });
  }

  const decoded = await text(new AutoDetectDecoderStream().end(bytes)).catch(() => null);
  if (decoded === null || decoded.includes('\0')) throw unreadableLetters();
  return [{ name: fileName, rows: rowsOfText(decoded) }];
}
