import { css, html, type Html } from './html';

/** A whole HTML document that needs no script, font or picture from outside. */
export interface Printout {
  /** Names the print job and the file. */
  title: string;
  html: string;
}

/**
 * Millimetres under a page's masthead. Pages are filled by this figure and not by the print engine,
 * so that they break alike everywhere. It suits US Letter, the shorter paper, with 7% to spare for
 * WebKit, which prints that much larger.
 */
export const PAGE_ROOM = 218;

const BEADS = [
  [20, 49], [50, 49], [50, 65], [80, 23], [80, 49], [80, 65], [80, 81],
]; // prettier-ignore
const beadsAt = (places: number[][]) =>
  places.map(([x = 0, y]) => `M${x - 11} ${y}l7 -5.5h8l7 5.5l-7 5.5h-8z`);

export const mark = html`<svg class="mark" viewBox="-20 -20 140 140" aria-hidden="true">
  <rect x="-20" y="-20" width="140" height="140" rx="30" fill="#1e3a8a" />
  <path d="M20 1v98M50 1v98M80 1v98" stroke="#7f9cdb" stroke-width="3" />
  <rect x="2" y="32.5" width="96" height="7" rx="3.5" fill="#fff" />
  <g stroke-width="4" stroke-linejoin="round">
    <path d="${beadsAt([20, 50].map((x) => [x, 13]))}" fill="#7f9cdb" stroke="#7f9cdb" />
    <path d="${beadsAt(BEADS)}" fill="#fbbf24" stroke="#fbbf24" />
  </g>
</svg>`;

// Mostly white, because these are photocopied and printed on home inkjets. The margin is the
// page's own padding, which also keeps a browser's address and date off the paper.
const commonStyle = css`
  @page {
    margin: 0;
  }
  :root {
    --navy: #1e3a8a;
    --amber: #fbbf24;
    --soft: #4b5563;
    --line: #9ca3af;
    --wash: #eef2ff;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    color: #111827;
    font:
      10pt/1.3 system-ui,
      -apple-system,
      Roboto,
      'Noto Sans',
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  .page {
    padding: 12mm 13mm 0;
  }
  .page + .page {
    break-before: page;
    page-break-before: always;
  }
  .mark {
    flex: none;
    width: 12mm;
    height: 12mm;
  }
  .masthead {
    display: flex;
    align-items: center;
    gap: 4mm;
    min-height: 17mm;
    margin-bottom: 4mm;
    padding-bottom: 2mm;
    border-bottom: 0.7mm solid var(--amber);
  }
  .masthead hgroup {
    flex: 1;
  }
  .masthead h1 {
    color: var(--navy);
    font-size: 17pt;
    line-height: 1.15;
  }
  .masthead h1.long {
    font-size: 11pt;
  }
  .masthead p {
    color: var(--soft);
    font-size: 9pt;
  }
  .masthead p bdi {
    display: inline-block;
  }
  .masthead > p {
    flex: none;
    text-align: right;
  }
  .masthead b {
    display: block;
    color: var(--navy);
    font-size: 11pt;
  }
  .label {
    color: var(--soft);
    font-size: 7.5pt;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
    break-inside: avoid;
  }
`;

interface Parts {
  title: string;
  heading: string;
  /** Short facts under the heading. */
  captions: (string | undefined)[];
  style: Html;
  pages: Html[];
}

export function printoutOf({ title, heading, captions, style, pages }: Parts): Printout {
  // Isolated, so that a name written right to left does not reorder the words around it.
  const caption = captions
    .filter(Boolean)
    .map((text, index) => html`${index > 0 && ' · '}<bdi>${text}</bdi>`);
  const sheets = pages.map(
    (content, index) =>
      html`<section class="page">
        <header class="masthead">
          ${mark}
          <hgroup>
            <h1 class="${heading.length > 36 && 'long'}"><bdi>${heading}</bdi></h1>
            <p>${caption}</p>
          </hgroup>
          <p><b>Sumbeam</b>${pages.length > 1 && `Page ${index + 1} of ${pages.length}`}</p>
        </header>
        ${content}
      </section>`,
  );
  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${commonStyle}${style}
      </head>
      <body>
        ${sheets}
      </body>
    </html>`;
  return { title, html: markup };
}
