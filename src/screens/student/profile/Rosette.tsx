import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { Icon, type IconName } from '../../../components/Icon';
import { useTheme } from '../../../components/theme/ThemeProvider';
import type { Hue } from '../../../config/tokens';

const SIZE = 64;
const MIDDLE = SIZE / 2;
const PETALS = 12;

const outline = Array.from({ length: 2 * PETALS }, (_, corner) => {
  const angle = (corner * Math.PI) / PETALS;
  const reach = corner % 2 === 0 ? 29 : 24;
  return [MIDDLE + reach * Math.sin(angle), MIDDLE + reach * Math.cos(angle)].join();
}).join(' ');

export function Rosette({ icon, hue, locked }: { icon: IconName; hue: Hue; locked: boolean }) {
  const { colors, hues } = useTheme();
  const rim = locked ? colors.border : hues[hue].solid;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Polygon points={outline} fill={rim} stroke={rim} strokeWidth={5} strokeLinejoin="round" />
        <Circle
          cx={MIDDLE}
          cy={MIDDLE}
          r={20}
          fill={colors.card}
          stroke={locked ? colors.card : colors.accent}
          strokeWidth={3}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        <Icon name={icon} size={22} tone={locked ? 'neutral' : hue} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
