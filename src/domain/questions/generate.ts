import { lessonDrawer } from '../abacus/lessonSums';
import {
  operations,
  type Operation,
  type Question,
  type QuestionSettings,
} from '../model/question';
import { answerTo } from './fits';
import { isColumn } from './numbers';
import { drawPlain } from './plain';
import { settingsProblem } from './problems';
import { seededRandom, type Random } from './random';
import { supplyOf } from './supply';

/** The same settings and seed give the same questions anywhere. Impossible settings throw. */
export function generateQuestions(settings: QuestionSettings, seed: number): Question[] {
  return generatePaper([settings], seed);
}

/** The questions of every section in turn, with indexes that run on. */
export function generatePaper(sections: readonly QuestionSettings[], seed: number): Question[] {
  for (const settings of sections) {
    const problem = settingsProblem(settings);
    if (problem) throw new RangeError(problem.message);
  }

  const random = seededRandom(seed);
  const questions: Question[] = [];
  for (const settings of sections) {
    for (const { operator, draw } of turnsOf(settings, random, questions.at(-1)?.operator)) {
      const previous = questions.at(-1);
      let operands = draw();
      while (previous?.operator === operator && String(previous.operands) === String(operands)) {
        operands = draw();
      }
      const answer = answerTo(operator, operands);
      questions.push({ index: questions.length, operands, operator, answer });
    }
  }
  return questions;
}

/** One turn for each question, shared evenly among the operations. */
function turnsOf(settings: QuestionSettings, random: Random, lastOperator?: Operation) {
  const round = random
    .shuffled(operations.filter((operator) => settings.operations.includes(operator)))
    .sort((a, b) => Number(a === lastOperator) - Number(b === lastOperator))
    .map((operator) => ({ operator, draw: drawerFor(operator, settings, random) }));
  const turns = Array.from({ length: settings.questionCount }, () => round)
    .flat()
    .slice(0, settings.questionCount);
  // An operation with only one question must never follow itself, so then the rounds stay whole.
  const keepRounds =
    round.length === 1 || round.some(({ operator }) => supplyOf(operator, settings) === 'one');
  return keepRounds ? turns : random.shuffled(turns);
}

function drawerFor(operation: Operation, settings: QuestionSettings, random: Random) {
  const { lesson, digits, rows } = settings;
  return lesson && isColumn(operation)
    ? lessonDrawer({ operation, lesson, digits, rows }, random)
    : () => drawPlain[operation](settings, random);
}
