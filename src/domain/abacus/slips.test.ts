import { explainSlip } from './explain';
import { answerWithSlip } from './slips';
import { workedSteps } from './working';

const column = (...operands) => ({ operator: 'mixed', operands });
const product = (...operands) => ({ operator: 'multiply', operands });
const division = (...operands) => ({ operator: 'divide', operands });

test.each([
  ['fiveBead', column(3, 4), 2, 1, '+4 = +5 − 1'],
  ['fiveBead', column(60, 70), 180, 1, '+7 = +2 − 5 + 10'],
  ['carry', column(8, 9), 7, 1, 'carry'],
  ['carry', column(21, -3), 28, 2, 'borrow'],
  ['complement', column(8, 7), 16, 1, 'wrong friend'],
  ['rowSkipped', column(21, 12, 55), 76, 2, '12 was skipped'],
  ['rowTwice', column(21, 12, 55), 100, 2, '12 was counted twice'],
  ['wrongSign', column(48, -12), 60, 2, '12 was added'],
  ['wrongRod', column(21, 12), 141, 2, '12 started on the wrong rod'],
  ['digitsSwapped', column(21, 53), 47, 3, 'swapped'],
  ['partDropped', product(47, 6), 240, 1, '42'],
  ['partMisplaced', product(47, 6), 66, 0, '240'],
  ['partMisplaced', product(47, 36), 423, 0, '1410'],
  ['tableFact', product(7, 8), 49, 0, '7 × 8 = 56'],
  ['tableFact', product(7, 7), 42, 0, '7 × 7 = 49'],
  ['tableFact', division(56, 7), 9, 0, '7 × 8 = 56'],
  ['zeroDropped', division(714, 7), 12, 0, 'zero'],
  ['partDropped', division(861, 7), 120, 2, '3'],
])('%s explains %j answered %i', (kind, sum, given, step, words) => {
  expect(explainSlip(sum, given)).toMatchObject({
    kind,
    step,
    words: expect.stringContaining(words),
  });
});

test.each([
  ['the answer is right', column(3, 4), 7],
  ['there is no answer', column(3, 4), null],
  ['no slip fits', column(3, 4), 99],
  ['the five-bead or the row of 5 may have been missed', column(3, 4, 5), 7],
  ['either of two carries may have been forgotten', column(9, 9, 9), 17],
])('nothing is claimed when %s', (_, sum, given) => {
  expect(explainSlip(sum, given)).toBeNull();
});

test('a column can be worked with a chosen slip', () => {
  expect(answerWithSlip(column(28, 27), 'carry')).toBe(45);
  expect(answerWithSlip(column(28, 27), 'fiveBead', 'small+1')).toBe(5);
  expect(answerWithSlip(column(28, 27), 'fiveBead', 'small+4')).toBeNull();
});

test('products and divisions are worked from the highest place down', () => {
  const written = (sum) => workedSteps(sum).map(({ line, note }) => `${line}; ${note}`);
  expect(written(product(407, 6))).toEqual([
    '400 × 6 = 2400; 2400 so far',
    '7 × 6 = 42; 2442 in all',
  ]);
  expect(written(division(714, 7))).toEqual(['7 × 100 = 700; 14 left', '7 × 2 = 14; Nothing left']);
});
