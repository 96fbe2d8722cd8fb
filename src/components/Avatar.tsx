import { StyleSheet, View } from 'react-native';

import { radius, type Hue } from '../config/tokens';
import { Icon } from './Icon';
import { initialsOf } from './initials';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';

const HUES: Hue[] = ['green', 'orange', 'violet', 'blue', 'amber', 'pink', 'indigo', 'teal'];

/** A name keeps its hue on every screen and device. */
function hueOf(name: string): Hue {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return HUES[sum % HUES.length] ?? 'blue';
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const hue = hueOf(name);
  const { wash } = useTheme().hues[hue];
  const initials = initialsOf(name);
  const fontSize = Math.max(12, Math.round(size * 0.38));
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: wash }]}>
      {initials ? (
        <Text
          variant="figure"
          tone={hue}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} tone={hue} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
