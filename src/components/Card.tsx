import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { brandColors, radius, sizes, space, type Gap, type Hue } from '../config/tokens';
import { themedStyles } from './theme/themedStyles';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

interface Surface {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface CardProps extends Surface {
  gap?: Gap;
  hue?: Hue;
  /** Makes the card one button, which must then hold no other control. */
  onPress?: () => void;
  label?: string;
  testID?: string;
}

export function Card({ gap = 'md', hue, onPress, label, style, ...rest }: CardProps) {
  const styles = useStyles();
  const { hues } = useTheme();
  const tint = hue && { backgroundColor: hues[hue].wash, borderColor: hues[hue].wash };
  const look = [styles.card, { gap: space[gap] }, tint, style];
  if (!onPress) return <View style={look} {...rest} />;
  return <Touchable aria-label={label} onPress={() => onPress()} style={look} {...rest} />;
}

/** The brand's diagonal gradient, as a ground for `onBrand` text. */
export function NavyGround(props: Surface) {
  return (
    <LinearGradient
      colors={[brandColors.brand, brandColors.brandBright]}
      start={{ x: 0.4, y: 0.1 }}
      end={{ x: 0.6, y: 1 }}
      {...props}
    />
  );
}

export function NavyCard({ children, style }: Surface) {
  return <NavyGround style={[useStyles().navy, style]}>{children}</NavyGround>;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    minHeight: sizes.target,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  navy: { gap: space.md, padding: space.lg, borderRadius: radius.hero },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
}));
