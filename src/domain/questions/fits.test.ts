import { questionsFit } from './fits';
import { generateQuestions } from './generate';
import { defaultSettings } from './presets';

test.each(
  [
    ['too few rows', 'add', [1, 2]],
    ['too many digits', 'add', [1, 2, 30]],
    ['a zero', 'add', [1, 0, 3]],
    ['a minus in an addition', 'add', [5, -2, 3]],
    ['a plus in a subtraction', 'subtract', [5, -2, 3]],
    ['a total below zero on the way', 'mixed', [2, -3, 9]],
    ['× 1', 'multiply', [7, 1]],
    ['three factors', 'multiply', [7, 2, 2]],
    ['n ÷ n', 'divide', [7, 7]],
    ['a remainder', 'divide', [7, 2]],
    ['a long quotient in an exam', 'divide', [84, 2], { digits: 2, shortQuotient: true }],
    ['another operation', 'add', [1, 2, 3], { operations: ['mixed'] }],
    ['an untaught formula', 'add', [3, 4, 1], { lesson: { taught: [], focus: [] } }],
    ['no focus', 'add', [1, 1, 1], { lesson: { taught: ['small+4'], focus: ['small+4'] } }],
  ].map(([fault, operator, operands, changes]) => ({ fault, operator, operands, changes })),
)('$fault does not fit', ({ operator, operands, changes }) => {
  const settings = { ...defaultSettings, operations: [operator], ...changes };
  expect(questionsFit([settings], [{ operator, operands }])).toBe(false);
});

test('a set may stop short, but not run over, repeat itself or leave out the hard operation', () => {
  const questions = generateQuestions(defaultSettings, 1);
  expect(questionsFit([defaultSettings], questions.slice(0, 3))).toBe(true);
  expect(questionsFit([defaultSettings], [...questions, questions[0]])).toBe(false);
  expect(questionsFit([defaultSettings], [questions[0], questions[0]])).toBe(false);
  expect(questionsFit([{ ...defaultSettings, operations: ['add', 'divide'] }], questions)).toBe(
    false,
  );
});
