import fc from 'fast-check';

import { operations } from '../model/question';
import { questionsFit } from './fits';
import { generatePaper, generateQuestions } from './generate';
import { wholeNumbers } from './numbers';
import { papers } from './papers';
import { defaultSettings } from './presets';
import { planProblem } from './problems';
import { sectionOf } from './sections';

const settingsWith = (changes) => ({ ...defaultSettings, ...changes });
const lengthOf = (number) => String(Math.abs(number)).length;

function obeysRules({ digits, secondDigits, rows }, { operator, operands, answer }) {
  const [first, second] = operands;
  if (operator === 'multiply' || operator === 'divide') {
    const exact =
      operator === 'multiply'
        ? BigInt(first) * BigInt(second) === BigInt(answer)
        : BigInt(answer) * BigInt(second) === BigInt(first);
    return (
      exact &&
      String(operands.map(lengthOf)) === `${digits},${secondDigits}` &&
      Math.min(first, second, answer) > 1
    );
  }
  let total = 0;
  const sign = { add: 1, subtract: -1 }[operator];
  return (
    operands.length === rows &&
    operands.every(
      (operand) => operand !== 0 && lengthOf(operand) === digits && (total += operand) >= 0,
    ) &&
    operands.slice(1).every((operand) => !sign || Math.sign(operand) === sign) &&
    total === answer
  );
}

function expectSoundSet(settings, seed) {
  const questions = generateQuestions(settings, seed);
  const written = questions.map(({ operator, operands }) => `${operator} ${operands}`);
  expect(questions.map(({ index }) => index)).toEqual(wholeNumbers(0, settings.questionCount - 1));
  expect(questions.filter((question) => !obeysRules(settings, question))).toEqual([]);
  expect(written.filter((question, index) => question === written[index - 1])).toEqual([]);
  expect(questionsFit([settings], questions)).toBe(true);
  return questions;
}

test.each(operations)(
  'every size of %s obeys the rules, or is refused for want of sums',
  (operation) => {
    for (const digits of wholeNumbers(1, 6)) {
      for (const rows of wholeNumbers(2, 15)) {
        const settings = settingsWith({
          operations: [operation],
          digits,
          rows,
          secondDigits: 1 + (rows % digits),
        });
        const mostRows = digits === 1 ? 9 : 10;
        if (operation === 'subtract' && rows > mostRows) {
          expect(() => generateQuestions(settings, 1)).toThrow(`Use ${mostRows} rows.`);
        } else expectSoundSet(settings, rows);
      }
    }
  },
);

test('several operations share the set evenly, and the seed fixes it', () => {
  const anySettings = fc.integer({ min: 1, max: 6 }).chain((digits) =>
    fc.record({
      operations: fc.shuffledSubarray([...operations], { minLength: 2 }),
      digits: fc.constant(digits),
      secondDigits: fc.integer({ min: 1, max: digits }),
      rows: fc.integer({ min: 2, max: 10 }),
      questionCount: fc.integer({ min: 5, max: 100 }),
      shortQuotient: fc.boolean(),
    }),
  );
  fc.assert(
    fc.property(anySettings, fc.integer(), (settings, seed) => {
      const questions = expectSoundSet(settings, seed);
      const shares = settings.operations.map(
        (one) => questions.filter(({ operator }) => operator === one).length,
      );
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
      expect(generateQuestions(settings, seed)).toEqual(questions);
    }),
  );
});

test('the one subtraction of 10 one-digit rows never follows itself, even across sections', () => {
  const section = settingsWith({ operations: ['add', 'subtract'], rows: 10, questionCount: 5 });
  const sections = Array(10).fill(section);
  expect(questionsFit(sections, generatePaper(sections, 1))).toBe(true);
});

test('a seed gives these very numbers, on any platform', () => {
  const questions = generateQuestions(
    settingsWith({ operations: [...operations], digits: 2, questionCount: 5 }),
    2027,
  );
  expect(questions.map(({ operands }) => operands.join()).join(' ')).toBe(
    '87,7 34,2 41,59,-63 63,-11,-43 54,77,28',
  );
});

test('neighbouring seeds start differently', () => {
  const firsts = wholeNumbers(1, 60).map(
    (seed) => generateQuestions(defaultSettings, seed)[0].operands[0],
  );
  expect(new Set(firsts).size).toBe(9);
});

describe('spread', () => {
  const many = (changes) =>
    wholeNumbers(1, 5).flatMap((seed) =>
      generateQuestions(settingsWith({ digits: 2, questionCount: 100, ...changes }), seed),
    );

  test('the last row of a subtraction is as large as the second', () => {
    const questions = many({ operations: ['subtract'], rows: 5 });
    const meanOfRow = (row) =>
      questions.reduce((sum, { operands }) => sum + operands[row], 0) / 500;
    expect(Math.abs(meanOfRow(1) - meanOfRow(4))).toBeLessThan(2);
  });

  test('every mixed column both adds and subtracts', () => {
    const signs = many({ operations: ['mixed'] }).map(({ operands }) => operands[1] * operands[2]);
    expect(Math.max(...signs)).toBeLessThan(0);
  });

  test('2 ÷ 2 digits gives every quotient, and 2 under a third of the time', () => {
    const answers = many({ operations: ['divide'], secondDigits: 2 }).map(({ answer }) => answer);
    expect(new Set(answers).size).toBe(8);
    expect(answers.filter((answer) => answer === 2).length).toBeLessThan(500 / 3);
  });
});

describe('papers', () => {
  const planOf = (id) => papers.find((paper) => paper.id === id).plan;

  test('the competition paper runs through four sections', () => {
    const plan = planOf('competition');
    const questions = generatePaper(plan.sections, 1);
    const edges = [24, 25, 49, 50, 99, 100, 199];
    expect(planProblem(plan)).toBeNull();
    expect(questions.map(({ index }) => index)).toEqual(wholeNumbers(0, 199));
    expect(edges.map((index) => questions[index].operands.length)).toEqual([3, 4, 4, 5, 5, 6, 6]);
    expect([...edges, 200].map((index) => sectionOf(plan.sections, index))).toEqual([
      0, 1, 1, 2, 2, 3, 3, -1,
    ]);
  });

  test.each([
    ['kyu-4', 3],
    ['kyu-3', 4],
    ['kyu-2', 4],
    ['kyu-1', 5],
  ])('%s has %i digits in its factors, and in divisor and quotient', (id, together) => {
    const plan = planOf(id);
    const pairs = generatePaper(plan.sections, 1).slice(20);
    const lengths = pairs.map(
      ({ operator, operands: [first, second], answer }) =>
        lengthOf(second) + lengthOf(operator === 'divide' ? answer : first),
    );
    expect(planProblem(plan)).toBeNull();
    expect(lengths).toEqual(Array(60).fill(together));
  });
});
