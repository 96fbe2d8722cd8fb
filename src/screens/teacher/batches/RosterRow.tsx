import { memo } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Stack } from '../../../components/layout/Stack';
import { ListCard, type Detail } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { recentAccuracy } from '../../../domain/figures/roster';
import { formatAgo, formatPercent } from '../../../domain/format';
import type { Enrollment } from '../../../domain/model/rollup';
import type { Millis } from '../../../domain/model/time';

const standings = {
  concern: { icon: 'alert-circle', text: 'Needs attention', tone: 'bad' },
  gain: { icon: 'trending-up', text: 'Improving', tone: 'good' },
} as const;

export type Standing = keyof typeof standings;

interface Props {
  student: Enrollment;
  standing: Standing | undefined;
  now: Millis;
  onOpen: (studentId: string) => void;
}

export const RosterRow = memo(function RosterRow({ student, standing, now, onOpen }: Props) {
  const { studentId, displayName, username, awaitingCard } = student;
  const { lastActiveAt } = student.activity;
  const seen = lastActiveAt === null ? 'No drills yet' : `Active ${formatAgo(lastActiveAt, now)}`;
  const details: Detail[] = standing ? [standings[standing]] : [];
  if (awaitingCard)
    details.push({ icon: 'card-outline', text: 'No login card yet', tone: 'warning' });

  return (
    <ListCard
      testID="roster-row"
      title={displayName}
      subtitle={`${username} · ${seen}`}
      hue={standing ? standings[standing].tone : 'neutral'}
      details={details.length > 0 ? details : undefined}
      leading={<Avatar name={displayName} />}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="heading" tabular>
            {formatPercent(recentAccuracy(student))}
          </Text>
          <Text variant="caption" tone="secondary">
            accuracy
          </Text>
        </Stack>
      }
      onPress={() => onOpen(studentId)}
    />
  );
});
