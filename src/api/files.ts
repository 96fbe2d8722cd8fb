import type { DocumentPickerAsset, DocumentPickerOptions } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MINUTE } from '../domain/calendar';
import { fileNameFor } from '../domain/printing/fileName';

/** Where expo-print and expo-document-picker put their files, and where ours wait to be shared. */
const FOLDERS = { printed: 'Print', picked: 'DocumentPicker', outgoing: 'Outgoing' };

const types = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Run at start: a crash can strand a class list, or a PDF with passwords in it. */
export function removeLeftoverFiles(): void {
  for (const name of Object.values(FOLDERS)) remove(new Directory(Paths.cache, name));
}

/** iOS hands over a copy of its own, which a second copy would leave behind. */
export const pickerOptions: DocumentPickerOptions = { copyToCacheDirectory: Platform.OS !== 'ios' };

export const base64Of = ({ uri }: DocumentPickerAsset): Promise<string> => new File(uri).base64();

/** Deletes the app's copy, and never anything that could be the teacher's own file. */
export function discardPicked({ uri }: DocumentPickerAsset): void {
  if (uri.includes(`/${FOLDERS.picked}/`) || uri.includes('-Inbox/')) remove(new File(uri));
}

let shares = 0;

/** Offers a file in the share sheet under a readable name, and then deletes it. */
export async function shareFile(
  title: string,
  extension: keyof typeof types,
  fill: (file: File) => void | Promise<void>,
): Promise<void> {
  const folder = new Directory(Paths.cache, FOLDERS.outgoing, String(++shares));
  try {
    folder.create({ intermediates: true, overwrite: true });
    const file = new File(folder, fileNameFor(title, extension));
    await fill(file);
    await shareAsync(file.uri, { ...types[extension], dialogTitle: title });
  } catch (error) {
    remove(folder);
    throw error;
  }
  // Android can report the share as over before the chosen app has read the file.
  if (Platform.OS === 'android') setTimeout(() => remove(folder), MINUTE);
  else remove(folder);
}

export const exportCsv = (title: string, text: string): Promise<void> =>
  shareFile(title, 'csv', (file) => {
    file.create();
    // As bytes, so that no platform's string handling drops the byte-order mark.
    file.write(new TextEncoder().encode(text));
  });
