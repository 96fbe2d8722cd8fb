import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { glide } from '../../components/theme/glide';
import { useTheme } from '../../components/theme/ThemeProvider';
import { useReducedMotion } from '../../components/theme/useReducedMotion';
import { radius, type Hue } from '../../config/tokens';
import { useCues } from '../drill/useCues';

const BURST_MS = 1400;
const round: Hue[] = ['amber', 'pink', 'blue', 'green', 'orange', 'violet'];
const beads = [...round, ...round, ...round];

/** A chime, and beads that fly out from the middle of the parent once and fade. */
export function BeadBurst() {
  const { hues } = useTheme();
  const still = useReducedMotion();
  const cues = useCues();
  const [flight] = useState(() => new Animated.Value(0));

  useEffect(() => {
    cues.sound('cheer');
    cues.buzz('success');
    const burst = glide(flight, 1, BURST_MS);
    burst.start();
    return () => burst.stop();
  }, [cues, flight]);

  if (still) return null;
  const opacity = flight.interpolate({ inputRange: [0, 0.1, 0.8, 1], outputRange: [0, 1, 1, 0] });
  const scale = flight.interpolate({ inputRange: [0, 1], outputRange: [0.55, 1.1] });
  return (
    <Animated.View style={[styles.burst, { opacity, transform: [{ scale }] }]}>
      {beads.map((hue, index) => {
        const rotate = `${(360 * index) / beads.length}deg`;
        const transform = [{ rotate }, { translateY: index % 2 ? 78 : 94 }];
        return (
          <View
            key={index}
            style={[styles.bead, { backgroundColor: hues[hue].solid, transform }]}
          />
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: { position: 'absolute', width: 14, height: 9, pointerEvents: 'none' },
  bead: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.round },
});
