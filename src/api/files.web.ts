import type { DocumentPickerAsset, DocumentPickerOptions } from 'expo-document-picker';

import { download } from './download';

/** A browser keeps no files for the app, so none can be left over. */
export function removeLeftoverFiles(): void {}

/** The file is read only once its size has been checked. */
export const pickerOptions: DocumentPickerOptions = { base64: false };

export function base64Of({ file }: DocumentPickerAsset): Promise<string> {
  return new Promise((resolve, reject) => {
    if (!file) throw new Error('The browser gave no file.');
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.readAsDataURL(file);
  });
}

export function discardPicked({ uri }: DocumentPickerAsset): void {
  URL.revokeObjectURL(uri);
}

export async function exportCsv(title: string, text: string): Promise<void> {
  download(title, 'csv', text);
}
