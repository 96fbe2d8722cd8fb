import { commonReads } from '../../../api/reads/common';
import { Card, Divider } from '../../../components/Card';
import { Grid } from '../../../components/layout/Grid';
import { ListCard } from '../../../components/ListCard';
import { Loadable } from '../../../components/Loadable';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { formatSum } from '../../../domain/format';
import type { Question } from '../../../domain/model/question';
import type { Task } from '../../../domain/model/task';
import { describeSettings } from '../../../domain/questions/describe';
import { mostMissed, resultsOf, type Handin } from '../../../domain/tasks/report';
import { useLive } from '../../shared/useLive';
import { SectionTable } from './SectionTable';

const MISSES_SHOWN = 6;
const NAMES_SHOWN = 4;

interface Props {
  task: Task;
  /** At least one of them is done. */
  handins: Handin[];
  /** Whose questions these are, where batches have their own. */
  audience: string | undefined;
  onOpen: (question: Question) => void;
}

function someOf(names: string[]): string {
  const more = names.length - NAMES_SHOWN;
  return names.slice(0, NAMES_SHOWN).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export function QuestionReport({ task, handins, audience, onOpen }: Props) {
  const questionSet = useLive(commonReads.questionSet(task.id));
  const results = resultsOf(handins);
  const misses = mostMissed(questionSet.data?.questions ?? [], handins, MISSES_SHOWN);
  const { sections } = task.plan;

  return (
    <>
      {sections.length > 1 && (
        <Section title="Sections" hint={audience ?? 'The mean of those who have done it.'}>
          <Card testID="class-sections">
            <SectionTable results={results} />
            <Divider />
            <Text variant="small" tone="secondary">
              {sections.map((settings, at) => `${at + 1}. ${describeSettings(settings)}\n`)}
              Right and pace count only the questions reached.
            </Text>
          </Card>
        </Section>
      )}
      <Section title="Most often missed" hint={audience ?? 'Tap one to see it worked.'}>
        <Loadable source={questionSet} quiet>
          {() =>
            misses.length === 0 ? (
              <Notice kind="good" message="Every question reached was answered correctly." />
            ) : (
              <Grid>
                {misses.map(({ question, names }) => (
                  <ListCard
                    key={question.index}
                    testID="missed-question"
                    hue="orange"
                    title={`${formatSum(question)} = ${question.answer}`}
                    subtitle={`Question ${question.index + 1} · missed by ${names.length} of ${results.length}`}
                    details={[{ icon: 'people-outline', text: someOf(names) }]}
                    progress={names.length / results.length}
                    onPress={() => onOpen(question)}
                  />
                ))}
              </Grid>
            )
          }
        </Loadable>
      </Section>
    </>
  );
}
