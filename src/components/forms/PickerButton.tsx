import { Keyboard } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useInputLook, type FieldProps } from './Field';

interface Props {
  field: FieldProps;
  text: string;
  icon?: IconName;
  /** Whether the picker is open beneath it. */
  open?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens one of the system's pickers. */
export function PickerButton({ field, text, icon, open, onPress }: Props) {
  const { box } = useInputLook(field, open);
  const press = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Touchable
      aria-label={field.label}
      aria-valuetext={text}
      aria-expanded={open}
      disabled={field.disabled}
      onPress={press}
      style={box}
    >
      {icon && <Icon name={icon} size={18} />}
      <Text grow>{text}</Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
    </Touchable>
  );
}
