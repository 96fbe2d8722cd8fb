import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/ThemeProvider';
import type { Score } from '../../domain/model/score';
import { BeadBurst } from './BeadBurst';

const SIZE = 116;
const STROKE = 10;
const ring = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const AROUND = 2 * Math.PI * ring.r;

export function ScoreRing({ score, celebrate }: { score: Score; celebrate: boolean }) {
  const { colors, hues } = useTheme();
  const { correct, total } = score;
  return (
    <View accessible role="img" aria-label={`Score: ${correct} of ${total}`} style={styles.ring}>
      {celebrate && <BeadBurst />}
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...ring} stroke={colors.border} />
        {correct > 0 && (
          <Circle
            {...ring}
            stroke={hues.good.solid}
            strokeLinecap="round"
            strokeDasharray={[(AROUND * correct) / total, AROUND]}
          />
        )}
      </Svg>
      <Text variant="display" tabular allowFontScaling={false} style={styles.figure}>
        {correct}
      </Text>
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
        out of {total}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  figure: { fontSize: 36, lineHeight: 40 },
});
