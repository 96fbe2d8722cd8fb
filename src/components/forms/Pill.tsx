import { Platform, View } from 'react-native';

import { radius, sizes, space } from '../../config/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { themedStyles } from '../theme/themedStyles';
import { Touchable } from '../Touchable';
import type { Option, OptionValue } from './option';

interface Props {
  option: Option<OptionValue>;
  role: 'radio' | 'checkbox';
  shape: 'filter' | 'choice';
  chosen: boolean;
  onPress: () => void;
  disabled?: boolean;
  grow?: boolean;
}

/** One option of a filter or a choice. */
export function Pill({ option, role, shape, chosen, onPress, disabled, grow }: Props) {
  const styles = useStyles();
  const tone = chosen ? 'onBrand' : 'text';
  const tick = chosen ? 'checkbox' : 'square-outline';
  const icon = option.icon ?? (role === 'checkbox' ? tick : undefined);
  // In a browser, Pressable answers the space bar only when its role is button.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };
  const off = disabled || option.disabled;
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      aria-label={option.spokenLabel ?? option.label}
      disabled={off}
      {...(Platform.OS === 'web' && !off && { onKeyDown })}
      onPress={onPress}
      style={[styles.target, grow && styles.grow]}
    >
      <View style={[styles.face, styles[shape], chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={16} tone={chosen ? tone : 'secondary'} />}
        <Text
          variant="strong"
          tone={tone}
          align="center"
          numberOfLines={shape === 'filter' ? 1 : undefined}
          style={styles.label}
        >
          {option.label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    minWidth: sizes.target,
    maxWidth: '100%',
    minHeight: sizes.target,
    justifyContent: 'center',
    borderRadius: radius.well,
  },
  grow: { flexGrow: 1 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
  },
  filter: {
    minHeight: 36,
    maxWidth: 260,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  choice: {
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: radius.well,
    backgroundColor: colors.inset,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
  label: { fontSize: 14 },
}));
