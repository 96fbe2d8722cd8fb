import { tidyText } from '../text';

/** At four bytes to a character, this stays within the 255 bytes that file systems allow. */
const MOST_CHARACTERS = 60;

/** A title as a file name that every system accepts, and that needs no escaping in an address. */
export function fileNameFor(title: string, extension: string): string {
  const plain = tidyText(title.replace(/[\\/:*?"<>|#%.[\]{}^`]/g, ' '));
  return `${[...plain].slice(0, MOST_CHARACTERS).join('').trim() || 'Sumbeam'}.${extension}`;
}
