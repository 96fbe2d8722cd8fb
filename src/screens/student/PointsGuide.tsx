import { Stack } from '../../components/layout/Stack';
import { Sheet } from '../../components/overlays/Sheet';
import { GroupRow } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { plural } from '../../domain/format';
import { bonusPoints } from '../../domain/scoring/points';
import { DAYS_FOR_BONUS } from '../../domain/scoring/streak';
import { pointLooks } from '../shared/awardLooks';
import { useOwnBatches } from './useOwnBatches';

const ways = [
  {
    ...pointLooks.correct,
    title: 'A right answer in a task',
    hint: 'If you try again, your best go counts.',
    points: 1,
  },
  {
    icon: 'calculator',
    hue: 'teal',
    title: 'Two right in free practice',
    hint: 'Practise as often as you like.',
    points: 1,
  },
  {
    ...pointLooks.improvement,
    title: 'Beat your best',
    hint: 'Get more right than ever on the same kind of drill.',
    points: bonusPoints.improvement,
  },
  {
    ...pointLooks.completion,
    title: 'Finish a task on time',
    hint: 'Whatever your score.',
    points: bonusPoints.completion,
  },
  {
    ...pointLooks.streak,
    title: `Every ${DAYS_FOR_BONUS} days in a row`,
    hint: 'One drill a day is enough.',
    points: bonusPoints.streak,
  },
] as const;

export function WaysToEarn() {
  return (
    <Stack gap="none">
      {ways.map(({ points, ...way }) => (
        <GroupRow
          key={way.title}
          {...way}
          trailing={
            <Text variant="title" tone="good" tabular>
              +{points}
            </Text>
          }
        />
      ))}
    </Stack>
  );
}

export function PointsGuide({ onClose }: { onClose(): void }) {
  const caps = useOwnBatches().batches.flatMap(({ name, freePracticeCap: cap }) =>
    cap === null ? [] : `The ${name} board takes ${plural(cap, 'free-practice point')} a day.`,
  );
  return (
    <Sheet title="How to earn points" onClose={onClose}>
      <WaysToEarn />
      <Text variant="small" tone="secondary">
        The weekly board starts again every Monday. With equal points, the more accurate student
        comes first. {caps.join(' ')}
      </Text>
    </Sheet>
  );
}
