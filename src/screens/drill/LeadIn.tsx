import { useEffect } from 'react';
import { View } from 'react-native';

import { NavyGround } from '../../components/Card';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme/themedStyles';
import { useAnnouncement } from '../../components/useAnnouncement';
import { radius, space } from '../../config/tokens';
import { SECOND } from '../../domain/calendar';
import { isSprint, type DrillSetup } from '../../domain/drill/run';
import { formatDuration, plural } from '../../domain/format';
import { describePlan } from '../../domain/questions/describe';
import { HugeText } from './series/SeriesFace';
import { useCues } from './useCues';
import { useRun } from './useRun';

/** The card has a fixed height, and clips its text above this font scale. */
const MAX_FONT_SCALE = 1.4;

function goalOf(drill: DrillSetup): string {
  const { timeLimitSec } = drill.plan;
  const sums = isSprint(drill) ? 'As many as you can' : plural(drill.questions.length, 'sum');
  return timeLimitSec === null ? `${sums}, no hurry` : `${sums} in ${formatDuration(timeLimitSec)}`;
}

/** 3, 2, 1, with a bead leaving the count each second. */
export function LeadIn({ drill }: { drill: DrillSetup }) {
  const styles = useStyles();
  const cues = useCues();
  const count = useRun((run) => Math.ceil(-run.elapsedMs / SECOND)) ?? 0;
  useAnnouncement(String(count));
  useEffect(() => cues.sound(count > 1 ? 'tick' : 'go'), [cues, count]);

  return (
    <NavyGround style={styles.ground}>
      <Text variant="title" tone="onBrand" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {goalOf(drill)}
      </Text>
      <HugeText testID="lead-in" size={104} tone="accent">
        {count}
      </HugeText>
      <View style={styles.abacus}>
        <View style={styles.rod} />
        {[1, 2, 3].map((bead) => (
          <View
            key={bead}
            style={[styles.bead, bead > count && styles.spent, bead === count + 1 && styles.apart]}
          />
        ))}
      </View>
      <Text
        variant="small"
        tone="onBrandSoft"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {describePlan(drill.plan)}
      </Text>
    </NavyGround>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  abacus: { width: 160, flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 8 },
  rod: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 3,
    borderRadius: radius.round,
    backgroundColor: colors.rod,
  },
  bead: { width: 18, height: 30, borderRadius: radius.round, backgroundColor: colors.accent },
  spent: { backgroundColor: colors.rod },
  apart: { marginLeft: 'auto' },
}));
