import { useMemo, useState } from 'react';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/layout/Stack';
import { Section } from '../../../components/Section';
import { Sum, sumType } from '../../../components/Sum';
import { Text } from '../../../components/Text';
import { limits } from '../../../domain/limits';
import type { DrillPlan, Question, QuestionSettings } from '../../../domain/model/question';
import { generatePaper } from '../../../domain/questions/generate';
import { settingsProblem } from '../../../domain/questions/problems';

const FONT_SIZE = 20;

/** The first, middle and last of a short set, so that a paper shows its range. */
function samplesOf(sections: QuestionSettings[], seed: number): Question[] {
  if (sections.some(settingsProblem)) return [];
  const short = sections.map((one) => ({ ...one, questionCount: limits.questionCount.min }));
  const questions = generatePaper(short, seed);
  const last = questions.length - 1;
  return questions.filter(({ index }) => [0, Math.floor(last / 2), last].includes(index));
}

export function Preview({ plan: { sections } }: { plan: DrillPlan }) {
  const [seed, setSeed] = useState(1);
  const samples = useMemo(() => samplesOf(sections, seed), [sections, seed]);
  const shuffle = {
    label: 'Shuffle',
    icon: 'shuffle',
    onPress: () => setSeed(seed + 1),
    disabled: samples.length === 0,
  } as const;
  return (
    <Section title="Preview" hint="Three samples, with their answers." action={shuffle}>
      <Card>
        <Row
          role="list"
          aria-label="Sample questions"
          wrap
          align="flex-end"
          justify="space-evenly"
          gap="md"
        >
          {samples.map((question) => (
            <Row key={question.index} role="listitem">
              <Sum question={question} fontSize={FONT_SIZE}>
                <Text
                  tone="good"
                  bold
                  tabular
                  allowFontScaling={false}
                  testID="sample-answer"
                  style={sumType(FONT_SIZE)}
                >
                  {question.answer}
                </Text>
              </Sum>
            </Row>
          ))}
          {samples.length === 0 && (
            <Text role="listitem" tone="secondary" align="center">
              Samples appear once the settings above are fixed.
            </Text>
          )}
        </Row>
      </Card>
    </Section>
  );
}
