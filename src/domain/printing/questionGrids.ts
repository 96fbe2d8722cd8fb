import { chunksOf } from '../chunks';
import { formatSigned, formatSum } from '../format';
import type { Question } from '../model/question';
import { operationSigns } from '../questions/describe';
import { digitCount, isColumn, wholeNumbers } from '../questions/numbers';
import { css, html, type Html } from './html';

/** A strip of the page that is never split, and the millimetres that it takes. */
export interface Strip {
  content: Html;
  height: number;
}

const NUMBER_HEIGHT = 5.5;
const ANSWER_HEIGHT = 10;
const KEY_HEIGHT = 7.5;
const GAP = 4;

export const gridStyle = css`
  .grid :is(th, td) {
    border: 1px solid var(--line);
    line-height: 1;
    white-space: nowrap;
  }
  .grid th {
    background: var(--wash);
    color: var(--navy);
    font-size: 9pt;
  }
  .grid .side {
    width: 9mm;
    color: var(--soft);
    font-size: 7.5pt;
    font-weight: 400;
  }
  .columns {
    border: 2px solid var(--navy);
  }
  .columns tbody :is(th, td) {
    border-block-color: #e5e7eb;
  }
  .columns td {
    font-size: 12.5pt;
    text-align: center;
  }
  .columns td span {
    display: inline-block;
    min-width: var(--figures);
    text-align: right;
  }
  .columns tfoot {
    border-top: 2px solid var(--navy);
  }
  .lines {
    margin-bottom: -1px;
  }
  .lines th {
    width: 9mm;
  }
  .lines .sum {
    width: var(--figures);
    padding-right: 2mm;
    border-right: 0;
    font-size: 12.5pt;
    text-align: right;
  }
  .lines .sum + td {
    border-left: 0;
  }
  .key td {
    font-weight: 700;
    text-align: center;
  }
`;

const widest = (values: number[]) => Math.max(...values.map(digitCount));

/** Rows of `across` places. The last is filled up with blanks, so that every box is one size. */
const rowsOf = (questions: Question[], across: number) =>
  chunksOf(questions, across).map((row) => wholeNumbers(0, across - 1).map((at) => row[at]));

const numbers = (row: (Question | undefined)[]) =>
  row.map((question) => html`<th>${question && question.index + 1}</th>`);

function operandText({ operator, operands }: Question, line: number): string | null {
  const operand = operands[line];
  if (operand === undefined) return null;
  return isColumn(operator) || line === 0
    ? formatSigned(operand)
    : `${operationSigns[operator]}${operand}`;
}

/** Sums side by side, read downwards, with an answer box under each. */
function columnGrid(questions: Question[]): Strip[] {
  const digits = widest(questions.flatMap(({ operands }) => operands));
  const lines = Math.max(...questions.map(({ operands }) => operands.length));
  const lineHeight = lines > 8 ? 5.2 : 5.7;
  // A child's handwriting fits five figures into a tenth of the page.
  const across = digits > 4 || widest(questions.map(({ answer }) => answer)) > 5 ? 5 : 10;

  return rowsOf(questions, across).map((row) => ({
    height: NUMBER_HEIGHT + lines * lineHeight + ANSWER_HEIGHT + GAP,
    content: html`<table class="grid columns" style="--figures: ${digits + 1.4}ch">
      <thead>
        <tr style="height: ${NUMBER_HEIGHT}mm">
          <th class="side">No.</th>
          ${numbers(row)}
        </tr>
      </thead>
      <tbody>
        ${wholeNumbers(0, lines - 1).map(
          (line) =>
            html`<tr style="height: ${lineHeight}mm">
              <th class="side">${line + 1}</th>
              ${row.map((sum) => html`<td><span>${sum && operandText(sum, line)}</span></td>`)}
            </tr>`,
        )}
      </tbody>
      <tfoot>
        <tr style="height: ${ANSWER_HEIGHT}mm">
          <th class="side">Ans.</th>
          ${row.map(() => html`<td></td>`)}
        </tr>
      </tfoot>
    </table>`,
  }));
}

/** Products and divisions, each on a line with room for its answer. */
function lineGrid(questions: Question[]): Strip[] {
  const length = Math.max(...questions.map((question) => formatSum(question).length));
  const across = length > 12 ? 1 : length > 7 ? 2 : 3;
  return rowsOf(questions, across).map((row, index, rows) => ({
    height: ANSWER_HEIGHT + (index === rows.length - 1 ? GAP : 0),
    content: html`<table class="grid lines" style="--figures: ${length + 3}ch">
      <tr style="height: ${ANSWER_HEIGHT}mm">
        ${row.map(
          (sum) =>
            html`${numbers([sum])}
              <td class="sum">${sum && `${formatSum(sum)} =`}</td>
              <td></td>`,
        )}
      </tr>
    </table>`,
  }));
}

export const questionGrid = (questions: Question[]): Strip[] =>
  questions.some(({ operator }) => isColumn(operator))
    ? columnGrid(questions)
    : lineGrid(questions);

export function answerGrid(questions: Question[]): Strip[] {
  const across = widest(questions.map(({ answer }) => answer)) > 6 ? 5 : 10;
  return rowsOf(questions, across).map((row) => ({
    height: NUMBER_HEIGHT + KEY_HEIGHT + GAP / 2,
    content: html`<table class="grid key">
      <tr style="height: ${NUMBER_HEIGHT}mm">
        ${numbers(row)}
      </tr>
      <tr style="height: ${KEY_HEIGHT}mm">
        ${row.map((question) => html`<td>${question?.answer}</td>`)}
      </tr>
    </table>`,
  }));
}
