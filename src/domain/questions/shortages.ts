import { amountOf, formulaName } from '../abacus/formulas';
import { limits } from '../limits';
import type { Lesson, Operation, QuestionSettings } from '../model/question';
import { describeDigits, operationNames } from './describe';
import { wholeNumbers } from './numbers';
import { canFillSet, supplyOf } from './supply';

export interface SettingsProblem {
  field: keyof QuestionSettings;
  message: string;
  /** The nearest settings without this problem. */
  fix?: QuestionSettings;
}

/** For settings that are each in range: why together they leave too few sums, if they do. */
export function shortageProblem(settings: QuestionSettings): SettingsProblem | null {
  if (canFillSet(settings)) return null;
  return (settings.lesson && focusProblem(settings, settings.lesson)) ?? sizeProblem(settings);
}

/** The shortages that no number of rows or digits would cure. */
function focusProblem(
  settings: QuestionSettings,
  { taught, focus }: Lesson,
): SettingsProblem | null {
  const [first] = focus;
  if (!first) return null;
  const amounts = focus.filter((formula) => taught.includes(formula)).map(amountOf);
  if (amounts.length === 0) {
    return {
      field: 'lesson',
      message: `${formulaName(first)} has not been taught. Tick it as taught, or choose another focus.`,
      fix: repaired({ ...settings, lesson: { taught: [...taught, ...focus], focus } }),
    };
  }

  const idle = settings.operations.find(
    (operation) =>
      (operation === 'add' && amounts.every((amount) => amount < 0)) ||
      (operation === 'subtract' && amounts.every((amount) => amount > 0)),
  );
  if (!idle) return null;
  const swapped = settings.operations.map((one): Operation => (one === idle ? 'mixed' : one));
  return {
    field: 'operations',
    message: `Sums that only ${idle} never use this focus. Choose “${operationNames.mixed}”, or another focus.`,
    fix: repaired({ ...settings, operations: [...new Set(swapped)] }),
  };
}

const repaired = (settings: QuestionSettings) => shortageProblem(settings)?.fix ?? settings;

function sizeProblem(settings: QuestionSettings): SettingsProblem {
  const { lesson: _lesson, ...plain } = settings;
  const { digits, rows } = settings;
  const impossible = settings.operations.some((one) => supplyOf(one, settings) === 'none');
  const howMany = impossible ? 'No' : 'Only one';
  const cause = canFillSet(plain)
    ? `${howMany} sum of ${describeDigits(digits)} and ${rows} rows fits these formulas.`
    : `${howMany} subtraction of ${rows} rows stays at zero or above.`;

  const fix = nearbySizes(settings).find(canFillSet);
  if (!fix) return { field: 'lesson', message: `${cause} Tick more formulas.` };
  const changes = [
    ...(fix.digits === digits ? [] : [describeDigits(fix.digits)]),
    ...(fix.rows === rows ? [] : [`${fix.rows} rows`]),
  ];
  const field = fix.digits === digits ? 'rows' : 'digits';
  return { field, message: `${cause} Use ${changes.join(' and ')}.`, fix };
}

/** Other row counts, nearest first. A borrow needs a second rod, so one digit may also become two. */
function nearbySizes(settings: QuestionSettings): QuestionSettings[] {
  const rowCounts = wholeNumbers(limits.rows.min, limits.rows.max).sort(
    (a, b) => Math.abs(a - settings.rows) - Math.abs(b - settings.rows) || a - b,
  );
  return wholeNumbers(settings.digits, Math.max(2, settings.digits)).flatMap((digits) =>
    rowCounts.map((rows) => ({ ...settings, digits, rows })),
  );
}
