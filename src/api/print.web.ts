import type { Printout } from '../domain/printing/printout';
import { download } from './download';

/** Prints from a frame of its own, because expo-print would print the app's page instead. */
export function print({ title, html }: Printout): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const frame = document.createElement('iframe');
    frame.title = title;
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.srcdoc = html;
    frame.onload = () => {
      const page = frame.contentWindow;
      if (!page) return reject(new Error('The page to print did not load.'));
      page.addEventListener('afterprint', () => frame.remove());
      page.print();
      resolve(true);
    };
    document.body.append(frame);
  });
}

export const exportsBy: 'share' | 'download' = 'download';

/** A page that prints from any browser. For a PDF, the print dialog has "Save as PDF". */
export async function exportPrintout({ title, html }: Printout): Promise<void> {
  download(title, 'html', html);
}
