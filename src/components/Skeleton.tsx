import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';

import { radius, space } from '../config/tokens';
import { Card } from './Card';
import { Stack } from './layout/Stack';
import { glide } from './theme/glide';
import { themedStyles } from './theme/themedStyles';
import { useReducedMotion } from './theme/useReducedMotion';

const PULSE_MS = 800;

export function Skeleton({ rows = 3 }: { rows?: number }) {
  const styles = useStyles();
  // In a browser each frame of a pulse is a React render. On a slow device those keep interrupting
  // the suspended screen that this stands in for, and it never appears.
  const still = useReducedMotion() || Platform.OS === 'web';
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return;
    const pulse = Animated.loop(
      Animated.sequence([glide(opacity, 0.5, PULSE_MS), glide(opacity, 1, PULSE_MS)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={styles.row}>
          <View style={styles.well} />
          <Stack gap="sm" grow>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </Stack>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  well: { width: 44, height: 44, borderRadius: radius.well, backgroundColor: colors.border },
  line: { width: '75%', height: 12, borderRadius: radius.chip, backgroundColor: colors.border },
  short: { width: '45%' },
}));
