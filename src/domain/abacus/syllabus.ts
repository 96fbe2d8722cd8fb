import type { Batch } from '../model/batch';
import type { FormulaId, Lesson, QuestionSettings } from '../model/question';
import { defaultSettings } from '../questions/presets';
import { settingsProblem } from '../questions/problems';
import { amountOf, formulasOfKind, type FormulaKind } from './formulas';

/** What a lesson needs to know of a batch. */
export type Syllabus = Pick<Batch, 'level' | 'taught'>;

interface Level {
  name: string;
  /** The formulas that this level brings in, in teaching order. */
  introduces: FormulaId[];
  digits: number;
  rows: number;
}

/** Largest first, since its friend, 1, is the easiest to move. */
const family = (kind: FormulaKind, sign: 1 | -1) =>
  formulasOfKind(kind)
    .filter((formula) => Math.sign(amountOf(formula)) === sign)
    .reverse();

const levels: [Level, ...Level[]] = [
  { name: 'Direct beads', introduces: [], digits: 1, rows: 3 },
  {
    name: 'Small friends',
    introduces: [...family('small', 1), ...family('small', -1)],
    digits: 1,
    rows: 4,
  },
  { name: 'Big friends, adding', introduces: family('big', 1), digits: 1, rows: 5 },
  { name: 'Big friends, subtracting', introduces: family('big', -1), digits: 2, rows: 3 },
  {
    name: 'Combinations',
    introduces: [...family('combo', 1).reverse(), ...family('combo', -1).reverse()],
    digits: 2,
    rows: 4,
  },
  { name: 'Two-digit columns', introduces: [], digits: 2, rows: 6 },
  { name: 'Three-digit columns', introduces: [], digits: 3, rows: 5 },
  { name: 'Long columns', introduces: [], digits: 3, rows: 10 },
  { name: 'Four-digit columns', introduces: [], digits: 4, rows: 10 },
  { name: 'Competition', introduces: [], digits: 5, rows: 10 },
];

/** A level's short name, new formulas and usual size of sum. Levels count from 1. */
export const levelOf = (level: number): Level => levels[level - 1] ?? levels[0];

/** Every formula up to and including this level's, in teaching order. */
export const defaultTaught = (level: number): FormulaId[] =>
  levels.slice(0, level).flatMap(({ introduces }) => introduces);

/** Sums for a lesson at the level's usual size, or at the nearest size that has any. */
export function lessonSettings(level: number, lesson: Lesson): QuestionSettings {
  const { digits, rows } = levelOf(level);
  const usual: QuestionSettings = {
    ...defaultSettings,
    operations: ['mixed'],
    digits,
    rows,
    lesson,
  };
  return settingsProblem(usual)?.fix ?? usual;
}

/**
 * Practises the formula ticked last. At a level that brings in no formulas, a batch that has been
 * taught them all revises them all.
 */
export function todaysLesson({ level, taught }: Syllabus): QuestionSettings {
  const revising =
    levelOf(level).introduces.length === 0 && String(taught) === String(defaultTaught(level));
  return lessonSettings(level, { taught, focus: revising ? [] : taught.slice(-1) });
}
