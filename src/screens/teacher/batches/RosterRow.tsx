import { memo } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Stack } from '../../../components/layout/Stack';
import { ListCard, type Detail } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import type { StudentFigures } from '../../../domain/figures/analytics';
import { summarizeConcern } from '../../../domain/figures/attention';
import { recentAccuracy } from '../../../domain/figures/roster';
import { formatAgo, formatPercent } from '../../../domain/format';
import type { Enrollment } from '../../../domain/model/rollup';
import type { Millis } from '../../../domain/model/time';

/** Returns the first reason that the student needs attention, else "Improving", else undefined. */
function getStatus({ concerns: [concern], gain }: StudentFigures) {
  if (concern)
    return { icon: 'alert-circle', text: summarizeConcern(concern), tone: 'bad' } as const;
  if (gain) return { icon: 'trending-up', text: 'Improving', tone: 'good' } as const;
  return undefined;
}

interface Props {
  student: Enrollment;
  /** Undefined while loading. */
  figures: StudentFigures | undefined;
  now: Millis;
  onOpen: (studentId: string) => void;
}

export const RosterRow = memo(function RosterRow({ student, figures, now, onOpen }: Props) {
  const { studentId, displayName, username, awaitingCard } = student;
  const { lastActiveAt } = student.activity;
  const seen = lastActiveAt === null ? 'No drills yet' : `Active ${formatAgo(lastActiveAt, now)}`;
  const status = figures && getStatus(figures);
  const details: Detail[] = status ? [status] : [];
  if (awaitingCard)
    details.push({ icon: 'card-outline', text: 'No login card yet', tone: 'warning' });

  return (
    <ListCard
      testID="roster-row"
      title={displayName}
      subtitle={`${username} · ${seen}`}
      hue={status?.tone ?? 'neutral'}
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
