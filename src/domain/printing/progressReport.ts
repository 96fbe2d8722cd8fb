import { figuresOf, linesIn, trendOf } from '../figures/attempts';
import type { StudentRecord } from '../figures/completion';
import type { DayRange } from '../figures/range';
import { describeRange } from '../figures/rangeChoice';
import { operationsTried } from '../figures/roster';
import { formatDay, formatPace, formatPercent, plural } from '../format';
import type { FormulaId } from '../model/question';
import { badgeCodes, type Badges } from '../model/score';
import { badgeDetails } from '../scoring/badges';
import { streakLength } from '../scoring/streak';
import { css, html, type Html } from './html';
import { printoutOf, type Printout } from './printout';
import { whatToPractise } from './reportContents';
import { chartStyle, trendChart } from './trendChart';

/** One child's figures. There is no place here for a rank, a class average or another name. */
interface ProgressReport {
  record: StudentRecord;
  /** It ends today. */
  range: DayRange;
  weakFormulas: FormulaId[];
  batchName: string;
  teacherName: string;
}

const style = css`
  h2 {
    margin: 7mm 0 2.5mm;
    color: var(--navy);
    font-size: 11pt;
  }
  small {
    color: var(--soft);
    font-size: 8pt;
    font-weight: 400;
  }
  .across {
    display: grid;
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    gap: 3mm;
  }
  .across.wide {
    gap: 8mm;
  }
  .figure {
    padding: 3mm 4mm;
    border-radius: 3mm;
    background: var(--wash);
  }
  .figure b {
    display: block;
    color: var(--navy);
    font-size: 19pt;
    white-space: nowrap;
  }
  .bar {
    display: grid;
    grid-template-columns: 29mm 1fr 12mm;
    align-items: center;
    height: 7mm;
  }
  .bar b {
    text-align: right;
  }
  .bar div {
    height: 2.5mm;
    border-radius: 2mm;
    background: #e5e7eb;
  }
  .bar div div {
    background: var(--navy);
  }
  .topic {
    margin-bottom: 2mm;
    padding-left: 3mm;
    border-left: 1mm solid var(--amber);
  }
  .topic small,
  .badge b {
    display: block;
  }
  .badge {
    padding: 2.5mm 2mm;
    border: 1px dashed var(--line);
    border-radius: 3mm;
    color: var(--soft);
    text-align: center;
  }
  .badge svg {
    width: 8mm;
    height: 8mm;
    fill: none;
    stroke: var(--line);
    stroke-linejoin: round;
  }
  .badge.earned {
    border: 1px solid var(--amber);
    background: #fffbeb;
    color: inherit;
  }
  .badge.earned svg {
    fill: var(--amber);
    stroke: #92400e;
  }
  .ruled {
    height: 8mm;
    border-bottom: 1px solid var(--line);
  }
  .signed {
    margin-top: 2mm;
    text-align: right;
  }
`;

const figure = (label: string, value: string, hint: string) =>
  html`<p class="figure">
    <span class="label">${label}</span><b>${value}</b><small>${hint}</small>
  </p>`;

const part = (title: string, hint: string | null, content: Html | Html[]) =>
  html`<div>
    <h2>${title} <small>${hint}</small></h2>
    ${content}
  </div>`;

const bar = ({ name, accuracy }: { name: string; accuracy: number }) =>
  html`<div class="bar">
    <span>${name}</span>
    <div><div style="width: ${accuracy * 100}%"></div></div>
    <b>${formatPercent(accuracy)}</b>
  </div>`;

const badgeRow = (badges: Badges) =>
  html`<div class="across">
    ${badgeCodes.map((code) => {
      const earned = badges[code] !== undefined;
      return html`<p class="badge ${earned && 'earned'}">
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <path d="M12 2l3 6.6 7 .8-5.2 4.8 1.4 7L12 17.7l-6.2 3.5 1.4-7L2 9.4l7-.8z" />
        </svg>
        <b>${badgeDetails[code].name}</b>
        <small>${earned ? 'Earned' : badgeDetails[code].hint}</small>
      </p>`;
    })}
  </div>`;

export function progressReportPrintout(report: ProgressReport): Printout {
  const { range, record } = report;
  const { displayName, activity } = record.student;
  const { accuracy, msPerQuestion, attempts } = figuresOf(linesIn(record.lines, range));
  const weeks = trendOf(record.lines, range, 'week');
  const weekly = (field: 'accuracy' | 'msPerQuestion') =>
    weeks.map((week) => ({ label: formatDay(week.from), value: week[field] }));
  const operations = operationsTried(activity);
  const topics = whatToPractise(activity, report.weakFormulas).map(
    ({ topic, advice }) => html`<p class="topic"><b>${topic}</b><small>${advice}</small></p>`,
  );
  const bars = operations.length > 0 ? operations.map(bar) : html`<small>No drills yet.</small>`;

  const page = html`<div class="across">
      ${figure('Accuracy', formatPercent(accuracy), 'of sums right')}
      ${figure('Pace', formatPace(msPerQuestion), 'for each sum')}
      ${figure('Drills', String(attempts), 'in this period')}
      ${figure('Streak', plural(streakLength(activity.streak, range.to), 'day'), 'of practice in a row')}
    </div>
    <div class="across wide">
      ${part('Accuracy by week', 'higher is better', trendChart(weekly('accuracy'), formatPercent, 1))}
      ${part('Pace by week', 'lower is faster', trendChart(weekly('msPerQuestion'), formatPace))}
    </div>
    <div class="across wide">
      ${part('Kinds of sum', 'right since joining', bars)} ${part('What to practise', null, topics)}
    </div>
    ${part('Badges', null, badgeRow(activity.badges))}
    <h2>Teacher’s note</h2>
    <p class="ruled"></p>
    <p class="ruled"></p>
    <p class="ruled"></p>
    <p class="signed"><bdi>${report.teacherName}</bdi></p>`;

  return printoutOf({
    title: `Progress report - ${displayName}`,
    heading: displayName,
    captions: ['Progress report', report.batchName, describeRange(range)],
    style: html`${style}${chartStyle}`,
    pages: [page],
  });
}
