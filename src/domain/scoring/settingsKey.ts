import type { Work } from '../model/attempt';
import { formulaIds, operations, type QuestionSettings } from '../model/question';
import { isColumn, sumOf } from '../questions/numbers';

/** A short name for a subset, whatever its order. Stored keys rely on `all` only growing at its end. */
function subsetKey<T>(all: readonly T[], chosen: readonly T[]): string {
  return sumOf([...new Set(chosen)].map((item) => 2 ** all.indexOf(item))).toString(36);
}

/** Leaves out what the chosen operations ignore, such as the rows of a product. */
function sectionKey(section: QuestionSettings): string {
  const hasColumns = section.operations.some(isColumn);
  const lesson = hasColumns && section.lesson ? [section.lesson.taught, section.lesson.focus] : [];
  return [
    subsetKey(operations, section.operations),
    section.digits,
    section.operations.every(isColumn) ? 0 : section.secondDigits,
    hasColumns ? section.rows : 0,
    section.questionCount,
    ...(section.shortQuotient && section.operations.includes('divide') ? ['short'] : []),
    ...lesson.map((formulas) => subsetKey(formulaIds, formulas)),
  ].join('-');
}

/** Names "the same settings", under which a student's best is kept. It is a valid document id. */
export function settingsKey({ plan, origin }: Pick<Work, 'plan' | 'origin'>): string {
  const { presentation } = plan;
  const parts = plan.sections.map(sectionKey);
  if (presentation.style !== 'written') {
    parts.push(`${presentation.style}${Math.round(presentation.msPerNumber)}`);
  }
  if (origin.mode === 'free' && origin.sprint) parts.push(`sprint${plan.timeLimitSec}`);
  return parts.join('_');
}
