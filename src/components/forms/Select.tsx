import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { space } from '../../config/tokens';
import { themedStyles } from '../theme/themedStyles';
import { systemFont } from '../theme/systemFont';
import { useTheme } from '../theme/ThemeProvider';
import { Field, useInputLook, type FieldProps } from './Field';
import type { Option, OptionValue } from './option';
import { PickerButton } from './PickerButton';

interface Props<T extends OptionValue> extends FieldProps {
  options: readonly Pick<Option<T>, 'value' | 'label'>[];
  value: NoInfer<T> | undefined;
  onChange: (value: NoInfer<T>) => void;
  /** Shown while `value` is none of the options. */
  placeholder?: string;
}

/** The system's own menu. On iOS that is a wheel, which opens beneath the field. */
export function Select<T extends OptionValue>({
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  ...field
}: Props<T>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const look = useInputLook(field, open);
  const chosen = options.findIndex((option) => option.value === value);

  // The picker deals in positions, because in a browser it turns every value into a string.
  const items = options.map(({ label }, index) => (
    <Picker.Item key={index} label={label} value={String(index)} />
  ));
  const shared = {
    selectedValue: String(chosen),
    onValueChange: (position: string) => {
      const option = options[Number(position)];
      if (option) onChange(option.value);
    },
    children:
      chosen < 0 ? [<Picker.Item key="none" label={placeholder} value="-1" />, ...items] : items,
  };

  if (Platform.OS === 'ios') {
    return (
      <Field {...field}>
        <PickerButton
          field={field}
          text={options[chosen]?.label ?? placeholder}
          open={open}
          onPress={() => setOpen(!open)}
        />
        {open && !field.disabled && <Picker {...shared} itemStyle={styles.wheel} />}
      </Field>
    );
  }
  return (
    <Field {...field}>
      <View style={[look.box, styles.box]}>
        <Picker
          {...shared}
          accessibilityLabel={field.label}
          mode="dropdown"
          enabled={!field.disabled}
          dropdownIconColor={colors.secondary}
          onFocus={() => setOpen(true)}
          onBlur={() => setOpen(false)}
          style={[look.input, Platform.OS === 'web' && styles.browserMenu]}
        />
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: { paddingHorizontal: Platform.OS === 'web' ? space.sm : 0 },
  wheel: { fontSize: 18, color: colors.text },
  browserMenu: { borderWidth: 0, fontFamily: systemFont, backgroundColor: colors.card },
}));
