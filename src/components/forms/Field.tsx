import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { motion, radius, sizes, space } from '../../config/tokens';
import { Icon } from '../Icon';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../Text';
import { themedStyles } from '../theme/themedStyles';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

/** A control under its capital label, with its hint or error beneath. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <Stack grow={grow} style={styles.field}>
      {!hideLabel && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Row gap="xs" role="alert">
          <Icon name="alert-circle" size={16} tone="bad" />
          <Text variant="small" tone="bad" bold>
            {error}
          </Text>
        </Row>
      ) : (
        !!hint && (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

/** The outlined box that every kind of input shares, and the text inside it. */
export function useInputLook(
  { error, disabled }: Pick<FieldProps, 'error' | 'disabled'>,
  focused = false,
) {
  const styles = useStyles();
  const box: StyleProp<ViewStyle> = [
    styles.box,
    focused && styles.focused,
    !!error && styles.wrong,
    focused && !!error && styles.focusedWrong,
    disabled && styles.disabled,
  ];
  return { box, input: styles.input };
}

const useStyles = themedStyles(({ colors, hues }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.well,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  wrong: { borderColor: hues.bad.ink },
  focusedWrong: { boxShadow: `0 0 0 1px ${hues.bad.ink}` },
  disabled: { opacity: motion.disabledOpacity },
  // The box shows the focus. Under 16, Safari zooms in on a field.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
