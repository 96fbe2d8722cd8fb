import type { FormulaId } from '../model/question';
import { placeValue, wholeNumbers } from '../questions/numbers';
import { mixesSigns } from '../questions/plain';
import type { Random } from '../questions/random';
import { lessonSpace, possibleSteps, stepIndex, type LessonShape } from './lessonSpace';

/** How much likelier a focus step is than another, before the sum has one and after. */
const FOCUS_PULL = { wanted: 8, met: 2 };

/** Sums drawn freely before the focus is planted, or a mixed sum with one sign is let through. */
const FREE_TRIES = 4;

const PLUS_DIGITS = wholeNumbers(0, 9);
const MINUS_DIGITS = wholeNumbers(-9, 0);

/**
 * Left to chance, big friend +9 comes up eight times as often as combination +9, which only one rod
 * position calls for. These odds even the formulas out, and make zeros rarer.
 */
const stepOdds = possibleSteps.map(({ amount, formula }) => {
  if (!formula) return amount === 0 ? 0.5 : 1;
  return 4 / possibleSteps.filter((step) => step.formula === formula).length;
});

/** The first two rows' digits on two neighbouring rods, fixed so that they make a focus step. */
interface Plant {
  rod: number;
  sign: number;
  rows: [onRod: number, onNextRod: number][];
}

function plantFor(formula: FormulaId, digits: number, random: Random): Plant {
  const { shown, amount } = random.pick(possibleSteps.filter((step) => step.formula === formula));
  const takesCarryOrBorrow = random.pick([1, 2, 3, 6, 7, 8]);
  return {
    rod: random.int(0, digits - 3),
    sign: Math.sign(amount),
    rows: [
      [shown, takesCarryOrBorrow],
      [amount, 0],
    ],
  };
}

/**
 * Draws the columns of a lesson that `lessonSupply` has passed. Each is built digit by digit, from
 * those that leave a way to finish it, so nothing is ever undone.
 */
export function lessonDrawer(shape: LessonShape, random: Random): () => number[] {
  const { operation, digits, rows } = shape;
  const { focus, leadsFor, judge, endings, keepsFocusInReach } = lessonSpace(shape);
  const topRod = digits - 1;
  const headUnit = placeValue(topRod);

  // A rod that fills up early leaves only zeros for the rows below, so roomy positions are favoured.
  const roomAt = PLUS_DIGITS.map(
    (shown) => 0.5 + leadsFor(0).filter((amount) => judge(10 + shown, amount) !== 'barred').length,
  );

  function oddsOf(
    choices: number[],
    total: number,
    rowsAfter: number,
    rod: number,
    needsFocus: boolean,
  ) {
    const unit = placeValue(rod);
    const value = Math.floor(total / unit);
    return choices.map((amount) => {
      const verdict = judge(value, amount);
      if (verdict === 'barred') return 0;
      if (digits === 2 && needsFocus && !keepsFocusInReach(total, rowsAfter, rod, amount)) return 0;

      const head = Math.floor((total + amount * unit) / headUnit);
      let odds = endings(head, rowsAfter, digits === 1 && needsFocus && verdict !== 'focus');
      odds *= stepOdds[stepIndex(value % 10, amount)] ?? 1;
      if (rod < topRod && rowsAfter > 0) odds *= roomAt[(value + amount) % 10] ?? 1;
      if (digits > 1 && verdict === 'focus')
        odds *= needsFocus ? FOCUS_PULL.wanted : FOCUS_PULL.met;
      return odds;
    });
  }

  function choicesAt(row: number, rod: number, rowSoFar: number, plant?: Plant): number[] {
    if (rod === topRod) {
      const leads = leadsFor(rows - 1 - row);
      // After a leading 9 a mixed sum may be able only to subtract, whatever the plant needs.
      if (plant && row === 0 && operation === 'mixed') return leads.filter((lead) => lead < 9);
      return plant && row === 1 ? leads.filter((lead) => Math.sign(lead) === plant.sign) : leads;
    }
    const planted = plant?.rows[row]?.[rod - plant.rod];
    if (planted !== undefined) return [planted];
    return rowSoFar > 0 ? PLUS_DIGITS : MINUS_DIGITS;
  }

  function build(plant?: Plant) {
    const operands: number[] = [];
    let total = 0;
    let needsFocus = focus.length > 0;
    for (let row = 0; row < rows; row++) {
      const start = total;
      for (let rod = topRod; rod >= 0; rod--) {
        const unit = placeValue(rod);
        const choices = choicesAt(row, rod, total - start, plant);
        const odds = oddsOf(choices, total, rows - 1 - row, rod, needsFocus);
        const amount = choices[random.weighted(odds)] ?? 0;
        if (judge(Math.floor(total / unit), amount) === 'focus') needsFocus = false;
        total += amount * unit;
      }
      operands.push(total - start);
    }
    return { operands, needsFocus };
  }

  return () => {
    let usable: number[] | undefined;
    for (let tries = 0; tries < FREE_TRIES; tries++) {
      const { operands, needsFocus } = build();
      if (needsFocus) continue;
      if (operation !== 'mixed' || mixesSigns(operands)) return operands;
      usable = operands;
    }
    // Only from three digits up can a free try miss the focus.
    return usable ?? build(plantFor(random.pick(focus), digits, random)).operands;
  };
}
