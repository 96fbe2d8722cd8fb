import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { formatDate, formatTime } from '../../domain/format';
import { useTheme } from '../theme/ThemeProvider';
import { onDay, toTheMinute, type DateTimeProps } from './dateTime';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

export function DateTimeField({
  value,
  onChange,
  mode = 'datetime',
  min,
  max,
  ...field
}: DateTimeProps) {
  const { scheme, colors } = useTheme();
  const [open, setOpen] = useState(false);
  const calendar = {
    value: new Date(value),
    minimumDate: min === undefined ? undefined : new Date(min),
    maximumDate: max === undefined ? undefined : new Date(max),
  };

  // Android has no picker for both, so it asks for the day and then the time.
  const askOnAndroid = () =>
    DateTimePickerAndroid.open({
      ...calendar,
      mode: 'date',
      onValueChange: (_, day) => {
        const moved = onDay(day.getTime(), value);
        if (mode === 'date') return onChange(moved);
        DateTimePickerAndroid.open({
          value: new Date(moved),
          mode: 'time',
          onValueChange: (_event, time) => onChange(toTheMinute(onDay(moved, time.getTime()))),
        });
      },
    });

  return (
    <Field {...field}>
      <PickerButton
        field={field}
        icon="calendar-outline"
        text={mode === 'date' ? formatDate(value) : `${formatDate(value)}, ${formatTime(value)}`}
        {...(Platform.OS === 'android'
          ? { onPress: askOnAndroid }
          : { open, onPress: () => setOpen(!open) })}
      />
      {open && !field.disabled && (
        <DateTimePicker
          {...calendar}
          mode={mode}
          display="inline"
          themeVariant={scheme}
          accentColor={colors.link}
          onValueChange={(_, picked) =>
            onChange(
              mode === 'date' ? onDay(picked.getTime(), value) : toTheMinute(picked.getTime()),
            )
          }
          style={styles.calendar}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
