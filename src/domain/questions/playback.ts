import { formatNumber } from '../format';
import type { DrillPlan } from '../model/question';
import { sumOf } from './numbers';
import { defaultSettings } from './presets';
import { questionTotal } from './sections';

/** The "get ready" pause before each series. Timelines and scripts start when it ends. */
export const LEAD_IN_MS = 1500;

const ANSWERING_MS = 10_000;

interface FlashGrade {
  id: string;
  name: string;
  digits: number;
  rows: number;
  /** For the whole series. */
  seconds: number;
}

type Series = [digits: number, rows: number, seconds: number];

// prettier-ignore
const gradedSeries: Series[] = [
  [2, 2, 4], [2, 3, 6], [2, 4, 7], [2, 5, 8], [2, 6, 9],
  [2, 7, 10], [2, 8, 11], [2, 10, 12], [2, 12, 12], [2, 15, 13],
  [2, 15, 10], [3, 4, 4], [3, 6, 5], [3, 8, 6], [3, 10, 7], [3, 12, 8],
  ...[8, 6, 4.5, 3, 2.8, 2.6, 2.4, 2.2, 2, 1.9, 1.8, 1.7, 1.6, 1.5].map(
    (seconds): Series => [3, 15, seconds],
  ),
];

/** Easiest first: kyu 10 down to 1, then dan 1 up to 20. */
export const flashGrades: FlashGrade[] = gradedSeries.map(([digits, rows, seconds], position) => {
  const name = position < 10 ? `Kyu ${10 - position}` : `Dan ${position - 9}`;
  return { id: name.toLowerCase().replace(' ', '-'), name, digits, rows, seconds };
});

const paceOf = ({ seconds, rows }: FlashGrade) => (seconds * 1000) / rows;

/** Ten additions, of which seven pass. */
export function gradePlan(grade: FlashGrade): DrillPlan {
  const { digits, rows } = grade;
  const plan: DrillPlan = {
    sections: [{ ...defaultSettings, operations: ['add'], digits, rows, questionCount: 10 }],
    presentation: { style: 'flash', msPerNumber: paceOf(grade) },
    timeLimitSec: null,
    passPercent: 70,
  };
  return { ...plan, timeLimitSec: comfortableTimeSec(plan) };
}

/** The grade whose sums and speed a plan has, if any. */
export function gradeOf({ sections, presentation }: DrillPlan): FlashGrade | null {
  const [only] = sections;
  if (presentation.style !== 'flash' || !only || sections.length > 1) return null;
  if (only.lesson || only.operations.some((operation) => operation !== 'add')) return null;
  const matches = (grade: FlashGrade) =>
    grade.digits === only.digits &&
    grade.rows === only.rows &&
    Math.abs(paceOf(grade) - presentation.msPerNumber) < 1;
  return flashGrades.find(matches) ?? null;
}

/** Times are from the start of the series, so that a late frame never delays the next. */
interface FlashTimeline {
  numbers: { value: number; showAt: number; hideAt: number }[];
  durationMs: number;
}

export function flashTimeline(operands: readonly number[], msPerNumber: number): FlashTimeline {
  // At least two frames at 60 Hz, so that 7, 7 reads as two numbers even at the top grade.
  const blankMs = Math.min(300, Math.max(34, msPerNumber / 4));
  return {
    numbers: operands.map((value, row) => ({
      value,
      showAt: row * msPerNumber,
      hideAt: (row + 1) * msPerNumber - blankMs,
    })),
    durationMs: operands.length * msPerNumber,
  };
}

/** One utterance. It starts at `speakAt`, or when the one before has ended if that is later. */
interface DictationLine {
  text: string;
  speakAt: number;
}

/** As a caller reads a column: the sign is said only when it changes. */
export function dictationScript(operands: readonly number[], msPerNumber: number): DictationLine[] {
  return operands.map((operand, row) => {
    const signChanged = Math.sign(operand) !== Math.sign(operands[row - 1] ?? 1);
    // Without the comma, voices read 1984 as a year and longer numbers digit by digit.
    const number = formatNumber(Math.abs(operand));
    const sign = operand < 0 ? 'minus' : 'plus';
    return { text: signChanged ? `${sign} ${number}` : number, speakAt: row * msPerNumber };
  });
}

/** Each digit adds about three syllables, at four a second, and a sign may come first. */
export const fastestDictationMs = (digits: number) => 250 + 750 * digits;

/** How long the numbers take to show or say, lead-ins included. Nothing plays in a written drill. */
export function playingTimeMs({ sections, presentation }: DrillPlan): number {
  if (presentation.style === 'written') return 0;
  const seriesMs = (rows: number) => LEAD_IN_MS + rows * presentation.msPerNumber;
  return Math.round(sumOf(sections.map((one) => one.questionCount * seriesMs(one.rows))));
}

/** The playing time and time to type each answer, rounded up to half a minute. */
export function comfortableTimeSec(plan: DrillPlan): number {
  const ms = playingTimeMs(plan) + questionTotal(plan.sections) * ANSWERING_MS;
  return Math.ceil(ms / 30_000) * 30;
}
