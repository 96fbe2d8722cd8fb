import { formulaName, formulaWords } from '../abacus/formulas';
import { addDays, weekOf } from '../calendar';
import type { DayRange } from '../figures/range';
import { operationsTried } from '../figures/roster';
import type { FormulaId } from '../model/question';
import type { Activity } from '../model/rollup';
import type { DayKey } from '../model/time';

export const REPORT_WEEKS = 8;
const MOST_TOPICS = 3;
const SECURE = 0.8;
const FEWEST_SUMS = 10;

/** This week so far, and the whole weeks before it. */
export const reportRange = (today: DayKey): DayRange => ({
  from: addDays(weekOf(today), 7 * (1 - REPORT_WEEKS)),
  to: today,
});

/** Weak formulas first, then weak operations. With neither, the advice is to keep going. */
export function whatToPractise(activity: Activity, weakFormulas: FormulaId[]) {
  const topics = [
    ...weakFormulas.map((id) => ({ topic: formulaName(id), advice: formulaWords(id) })),
    ...operationsTried(activity)
      .filter(({ accuracy, total }) => accuracy < SECURE && total >= FEWEST_SUMS)
      .sort((a, b) => a.accuracy - b.accuracy)
      .map(({ name, correct, total }) => ({
        topic: name,
        advice: `${correct} of ${total} right so far. Try it untimed in Practice.`,
      })),
  ];
  if (topics.length > 0) return topics.slice(0, MOST_TOPICS);
  return activity.attempts > 0
    ? [
        {
          topic: 'A little every day',
          advice: 'No weak spot shows. Ten minutes a day builds speed.',
        },
      ]
    : [{ topic: 'A first drill', advice: 'Sign in together, and open Practice.' }];
}
