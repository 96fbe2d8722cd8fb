import fc from 'fast-check';

import { workOnBeads } from '../../../test/support/pupils/beads';
import { formulaIds } from '../model/question';
import { generateQuestions } from '../questions/generate';
import { defaultSettings } from '../questions/presets';
import { amountOf, formulaName, formulaRule, movesOf } from './formulas';
import { formulasOf, rodsNeeded, rodsShowing, stepsOf, stepWords } from './soroban';

test.each([
  [[2, 2], []],
  [[3, 4], ['small+4']],
  [[7, 4], ['big+4']],
  [[13, -7], ['combo-7']],
  [
    [49, 1],
    ['big+1', 'small+1'],
  ],
  [
    [100, -1],
    ['big-1', 'big-1'],
  ],
  [
    [28, 27],
    ['big+7', 'small+1'],
  ],
])('%j needs %j', (operands, formulas) => {
  expect(formulasOf(operands)).toEqual(formulas);
});

test('any column takes the formulas that real beads need, and ends on its answer', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 6 }),
      fc.integer({ min: 2, max: 15 }),
      fc.integer(),
      (digits, rows, seed) => {
        for (const { operands, answer } of generateQuestions(
          { ...defaultSettings, operations: ['mixed'], digits, rows },
          seed,
        )) {
          expect(formulasOf(operands)).toEqual(workOnBeads(operands).formulas);
          expect(workOnBeads(operands).total).toBe(answer);
          expect(stepsOf(operands).at(-1).after).toBe(answer);
        }
      },
    ),
  );
});

test('a carry is a step of its own, with its own rods and words', () => {
  const steps = stepsOf([49, 1]);
  expect(steps.map((step) => step.after)).toEqual([40, 49, 40, 50]);
  expect(steps.slice(1).map(stepWords)).toEqual([
    'On the ones rod, add 9.',
    'On the ones rod, add 1. To add 1, take away 9, then add 10.',
    'Carry 1 to the tens rod. To add 1, add 5, then take away 4.',
  ]);
  expect(rodsShowing(49, rodsNeeded(steps))).toEqual([
    { rod: 1, digit: 4, fiveBead: false, oneBeads: 4 },
    { rod: 0, digit: 9, fiveBead: true, oneBeads: 4 },
  ]);
});

test('a total below zero is refused', () => {
  expect(() => stepsOf([3, -4, 5])).toThrow('below zero');
});

test('every formula adds what it says', () => {
  for (const formula of formulaIds) {
    const { friend, five, ten } = movesOf(formula);
    expect(friend + five + ten).toBe(amountOf(formula));
  }
});

test.each([
  ['small+4', 'Small friend +4', '+4 = +5 − 1'],
  ['small-3', 'Small friend −3', '−3 = +2 − 5'],
  ['big+9', 'Big friend +9', '+9 = −1 + 10'],
  ['big-2', 'Big friend −2', '−2 = −10 + 8'],
  ['combo+6', 'Combination +6', '+6 = +1 − 5 + 10'],
  ['combo-7', 'Combination −7', '−7 = −10 + 5 − 2'],
])('%s is worded as it is recited', (formula, name, rule) => {
  expect([formulaName(formula), formulaRule(formula)]).toEqual([name, rule]);
});
