import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { typeScale, type Hue, type Theme } from '../config/tokens';
import { themedStyles } from './theme/themedStyles';

const colorTones = [
  'text',
  'secondary',
  'link',
  'onBrand',
  'onBrandSoft',
  'accent',
  'onAccent',
] as const;

export type Tone = (typeof colorTones)[number] | Hue;

export function toneColor({ colors, hues }: Theme, tone: Tone, shade: 'ink' | 'solid' = 'ink') {
  const isHue = (name: Tone): name is Hue => name in hues;
  return isHue(tone) ? hues[tone][shade] : colors[tone];
}

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  bold?: boolean;
  /** Digits of equal width, for figures that change or line up. */
  tabular?: boolean;
  /** Takes the rest of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align = 'left',
  bold,
  tabular,
  grow,
  style,
  ...rest
}: Props) {
  const toneStyles = useToneStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        bold && styles.bold,
        tabular && styles.tabular,
        grow && styles.grow,
        toneStyles[tone],
        styles[align],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  // Without `minWidth`, a browser lets one long word push out of its row.
  base: { flexShrink: 1, minWidth: 0 },
  bold: { fontWeight: '700' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useToneStyles = themedStyles((theme) => {
  const tones = [...colorTones, ...(Object.keys(theme.hues) as Hue[])];
  return Object.fromEntries(tones.map((tone) => [tone, { color: toneColor(theme, tone) }]));
});
