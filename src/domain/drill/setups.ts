import { limits } from '../limits';
import type { Work } from '../model/attempt';
import type { DrillPlan, QuestionSettings } from '../model/question';
import { generatePaper } from '../questions/generate';
import { sectionSpans } from '../questions/sections';
import { markWork } from '../scoring/marking';
import type { DrillSetup } from './run';

const SPRINT_SEC = 60;

/** Free practice as it is chosen, before its questions are drawn. */
export type Practice = Omit<DrillSetup, 'questions'>;

export const practiceOf = (plan: DrillPlan): Practice => ({
  origin: { mode: 'free', sprint: false },
  title: 'Free practice',
  plan,
});

/** As many as can be done in a minute. */
export const sprintOf = (settings: QuestionSettings): Practice => ({
  origin: { mode: 'free', sprint: true },
  title: 'Sprint',
  plan: {
    ...untimedPlan({ ...settings, questionCount: limits.questionCount.max }),
    timeLimitSec: SPRINT_SEC,
  },
});

export const untimedPlan = (settings: QuestionSettings): DrillPlan => ({
  sections: [settings],
  presentation: { style: 'written' },
  timeLimitSec: null,
});

export const withQuestions = ({ origin, title, plan }: Practice, seed: number): DrillSetup => ({
  origin,
  title,
  plan,
  questions: generatePaper(plan.sections, seed),
});

/** The questions that were wrong or skipped, asked in the same way but with no clock. */
export function rerunOf(work: Work): DrillSetup {
  const { missed } = markWork(work);
  const sections = sectionSpans(work.plan.sections)
    .map(({ settings, start, end }) => ({
      ...settings,
      questionCount: missed.filter((index) => index >= start && index < end).length,
    }))
    .filter(({ questionCount }) => questionCount > 0);
  return {
    origin: { mode: 'rerun' },
    title: 'My mistakes',
    plan: { sections, presentation: work.plan.presentation, timeLimitSec: null },
    questions: work.questions
      .filter(({ index }) => missed.includes(index))
      .map((question, index) => ({ ...question, index })),
  };
}
