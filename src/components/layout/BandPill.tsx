import { StyleSheet, View } from 'react-native';

import { brandColors, radius, space } from '../../config/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface Props {
  text: string;
  icon: IconName;
  /** The accessibility label, which replaces `text` for a screen reader. */
  label: string;
  /** Turns the pill amber. */
  urgent: boolean;
}

export function BandPill({ text, icon, label, urgent }: Props) {
  const tone = urgent ? 'onAccent' : 'onBrand';
  return (
    <View accessible role="timer" aria-label={label} style={[styles.pill, urgent && styles.urgent]}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="strong" tone={tone} tabular numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: brandColors.glass,
  },
  urgent: { backgroundColor: brandColors.accent },
});
