import { memo } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { Row, Stack } from '../../components/layout/Stack';
import { Medal } from '../../components/Medal';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme/themedStyles';
import type { Performer } from '../../components/TopPerformers';
import { radius, space } from '../../config/tokens';
import { DASH, formatNumber } from '../../domain/format';

/** Above this font scale, the row pinned in the footer would hide most of the leaderboard. */
const MAX_FONT_SCALE = 1.4;

export const MIN_ROW_HEIGHT = 52;

export const RankRow = memo(function RankRow(row: Omit<Performer, 'id'>) {
  const { name, rank, points, detail, isYou } = row;
  const styles = useStyles();
  return (
    <Row style={[styles.row, isYou && styles.own]}>
      <View style={styles.rank}>
        {points > 0 ? <Medal rank={rank} /> : <Text tone="secondary">{DASH}</Text>}
      </View>
      <Avatar name={name} size={34} />
      <Stack gap="none" grow>
        <Row>
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="strong" numberOfLines={2}>
            {name}
          </Text>
          {isYou && <Chip label="You" hue="amber" />}
        </Row>
        {!!detail && (
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </Stack>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        variant="title"
        tone={isYou ? 'blue' : 'text'}
        tabular
        style={styles.points}
      >
        {formatNumber(points)}
      </Text>
    </Row>
  );
});

const useStyles = themedStyles(({ colors, hues }) => ({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.well,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  own: { borderColor: colors.link, backgroundColor: hues.blue.wash },
  rank: { minWidth: 32, alignItems: 'center' },
  points: { flexShrink: 0 },
}));
