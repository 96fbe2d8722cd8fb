import { formatDuration, plural } from '../format';
import type { DrillPlan, Question } from '../model/question';
import { describeSettings } from '../questions/describe';
import { sectionSpans } from '../questions/sections';
import { css, html, type Html } from './html';
import { PAGE_ROOM, printoutOf, type Printout } from './printout';
import { answerGrid, gridStyle, questionGrid, type Strip } from './questionGrids';

export interface Worksheet {
  title: string;
  batchName?: string;
  plan: DrillPlan;
  questions: Question[];
}

const SECTION_HEIGHT = 7;
const BLANKS_HEIGHT = 12;

const style = css`
  h2 {
    padding: 1mm 0 2mm;
    color: var(--soft);
    font-size: 9pt;
    font-weight: 400;
    line-height: 4mm;
  }
  h2 b {
    margin-right: 2mm;
    color: var(--navy);
    font-size: 10pt;
    line-height: 1;
  }
  .blanks {
    display: flex;
    gap: 6mm;
    padding-top: 3mm;
  }
  .blanks p {
    display: flex;
    flex: 1;
    justify-content: space-between;
    padding-bottom: 1mm;
    border-bottom: 1px solid var(--line);
  }
  .blanks p:first-child {
    flex: 3;
  }
`;

/** Tells which key belongs to which sheet, when a teacher prints several from one setting. */
export function setNameOf(questions: Question[]): string {
  const code = questions
    .flatMap(({ operands }) => operands)
    .reduce((sum, operand) => (sum * 31 + Math.abs(operand)) % 8999, 0);
  return `Set ${1000 + code}`;
}

/** Each section's strips. Its heading is part of the first, so that it never ends a page. */
function sectionStrips({ plan, questions }: Worksheet, grid: (part: Question[]) => Strip[]) {
  return sectionSpans(plan.sections).flatMap(({ settings, start, end }, section) => {
    const name = plan.sections.length > 1 && html`<b>Section ${section + 1}</b>`;
    const heading = html`<h2>${name}${describeSettings(settings)}</h2>`;
    return grid(questions.slice(start, end)).map((strip, index) =>
      index === 0
        ? { content: html`${heading}${strip.content}`, height: SECTION_HEIGHT + strip.height }
        : strip,
    );
  });
}

function paginate(strips: Strip[]): Html[] {
  const pages: Html[][] = [];
  let room = 0;
  for (const { content, height } of strips) {
    if (height > room) {
      pages.push([]);
      room = PAGE_ROOM;
    }
    pages.at(-1)?.push(html`<div style="min-height: ${height}mm">${content}</div>`);
    room -= height;
  }
  return pages.map((page) => html`${page}`);
}

function laidOut(sheet: Worksheet, heading: string, strips: Strip[]): Printout {
  const { batchName, plan, questions } = sheet;
  return printoutOf({
    title: heading,
    heading,
    captions: [
      batchName,
      plural(questions.length, 'question'),
      plan.timeLimitSec === null ? undefined : formatDuration(plan.timeLimitSec),
      setNameOf(questions),
    ],
    style: html`${style}${gridStyle}`,
    pages: paginate(strips),
  });
}

export function worksheetPrintout(sheet: Worksheet): Printout {
  const blanks = html`<div class="blanks label">
    <p>Name</p>
    <p>Date</p>
    <p>Time</p>
    <p>Score <span>/ ${sheet.questions.length}</span></p>
  </div>`;
  return laidOut(sheet, sheet.title, [
    { content: blanks, height: BLANKS_HEIGHT },
    ...sectionStrips(sheet, questionGrid),
  ]);
}

export function answerKeyPrintout(sheet: Worksheet): Printout {
  return laidOut(sheet, `Answer key: ${sheet.title}`, sectionStrips(sheet, answerGrid));
}
