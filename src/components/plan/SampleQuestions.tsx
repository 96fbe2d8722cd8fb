import type { Question } from '../../domain/model/question';
import { Card } from '../Card';
import { Row } from '../layout/Stack';
import { Sum, sumType } from '../Sum';
import { Text } from '../Text';

const FONT_SIZE = 20;

/** Renders the first, middle and last of `questions`, so that the samples span a paper's sections. */
export function SampleQuestions({ questions }: { questions: readonly Question[] }) {
  const lastIndex = questions.length - 1;
  const sampleIndexes = [0, Math.floor(lastIndex / 2), lastIndex];
  const samples = questions.filter(({ index }) => sampleIndexes.includes(index));
  return (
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
  );
}
