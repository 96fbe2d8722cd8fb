import { MINUTE } from '../domain/calendar';
import { fileNameFor } from '../domain/printing/fileName';

/** Saves text to a browser's downloads. */
export function download(title: string, extension: 'csv' | 'html', text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: `text/${extension};charset=utf-8` }));
  link.download = fileNameFor(title, extension);
  link.click();
  // Safari reads the address only after it has asked whether to download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
