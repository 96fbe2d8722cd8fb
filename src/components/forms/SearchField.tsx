import { IconButton } from '../Button';
import { TextField } from './TextField';

interface Props {
  /** Also the placeholder, such as "Search students". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  grow?: boolean;
}

export function SearchField(props: Props) {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      {...props}
      hideLabel
      role="searchbox"
      icon="search"
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" label="Clear" onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
