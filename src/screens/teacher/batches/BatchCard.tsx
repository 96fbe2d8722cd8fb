import { useMemo } from 'react';

import { batchReads } from '../../../api/reads/batches';
import type { ChipProps } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Stack';
import { ListCard, type Detail } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { MINUTE } from '../../../domain/calendar';
import { rateOf } from '../../../domain/figures/completion';
import { glanceAt } from '../../../domain/figures/glance';
import { formatPercent, plural } from '../../../domain/format';
import type { Batch } from '../../../domain/model/batch';
import { useLive } from '../../shared/useLive';
import { useNow } from '../../shared/useNow';
import { useUsualRegister } from '../useRegister';
import { describeLevel, nameSome } from './wording';

const callouts = [
  { group: 'needAttention', label: 'Needs attention', icon: 'alert-circle', tone: 'bad' },
  { group: 'notDone', label: 'Not done', icon: 'time', tone: 'warning' },
  { group: 'improving', label: 'Improving', icon: 'trending-up', tone: 'good' },
] as const;

const levelHues = ['teal', 'blue', 'violet', 'pink', 'orange'] as const;

function useCodeChip(batchId: string): ChipProps | undefined {
  const now = useNow(MINUTE);
  const { data } = useLive(batchReads.joinCode(batchId));
  if (!data) return undefined;
  return data.expiresAt > now
    ? { label: data.code, icon: 'key', hue: 'blue' }
    : { label: 'Code expired', hue: 'neutral' };
}

export function BatchCard({ batch, onPress }: { batch: Batch; onPress: () => void }) {
  const { data: register } = useUsualRegister(batch);
  const glance = useMemo(() => register && glanceAt(register), [register]);
  const rate = glance && rateOf(glance.thisWeek);
  const week =
    rate === null ? 'No tasks this week' : `${formatPercent(rate ?? null)} done this week`;
  const details: Detail[] = [
    { icon: 'people-outline', text: plural(batch.studentCount, 'student') },
  ];
  // An empty batch has a null `rate` even if it has tasks.
  if (batch.studentCount > 0) details.push({ icon: 'checkmark-done', text: week });

  return (
    <ListCard
      testID="batch-row"
      title={batch.name}
      subtitle={describeLevel(batch.level)}
      hue={levelHues[(batch.level - 1) % levelHues.length]}
      chip={useCodeChip(batch.id)}
      details={details}
      progress={rate ?? undefined}
      onPress={onPress}
    >
      {glance &&
        callouts
          .filter(({ group }) => glance[group].length > 0)
          .map(({ group, label, icon, tone }) => (
            <Row key={group} gap="xs" align="flex-start">
              <Icon name={icon} size={16} tone={tone} />
              <Text variant="small" grow>
                <Text variant="small" tone={tone} bold>
                  {label}:
                </Text>{' '}
                {nameSome(glance[group])}
              </Text>
            </Row>
          ))}
    </ListCard>
  );
}
