import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { motion } from '../config/tokens';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that is tapped: a button, unless given another role, that fades. */
export function Touchable({ style, ...rest }: Props) {
  const dimmed = rest.disabled && !rest['aria-busy'];
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, dimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: motion.pressedOpacity },
  dimmed: { opacity: motion.disabledOpacity },
});
