import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printout } from '../domain/printing/printout';
import { shareFile } from './files';
import { paperSize } from './region';

/** Opens the print dialog, with no file made. False if it was closed unused, which only iOS tells. */
export async function print({ html }: Printout): Promise<boolean> {
  try {
    await printAsync({ html, ...paperSize() });
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE') {
      return false;
    }
    throw error;
  }
}

export const exportsBy: 'share' | 'download' = 'share';

export function exportPrintout({ title, html }: Printout): Promise<void> {
  return shareFile(title, 'pdf', async (file) => {
    // Android would otherwise enlarge the text by the phone's font setting.
    const { uri } = await printToFileAsync({ html, ...paperSize(), textZoom: 100 });
    await new File(uri).move(file);
  });
}
