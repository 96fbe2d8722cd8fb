import type { DrillOrigin, Work } from '../../src/domain/model/attempt';
import type { QuestionSettings } from '../../src/domain/model/question';
import { generatePaper } from '../../src/domain/questions/generate';

export const tenSums: QuestionSettings = {
  operations: ['add'],
  digits: 2,
  secondDigits: 1,
  rows: 3,
  questionCount: 10,
};

/**
 * A finished drill with a letter for each answer: right, wrong, skipped, or on screen when time was
 * up. Questions past the last letter were never shown.
 */
export function workWith(
  letters: string,
  {
    sections = [tenSums],
    origin = { mode: 'free', sprint: false } as DrillOrigin,
    finishedAt = Date.parse('2027-01-04T12:00Z'),
  } = {},
): Work {
  const questions = generatePaper(sections, 1);
  const answers = questions.map(({ answer }, index) => {
    const letter = letters[index];
    if (letter === 'r' || letter === 'w')
      return { given: answer + Number(letter === 'w'), ms: 3000 };
    return { given: null, ms: letter ? 3000 : 0, cutOff: letter === 't' };
  });
  return {
    id: `attempt-${finishedAt}`,
    origin,
    title: 'Drill',
    plan: { sections, presentation: { style: 'written' }, timeLimitSec: 60 },
    questions,
    answers,
    startedAt: finishedAt - 60_000,
    finishedAt,
  };
}
