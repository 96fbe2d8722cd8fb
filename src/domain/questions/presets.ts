import type { Difficulty, DrillPlan, Operation, QuestionSettings } from '../model/question';

export const difficultyPresets: Record<Difficulty, { digits: number; rows: number }> = {
  easy: { digits: 1, rows: 3 },
  medium: { digits: 2, rows: 5 },
  hard: { digits: 3, rows: 8 },
};

export const defaultSettings: QuestionSettings = {
  operations: ['add'],
  ...difficultyPresets.easy,
  secondDigits: 1,
  questionCount: 10,
};

export const defaultPlan: DrillPlan = {
  sections: [defaultSettings],
  presentation: { style: 'written' },
  timeLimitSec: 300,
};

const startingSecondDigits = (operations: readonly Operation[], digits: number) =>
  operations.includes('multiply') && !operations.includes('divide') ? digits : 1;

/** `secondDigits` starts afresh when multiply or divide comes or goes, and otherwise stays. */
export function withOperations(
  settings: QuestionSettings,
  operations: Operation[],
): QuestionSettings {
  const changed = (one: Operation) =>
    operations.includes(one) !== settings.operations.includes(one);
  const secondDigits =
    changed('multiply') || changed('divide')
      ? startingSecondDigits(operations, settings.digits)
      : settings.secondDigits;
  return { ...settings, operations, secondDigits };
}

/** `secondDigits` follows along until it has been adjusted, and never passes `digits`. */
export function withDigits(settings: QuestionSettings, digits: number): QuestionSettings {
  const { operations, secondDigits } = settings;
  const adjusted = secondDigits !== startingSecondDigits(operations, settings.digits);
  return {
    ...settings,
    digits,
    secondDigits: adjusted
      ? Math.min(secondDigits, digits)
      : startingSecondDigits(operations, digits),
  };
}

export function withDifficulty(
  settings: QuestionSettings,
  difficulty: Difficulty,
): QuestionSettings {
  const { digits, rows } = difficultyPresets[difficulty];
  return { ...withDigits(settings, digits), rows };
}
