import { StyleSheet, View } from 'react-native';

import { radius, type Hue } from '../config/tokens';
import { toneColor } from './Text';
import { useTheme } from './theme/ThemeProvider';

interface Props {
  /** From 0 to 1. */
  value: number;
  /** Leave it out where text beside the bar gives the same figure. */
  label?: string;
  /** `accent` is for navy grounds. */
  hue?: Hue | 'accent';
  height?: number;
}

export function ProgressBar({ value, label, hue = 'blue', height = 6 }: Props) {
  const theme = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const track = hue === 'accent' ? theme.colors.glass : theme.colors.border;
  return (
    <View
      {...(label
        ? {
            accessible: true,
            role: 'progressbar',
            'aria-label': label,
            'aria-valuemin': 0,
            'aria-valuemax': 100,
            'aria-valuenow': percent,
          }
        : { 'aria-hidden': true })}
      style={[styles.track, { height, backgroundColor: track }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: toneColor(theme, hue, 'solid') },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radius.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
});
