import type { FormulaId } from '../model/question';
import { placeValue, wholeNumbers } from '../questions/numbers';
import { mixesSigns } from '../questions/plain';
import type { Random } from '../questions/random';
import { lessonSpace, possibleSteps, stateKey, stepIndex, type LessonShape } from './lessonSpace';
import { spillsOver } from './soroban';

/** How much likelier a focus step is than another, before the sum has one and after. */
const FOCUS_PULL = { wanted: 8, met: 2 };

/** Sums drawn freely before the focus is planted, or a mixed sum with one sign is let through. */
const FREE_TRIES = 4;

const PLUS_DIGITS = wholeNumbers(0, 9);
const MINUS_DIGITS = wholeNumbers(-9, 0);
const digitsOfSign = (sign: number) => (sign > 0 ? PLUS_DIGITS : MINUS_DIGITS);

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

  function stepOddsOn(value: number, amount: number, needsFocus: boolean): number {
    const verdict = judge(value, amount);
    if (verdict === 'barred') return 0;
    const odds = stepOdds[stepIndex(value % 10, amount)] ?? 1;
    // At one digit the count of endings already steers to the focus.
    if (verdict !== 'focus' || digits === 1) return odds;
    return odds * (needsFocus ? FOCUS_PULL.wanted : FOCUS_PULL.met);
  }

  // The same few situations come up thousands of times in a set, so their odds are kept.
  const knownLeadOdds = new Map<number, number[]>();
  const knownDigitOdds = new Map<number, number[]>();

  /** In proportion to the endings that each leaves, so that no row is starved by those above it. */
  function leadOdds(head: number, rowsAfter: number, needsFocus: boolean): number[] {
    const key = stateKey(head, rowsAfter, needsFocus);
    const odds =
      knownLeadOdds.get(key) ??
      leadsFor(rowsAfter).map((lead) => {
        const own = stepOddsOn(head, lead, needsFocus);
        const stillNeeds = digits === 1 && needsFocus && judge(head, lead) !== 'focus';
        return own && own * endings(head + lead, rowsAfter, stillNeeds);
      });
    knownLeadOdds.set(key, odds);
    return odds;
  }

  function digitOdds(
    total: number,
    unit: number,
    sign: number,
    rowsAfter: number,
    needsFocus: boolean,
  ): number[] {
    const value = Math.floor(total / unit);
    const shown = value % 10;
    const carry = judge((value - shown) / 10, sign);
    const canCarry =
      carry !== 'barred' &&
      endings(Math.floor((total + sign * 10 * unit) / headUnit), rowsAfter, false) > 0;
    const situation = [sign > 0, canCarry, carry === 'focus', rowsAfter > 0, needsFocus];
    const key = situation.reduce((bits, holds) => 2 * bits + (holds ? 1 : 0), shown);

    const odds =
      knownDigitOdds.get(key) ??
      digitsOfSign(sign).map((amount) => {
        if (spillsOver(shown, amount) && !canCarry) return 0;
        const room = rowsAfter > 0 ? (roomAt[(value + amount) % 10] ?? 1) : 1;
        return room * stepOddsOn(value, amount, needsFocus);
      });
    knownDigitOdds.set(key, odds);
    return odds;
  }

  function suitsPlant(plant: Plant, row: number, rod: number, amount: number): boolean {
    if (rod < topRod) return amount === (plant.rows[row]?.[rod - plant.rod] ?? amount);
    // After a leading 9 a mixed sum may be able only to subtract, whatever the plant needs.
    if (row === 0) return operation !== 'mixed' || amount < 9;
    return row > 1 || Math.sign(amount) === plant.sign;
  }

  function build(plant?: Plant) {
    const operands: number[] = [];
    let total = 0;
    let needsFocus = focus.length > 0;

    function drawDigit(row: number, rod: number, sign: number): number {
      const rowsAfter = rows - 1 - row;
      const choices = rod === topRod ? leadsFor(rowsAfter) : digitsOfSign(sign);
      let odds =
        rod === topRod
          ? leadOdds(Math.floor(total / headUnit), rowsAfter, needsFocus)
          : digitOdds(total, placeValue(rod), sign, rowsAfter, needsFocus);
      if (needsFocus && (plant || digits === 2)) {
        const open = choices.map((amount) =>
          plant
            ? suitsPlant(plant, row, rod, amount)
            : keepsFocusInReach(total, rowsAfter, rod, amount),
        );
        odds = odds.map((one, at) => (open[at] ? one : 0));
      }
      return choices[random.weighted(odds)] ?? 0;
    }

    for (let row = 0; row < rows; row++) {
      const start = total;
      for (let rod = topRod; rod >= 0; rod--) {
        const unit = placeValue(rod);
        const amount = drawDigit(row, rod, total < start ? -1 : 1);
        needsFocus &&= judge(Math.floor(total / unit), amount) !== 'focus';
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
