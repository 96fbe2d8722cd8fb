import { StyleSheet, View } from 'react-native';

import { brandColors, radius, sizes, space } from '../../config/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface BandPillProps {
  text: string;
  icon?: IconName;
  /** What a screen reader says in place of the text. */
  label?: string;
  /** Turns the pill amber. */
  urgent?: boolean;
  role?: 'timer';
  onPress?: () => void;
}

export function BandPill({ text, icon, label = text, urgent, role, onPress }: BandPillProps) {
  const tone = urgent ? 'onAccent' : 'onBrand';
  const look = [styles.pill, urgent && styles.urgent];
  const body = (
    <>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="strong" tone={tone} tabular numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={[look, styles.target]}>
      {body}
    </Touchable>
  ) : (
    <View accessible role={role ?? 'group'} aria-label={label} style={look}>
      {body}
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
  target: { minHeight: sizes.target },
});
