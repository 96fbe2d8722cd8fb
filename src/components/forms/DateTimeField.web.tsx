import { useState } from 'react';
import { View } from 'react-native';

import { sizes } from '../../config/tokens';
import { localDay, localDayStart } from '../../domain/format';
import type { Millis } from '../../domain/model/time';
import { systemFont } from '../theme/systemFont';
import { useTheme } from '../theme/ThemeProvider';
import { onDay, type DateTimeProps } from './dateTime';
import { Field, useInputLook } from './Field';

// A year passes through 0002, 0020 and 0202 as it is typed.
const WHOLE_YEAR = /^[1-9]\d{3}-/;

export function DateTimeField({
  value,
  onChange,
  mode = 'datetime',
  min,
  max,
  ...field
}: DateTimeProps) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  const { box } = useInputLook(field, focused);

  const written = (day: string, time: string) => (mode === 'date' ? day : `${day}T${time}`);
  const read = (text: string): Millis =>
    mode === 'date' ? onDay(localDayStart(text), value) : new Date(text).getTime();

  return (
    <Field {...field}>
      <View style={box}>
        <input
          type={mode === 'date' ? 'date' : 'datetime-local'}
          aria-label={field.label}
          aria-invalid={!!field.error}
          required
          disabled={field.disabled}
          min={min === undefined ? undefined : written(localDay(min), '00:00')}
          max={written(max === undefined ? '9999-12-31' : localDay(max), '23:59')}
          value={halfTyped ?? written(localDay(value), new Date(value).toTimeString().slice(0, 5))}
          onChange={({ target: { value: text } }) => {
            const whole = WHOLE_YEAR.test(text);
            setHalfTyped(whole ? null : text);
            if (whole) onChange(read(text));
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setHalfTyped(null);
          }}
          style={{ ...bare, color: colors.text }}
        />
      </View>
    </Field>
  );
}

const bare = {
  flex: 1,
  minWidth: 0,
  height: sizes.control - 2,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: systemFont,
  fontSize: 16,
};
