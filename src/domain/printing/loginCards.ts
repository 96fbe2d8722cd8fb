import { chunksOf } from '../chunks';
import type { LoginCard } from '../enrolling';
import { css, html } from './html';
import { mark, printoutOf, type Printout } from './printout';

const CARDS_PER_PAGE = 8;

const style = css`
  .cards {
    display: grid;
    grid-template-columns: 50% 50%;
  }
  .card {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    gap: 1.5mm;
    min-height: 54mm;
    margin: 0 -1px -1px 0;
    padding: 4mm 5mm;
    border: 1px dashed var(--line);
    break-inside: avoid;
  }
  .card header {
    display: flex;
    align-items: center;
    gap: 3mm;
    min-height: 16mm;
  }
  .card h2 {
    color: var(--navy);
    font-size: 15pt;
    line-height: 1.15;
  }
  .card h2.long {
    font-size: 10pt;
  }
  .card p {
    color: var(--soft);
    font-size: 8pt;
    line-height: 1.2;
  }
  .card dl {
    display: grid;
    grid-template-columns: 20mm 1fr;
    align-items: center;
    gap: 0.5mm 1mm;
    padding: 2mm 3mm;
    border-left: 1.2mm solid var(--amber);
    border-radius: 2mm;
    background: var(--wash);
  }
  .card dd {
    font:
      700 16pt/1.25 Menlo,
      Consolas,
      'DejaVu Sans Mono',
      monospace;
    letter-spacing: 0.05em;
  }
  .card dd.long {
    font-size: 10pt;
    letter-spacing: 0;
  }
`;

const fact = (label: string, value: string) =>
  html`<dt class="label">${label}</dt>
    <dd class="${value.length > 13 && 'long'}">${value}</dd>`;

const card = (batchName: string, { displayName, username, password }: LoginCard) =>
  html`<article class="card">
    <header>
      ${mark}
      <div>
        <h2 class="${displayName.length > 20 && 'long'}"><bdi>${displayName}</bdi></h2>
        <p><bdi>${batchName}</bdi></p>
      </div>
    </header>
    <dl>${fact('Username', username)}${fact('Password', password)}</dl>
    <p>Open Sumbeam and tap <b>Sign in</b>. Keep this card safe.</p>
  </article>`;

export function loginCardsPrintout(batchName: string, cards: LoginCard[]): Printout {
  const heading = cards.length === 1 ? 'Login card' : 'Login cards';
  return printoutOf({
    title: `${heading} - ${cards.length === 1 ? cards[0]?.displayName : batchName}`,
    heading,
    captions: ['Print on one side, cut along the lines, and give each child only their own card.'],
    style,
    pages: chunksOf(cards, CARDS_PER_PAGE).map(
      (page) => html`<div class="cards">${page.map((each) => card(batchName, each))}</div>`,
    ),
  });
}
