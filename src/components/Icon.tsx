import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '../config/tokens';
import { toneColor, type Tone } from './Text';
import { useTheme } from './theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

/** The font loads after the first paint, so a box holds the glyph's place until then. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'secondary', label }: IconProps) {
  const color = toneColor(useTheme(), tone, 'solid');
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.centre, { width: size, height: size }]}
    >
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
});

export function IconWell({
  icon,
  hue = 'blue',
  size = 36,
}: {
  icon: IconName;
  hue?: Hue;
  size?: number;
}) {
  const { wash } = useTheme().hues[hue];
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.28) };
  return (
    <View style={[styles.centre, shape, { backgroundColor: wash }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} tone={hue} />
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
