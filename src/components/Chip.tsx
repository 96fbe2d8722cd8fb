import { StyleSheet, View } from 'react-native';

import { radius, space, type Hue } from '../config/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';

export interface ChipProps {
  label: string;
  hue?: Hue;
  icon?: IconName;
}

/** A status in a word or two. */
export function Chip({ label, hue = 'neutral', icon }: ChipProps) {
  const { wash } = useTheme().hues[hue];
  return (
    <View style={[styles.chip, { backgroundColor: wash }]}>
      {icon && <Icon name={icon} size={13} tone={hue} />}
      <Text variant="caption" tone={hue} bold>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
});
