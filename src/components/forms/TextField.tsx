import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { space } from '../../config/tokens';
import { IconButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { useTheme } from '../theme/ThemeProvider';
import { Field, useInputLook, type FieldProps } from './Field';

interface Props extends FieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry' | 'editable'> {
  icon?: IconName;
  /** Hides what is typed, with an eye to show it. */
  secret?: boolean;
  /** An icon button inside the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  disabled,
  grow,
  icon,
  secret,
  trailing,
  onFocus,
  onBlur,
  ...input
}: Props) {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const look = useInputLook({ error, disabled }, focused);
  const button = secret ? (
    <IconButton
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={revealed ? 'Hide what you type' : 'Show what you type'}
      onPress={() => setRevealed(!revealed)}
    />
  ) : (
    trailing
  );
  return (
    <Field {...{ label, hideLabel, hint, error, grow }}>
      <View style={look.box}>
        {icon && <Icon name={icon} size={18} tone={focused ? 'link' : 'secondary'} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-disabled={disabled}
          accessibilityHint={error ?? hint}
          readOnly={disabled}
          placeholderTextColor={colors.placeholder}
          keyboardAppearance={scheme}
          {...(secret && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[look.input, input.multiline && styles.lines]}
        />
        {!!button && <View style={styles.button}>{button}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  lines: { minHeight: 144, maxHeight: 240, paddingVertical: space.md, textAlignVertical: 'top' },
  button: { marginRight: -10 },
});
