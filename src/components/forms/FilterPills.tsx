import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../config/tokens';
import { Row } from '../layout/Stack';
import type { Option, OptionValue } from './option';
import { Pill } from './Pill';

interface Props<T extends OptionValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: NoInfer<T> | undefined;
  onChange: (value: NoInfer<T>) => void;
}

export function FilterPills<T extends OptionValue>({ label, options, value, onChange }: Props<T>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <Row role="radiogroup" aria-label={label} style={styles.pills}>
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            option={option}
            role="radio"
            shape="filter"
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row runs through the gutter, so that a pill cut by the screen's edge shows there are more.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  pills: { paddingHorizontal: space.lg },
});
