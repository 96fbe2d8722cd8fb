import type { QuestionSettings } from '../model/question';
import { sumOf } from './numbers';

/** A section's questions are `questions.slice(start, end)`. */
interface SectionSpan {
  settings: QuestionSettings;
  start: number;
  end: number;
}

export const questionTotal = (sections: readonly QuestionSettings[]) =>
  sumOf(sections.map((section) => section.questionCount));

export function sectionSpans(sections: readonly QuestionSettings[]): SectionSpan[] {
  return sections.map((settings, position) => {
    const start = questionTotal(sections.slice(0, position));
    return { settings, start, end: start + settings.questionCount };
  });
}

/** Which section a question is in, from 0; −1 if the paper has no such question. */
export const sectionOf = (sections: readonly QuestionSettings[], index: number) =>
  sectionSpans(sections).findIndex(({ start, end }) => index >= start && index < end);
