import { ActivityIndicator, View } from 'react-native';

import { radius, sizes, space } from '../config/tokens';
import { Icon, type IconName } from './Icon';
import { Text, toneColor } from './Text';
import { themedStyles } from './theme/themedStyles';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

const TONES = {
  primary: 'onBrand',
  secondary: 'link',
  quiet: 'link',
  danger: 'onBrand',
  dangerQuiet: 'bad',
  accent: 'onAccent',
  glass: 'onBrand',
} as const;

interface Common {
  label: string;
  onPress: () => void;
  /** `accent` and `glass` are for navy grounds. */
  variant?: keyof typeof TONES;
  disabled?: boolean;
  testID?: string;
}

interface ButtonProps extends Common {
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  compact?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
  /** Caps the label's system font scale, for a button whose width cannot grow. */
  maxFontSizeMultiplier?: number;
}

/** What a component needs to draw a button of its own. */
export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'busy' | 'disabled'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  compact,
  grow,
  spokenLabel,
  maxFontSizeMultiplier = 2,
  testID,
}: ButtonProps) {
  const styles = useStyles();
  const theme = useTheme();
  const tone = TONES[variant];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, styles[variant], compact && styles.compact, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={toneColor(theme, tone)} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text
        variant="strong"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={compact && styles.compactLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export interface IconButtonProps extends Common {
  icon: IconName;
  /** A small count on the corner. Say it in `label` too. */
  badge?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'quiet',
  badge = 0,
  ...rest
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.round, styles[variant]]}
      {...rest}
    >
      <Icon name={icon} size={22} tone={TONES[variant]} />
      {badge > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="caption" tone="onAccent" align="center" bold maxFontSizeMultiplier={1.2}>
            {badge > 9 ? '9+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, hues }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: sizes.target, minWidth: sizes.target, gap: 6, paddingHorizontal: space.md },
  compactLabel: { fontSize: 14 },
  grow: { flexGrow: 1, flexShrink: 1 },
  round: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.link },
  quiet: {},
  danger: { backgroundColor: colors.danger },
  dangerQuiet: { backgroundColor: hues.bad.wash },
  accent: { backgroundColor: colors.accent },
  glass: { backgroundColor: colors.glass },
}));
