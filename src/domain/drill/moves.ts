import { limits } from '../limits';
import type { Run } from './run';

/** No answer is longer than the product of the two longest operands. */
const LONGEST_ANSWER = 2 * limits.digits.max;

export const inLeadIn = (run: Run) => run.elapsedMs < 0;
export const typedAnswer = (run: Run) => run.answers[run.current]?.given ?? null;
export const onLastQuestion = (run: Run) => run.current === run.questions.length - 1;

/** The indexes of the questions with no answer. */
export const blanksOf = (run: Run) =>
  run.answers.flatMap(({ given }, index) => (given === null ? [index] : []));

function withAnswer(run: Run, given: number | null): Run {
  if (inLeadIn(run)) return run;
  return {
    ...run,
    answers: run.answers.map((one, index) => (index === run.current ? { ...one, given } : one)),
  };
}

export function typeDigit(run: Run, digit: number): Run {
  const given = (typedAnswer(run) ?? 0) * 10 + digit;
  return given < 10 ** LONGEST_ANSWER ? withAnswer(run, given) : run;
}

export function eraseDigit(run: Run): Run {
  return withAnswer(run, Math.floor((typedAnswer(run) ?? 0) / 10) || null);
}

export function goTo(run: Run, index: number): Run {
  return run.questions[index] && !inLeadIn(run) ? { ...run, current: index } : run;
}

/** On to the next question that needs an answer. With nothing typed it stays, so a double tap skips none. */
export function confirmAnswer(run: Run): Run {
  if (typedAnswer(run) === null) return run;
  return goTo(run, blanksOf(run).find((index) => index > run.current) ?? run.current + 1);
}

export function withPlayed(run: Run, index: number, played: boolean): Run {
  const others = run.played.filter((one) => one !== index);
  return { ...run, played: played ? [...others, index] : others };
}
