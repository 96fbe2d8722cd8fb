import { NavyCard } from '../../components/Card';
import { Columns } from '../../components/layout/Columns';
import { Stack } from '../../components/layout/Stack';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { ExplainedSlip } from '../../domain/abacus/explain';
import { workedSteps } from '../../domain/abacus/working';
import { formatSum } from '../../domain/format';
import type { Question } from '../../domain/model/question';

/** A product or a division, part by part. */
export function WorkedReplay({
  question,
  slip,
}: {
  question: Question;
  slip: ExplainedSlip | null;
}) {
  const steps = workedSteps(question);
  const parts = steps.map(({ part }) => part);
  return (
    <Columns
      left={
        <>
          <NavyCard>
            <Text variant="display" tone="onBrand" align="center" tabular>
              {formatSum(question)}{' '}
              <Text variant="display" tone="accent">{`=\u00a0${question.answer}`}</Text>
            </Text>
            <Text tone="onBrandSoft" align="center">
              {steps.length > 1
                ? 'Work in parts, from the biggest down.'
                : 'One times-table fact is all it takes.'}
            </Text>
          </NavyCard>
          {slip && (
            <Notice
              kind="warning"
              icon="bulb"
              title={steps.length > 1 ? `Look at step ${slip.step + 1}` : undefined}
              message={slip.words}
            />
          )}
        </>
      }
      right={
        <Stack gap="sm">
          {steps.map(({ line, note }, index) => {
            const slipped = index === slip?.step;
            const hue = slipped ? 'warning' : 'blue';
            const chip = {
              label: `Step ${index + 1}`,
              hue,
              icon: slipped ? 'bulb' : undefined,
            } as const;
            return <ListCard key={index} title={line} subtitle={note} hue={hue} chip={chip} />;
          })}
          {question.operator === 'divide' && steps.length > 1 && (
            <ListCard
              title={`${parts.join(' + ')} = ${question.answer}`}
              subtitle="Add up how many times it went in"
              hue="good"
              chip={{ label: 'Answer', icon: 'checkmark', hue: 'good' }}
            />
          )}
        </Stack>
      }
    />
  );
}
