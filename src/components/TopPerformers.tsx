import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../config/tokens';
import { formatNumber, plural } from '../domain/format';
import { Avatar } from './Avatar';
import { NavyCard } from './Card';
import { Chip } from './Chip';
import { Row, Stack } from './layout/Stack';
import { Medal } from './Medal';
import { ProgressBar } from './ProgressBar';
import { MovingRow } from './Reordering';
import { Text } from './Text';

export interface Performer {
  id: string;
  name: string;
  rank: number;
  points: number;
  detail?: string;
  isYou?: boolean;
}

/** Makes a row of a board one item for a screen reader. Nobody has a rank without points. */
export const spokenRow = ({ name, rank, points, detail, isYou }: Omit<Performer, 'id'>) =>
  ({
    accessible: true,
    role: 'listitem',
    testID: 'board-row',
    'aria-label': [points && `Rank ${rank}`, name, isYou && 'you', plural(points, 'point'), detail]
      .filter(Boolean)
      .join(', '),
  }) as const;

/** The head of a leaderboard. Each bar is measured against the leader's points. */
export function TopPerformers({ performers }: { performers: Performer[] }) {
  const maxPoints = Math.max(1, ...performers.map(({ points }) => points));
  return (
    <NavyCard>
      <Stack role="list" aria-label="Top performers" gap="lg">
        {performers.map((performer, index) => (
          <PerformerRow key={performer.id} {...performer} index={index} maxPoints={maxPoints} />
        ))}
      </Stack>
    </NavyCard>
  );
}

interface PerformerRowProps extends Performer {
  index: number;
  maxPoints: number;
}

const PerformerRow = memo(function PerformerRow(props: PerformerRowProps) {
  const { id, name, rank, points, detail, isYou, index, maxPoints } = props;
  const scoreWidth = Math.max(44, formatNumber(maxPoints).length * 13);
  return (
    <MovingRow id={id} index={index} {...spokenRow(props)} style={styles.row}>
      <View style={styles.portrait}>
        <Avatar name={name} size={46} />
        <View aria-hidden style={styles.medal}>
          <Medal rank={rank} />
        </View>
      </View>
      <Stack gap="xs" grow>
        <Row>
          <Text variant="strong" tone="onBrand" numberOfLines={2}>
            {name}
          </Text>
          {isYou && <Chip label="You" hue="amber" />}
        </Row>
        <ProgressBar value={points / maxPoints} hue="accent" height={4} />
        {!!detail && (
          <Text variant="caption" tone="onBrandSoft">
            {detail}
          </Text>
        )}
      </Stack>
      <View style={{ minWidth: scoreWidth }}>
        <Text variant="figure" tone={rank === 1 ? 'accent' : 'onBrand'} align="right" tabular>
          {formatNumber(points)}
        </Text>
        <Text variant="caption" tone="onBrandSoft" align="right">
          {points === 1 ? 'point' : 'points'}
        </Text>
      </View>
    </MovingRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  portrait: { paddingRight: 6 },
  medal: { position: 'absolute', right: -6, bottom: -10, transform: [{ scale: 0.86 }] },
});
