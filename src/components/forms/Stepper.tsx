import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../Button';
import { Field, useInputLook, type FieldProps } from './Field';

interface Props extends FieldProps {
  value: number;
  /** Always a whole number from `min` to `max`. */
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
}

function wholeNumber(typed: string): number | null {
  const text = typed.normalize('NFKC').trim();
  return /^\d+$/.test(text) ? Number(text) : null;
}

/** A whole number that can be stepped or typed. */
export function Stepper({ value, onChange, min, max, step = 1, ...field }: Props) {
  const { label, disabled } = field;
  // Kept apart from `value`, since the "1" on the way to "15" may be out of range.
  const [typed, setTyped] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  const [corrected, setCorrected] = useState(false);

  const number = typed === null ? value : wholeNumber(typed);
  const range = `Use a whole number from ${min} to ${max}.`;
  const hopeless = !!typed && (number === null || number > max);
  const error = hopeless ? range : field.error;
  const look = useInputLook({ error, disabled }, focused);

  const offer = (next: number) => {
    const allowed = Math.min(max, Math.max(min, next));
    if (allowed !== value) onChange(allowed);
    return allowed;
  };
  const stepTo = (next: number) => {
    setTyped(null);
    setCorrected(false);
    offer(next);
  };
  // Each key reports the nearest allowed value, because tapping Save on a phone blurs nothing.
  const type = (text: string) => {
    const next = wholeNumber(text);
    setTyped(text);
    setCorrected(next === null || offer(next) !== next);
  };

  return (
    <Field {...field} error={error} hint={corrected ? range : field.hint}>
      <View style={[look.box, styles.box]}>
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          disabled={disabled || value <= min}
          onPress={() => stepTo((Math.ceil(value / step) - 1) * step)}
        />
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-disabled={disabled}
          accessibilityHint={range}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          readOnly={disabled}
          value={typed ?? String(value)}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setTyped(null);
          }}
          style={[look.input, styles.number]}
        />
        <IconButton
          icon="add"
          label={`Increase ${label}`}
          disabled={disabled || value >= max}
          onPress={() => stepTo((Math.floor(value / step) + 1) * step)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 2 },
  number: { fontSize: 18, fontWeight: '700', textAlign: 'center', fontVariant: ['tabular-nums'] },
});
