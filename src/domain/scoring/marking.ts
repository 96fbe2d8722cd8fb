import { SECOND } from '../calendar';
import { limits } from '../limits';
import type { Answer, SectionScore, Work } from '../model/attempt';
import type { DrillPlan, Operation, Question, QuestionSettings } from '../model/question';
import type { OperationScores } from '../model/rollup';
import type { Score } from '../model/score';
import { sumOf } from '../questions/numbers';
import { sectionSpans } from '../questions/sections';
import { accuracyOf, addScores } from './sums';

export type Verdict = 'correct' | 'wrong' | 'skipped' | 'unreached';

export interface Marks extends Score {
  /** From 0 to 1. Unanswered questions count as wrong. */
  accuracy: number;
  /** Questions answered, or seen and skipped. */
  reached: number;
  reachedAccuracy: number | null;
  durationMs: number;
  /** The pace: time for each question reached. */
  msPerQuestion: number | null;
  sections: SectionScore[];
  byOperation: OperationScores;
  /** Indexes of the questions reached and not answered correctly. */
  missed: number[];
  /** Answered faster than a person can type. */
  flagged: boolean;
}

/** Its score counts only the questions reached. */
export interface WeakArea extends Score {
  operation: Operation;
  digits: number;
  /** A short drill of just this kind of question. */
  settings: QuestionSettings;
}

type Sheet = Pick<Work, 'plan' | 'questions' | 'answers'>;

interface Marked {
  question: Question;
  answer: Answer;
  verdict: Verdict;
}

const FASTEST_GLANCE_MS = 150;
const FASTEST_KEY_MS = 50;
const FEWEST_TO_FLAG = 3;
const PRACTICE_COUNT = 10;

export function verdictOf(question: Question, { given, ms, cutOff }: Answer): Verdict {
  if (given !== null) return given === question.answer ? 'correct' : 'wrong';
  return ms > 0 && !cutOff ? 'skipped' : 'unreached';
}

const isReached = ({ verdict }: Marked) => verdict !== 'unreached';
const scoreOf = ({ verdict }: Marked): Score => ({
  correct: verdict === 'correct' ? 1 : 0,
  total: 1,
});

function markSections({ plan, questions, answers }: Sheet) {
  const all = questions.map((question, position): Marked => {
    const answer = answers[position] ?? { given: null, ms: 0 };
    return { question, answer, verdict: verdictOf(question, answer) };
  });
  const sections = sectionSpans(plan.sections).map(({ settings, start, end }) => ({
    settings,
    marked: all.slice(start, end),
  }));
  return { all, sections };
}

function scoreSection(marked: Marked[]): SectionScore {
  return {
    correct: marked.filter(({ verdict }) => verdict === 'correct').length,
    total: marked.length,
    reached: marked.filter(isReached).length,
    ms: sumOf(marked.map(({ answer }) => answer.ms)),
  };
}

/** A stray double tap is no reason to doubt a child, so most answers must be too quick. */
function isTooFast(answers: Answer[], durationMs: number): boolean {
  const typed = answers.filter(({ given }) => given !== null);
  if (typed.length < FEWEST_TO_FLAG) return false;
  const fastest = ({ given }: Answer) => FASTEST_GLANCE_MS + String(given).length * FASTEST_KEY_MS;
  const rushed = typed.filter((answer) => answer.ms < fastest(answer));
  return rushed.length * 2 > typed.length || durationMs < sumOf(typed.map(fastest));
}

/** Also bounds an untimed drill, so that one left open overnight spoils no average. */
export function withinTimeLimit(ms: number, plan: DrillPlan): number {
  return Math.max(0, Math.min(ms, (plan.timeLimitSec ?? limits.timeLimitSec.max) * SECOND));
}

export function markWork(work: Sheet & Pick<Work, 'startedAt' | 'finishedAt'>): Marks {
  const { all, sections } = markSections(work);
  const { correct, total, reached } = scoreSection(all);
  const durationMs = withinTimeLimit(work.finishedAt - work.startedAt, work.plan);
  const byOperation: OperationScores = {};
  for (const marked of all) {
    const { operator } = marked.question;
    byOperation[operator] = addScores(byOperation[operator], scoreOf(marked));
  }
  return {
    correct,
    total,
    accuracy: accuracyOf({ correct, total }) ?? 0,
    reached,
    reachedAccuracy: accuracyOf({ correct, total: reached }),
    durationMs,
    msPerQuestion: reached > 0 ? durationMs / reached : null,
    sections: sections.map(({ marked }) => scoreSection(marked)),
    byOperation,
    missed: all
      .filter((marked) => isReached(marked) && marked.verdict !== 'correct')
      .map(({ question }) => question.index),
    flagged: isTooFast(work.answers, durationMs),
  };
}

/** The operation and digit count that went worst; null when every question reached was right. */
export function weakestArea(work: Sheet): WeakArea | null {
  const areas = new Map<string, WeakArea>();
  for (const { settings, marked } of markSections(work).sections) {
    for (const one of marked.filter(isReached)) {
      const operation = one.question.operator;
      const key = `${operation} ${settings.digits}`;
      areas.set(key, {
        operation,
        digits: settings.digits,
        settings: { ...settings, operations: [operation], questionCount: PRACTICE_COUNT },
        ...addScores(areas.get(key), scoreOf(one)),
      });
    }
  }
  const [weakest] = [...areas.values()]
    .filter(({ correct, total }) => correct < total)
    .sort((a, b) => a.correct / a.total - b.correct / b.total || b.total - a.total);
  return weakest ?? null;
}
