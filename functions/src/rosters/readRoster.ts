import { limits } from '../../../src/domain/limits';
import type { ClassList, ListChoice } from '../../../src/domain/model/classList';
import { Refused } from '../core/refused';

/** Reads a class list from an Excel workbook, a CSV file or typed text. It stores nothing. */
export async function readRoster(
  bytes: Uint8Array,
  fileName: string,
  choice: ListChoice = {},
): Promise<ClassList> {
  if (bytes.length > limits.rosterFileBytes) throw new Refused('file-too-large');
  // Loaded on demand, so that no other callable waits for the parsers when it starts.
  const [{ sheetsOfFile }, { classListOf }] = await Promise.all([
    import('./openFile'),
    import('./classList'),
  ]);
  return classListOf(await sheetsOfFile(bytes, fileName), choice);
}
