import { formulaName } from '../abacus/formulas';
import { plural } from '../format';
import {
  operations,
  type DrillPlan,
  type Lesson,
  type Operation,
  type Presentation,
  type QuestionSettings,
} from '../model/question';
import { isColumn } from './numbers';
import { gradeOf } from './playback';

export const operationNames: Record<Operation, string> = {
  add: 'Add',
  subtract: 'Subtract',
  mixed: 'Add & subtract',
  multiply: 'Multiply',
  divide: 'Divide',
};

export const operationSigns: Record<Operation, string> = {
  add: '+',
  subtract: '−',
  mixed: '±',
  multiply: '×',
  divide: '÷',
};

export const styleNames: Record<Presentation['style'], string> = {
  written: 'Written',
  flash: 'Flash',
  dictation: 'Dictation',
};

export const describeDigits = (digits: number) => plural(digits, 'digit');

/** "Add · 2 digits · 3 rows", or "Multiply · 3 × 2 digits". */
export function describeSettings(settings: QuestionSettings): string {
  const { digits, secondDigits, rows, lesson } = settings;
  const chosen = operations.filter((operation) => settings.operations.includes(operation));
  const pairs = chosen
    .filter((operation) => !isColumn(operation))
    .map((operation) => `${digits} ${operationSigns[operation]} ${secondDigits}`);

  const parts = [chosen.map((operation) => operationNames[operation]).join(', ')];
  if (chosen.some(isColumn)) {
    parts.push(describeDigits(digits), `${rows} rows`);
    if (lesson) parts.push(describeLesson(lesson));
  }
  if (pairs.length > 0) parts.push(`${pairs.join(', ')} digits`);
  return parts.join(' · ');
}

function describeLesson({ taught, focus }: Lesson): string {
  const [first] = focus;
  if (!first) return taught.length > 0 ? 'Taught formulas' : 'No formulas';
  return focus.length === 1 ? formulaName(first) : `${focus.length} formulas`;
}

/** What kind of drill it is. The question count and the time limit are left to the caller. */
export function describePlan(plan: DrillPlan): string {
  const { sections, presentation } = plan;
  const [only] = sections;
  if (!only || sections.length > 1) return `Paper · ${sections.length} sections`;
  if (presentation.style === 'written') return describeSettings(only);
  return `${styleNames[presentation.style]} · ${gradeOf(plan)?.name ?? describeSettings(only)}`;
}
