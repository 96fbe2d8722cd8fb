import { useMemo, useState } from 'react';

import { SampleQuestions } from '../../../components/plan/SampleQuestions';
import { Section } from '../../../components/Section';
import { limits } from '../../../domain/limits';
import type { DrillPlan, Question, QuestionSettings } from '../../../domain/model/question';
import { generatePaper } from '../../../domain/questions/generate';
import { settingsProblem } from '../../../domain/questions/problems';

/** Generates the minimum question count for each section, or nothing if a section is invalid. */
function generateShortPaper(sections: QuestionSettings[], seed: number): Question[] {
  if (sections.some(settingsProblem)) return [];
  const questionCount = limits.questionCount.min;
  const shortSections = sections.map((section) => ({ ...section, questionCount }));
  return generatePaper(shortSections, seed);
}

export function Preview({ plan: { sections } }: { plan: DrillPlan }) {
  const [seed, setSeed] = useState(1);
  const questions = useMemo(() => generateShortPaper(sections, seed), [sections, seed]);
  const shuffle = {
    label: 'Shuffle',
    icon: 'shuffle',
    onPress: () => setSeed(seed + 1),
    disabled: questions.length === 0,
  } as const;
  return (
    <Section title="Preview" hint="Three samples, with their answers." action={shuffle}>
      <SampleQuestions questions={questions} />
    </Section>
  );
}
