import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../../config/tokens';
import { useWidth } from '../layout/useWidth';
import { useReducedMotion } from '../theme/useReducedMotion';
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
  const scrollRef = useRef<ScrollView>(null);
  const rowRef = useRef<View>(null);
  const selectedPillRef = useRef<View>(null);
  const { width: viewportWidth, onLayout } = useWidth();
  const isMotionReduced = useReducedMotion();

  // Centres the selected pill, which can otherwise be outside the viewport.
  useEffect(() => {
    if (!rowRef.current) return;
    selectedPillRef.current?.measureLayout(rowRef.current, (left, _top, pillWidth) => {
      const x = Math.max(0, left - (viewportWidth - pillWidth) / 2);
      scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
    });
  }, [value, viewportWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={onLayout}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View ref={rowRef} role="radiogroup" aria-label={label} style={styles.pills}>
        {options.map((option) => (
          <View
            key={String(option.value)}
            ref={option.value === value ? selectedPillRef : undefined}
          >
            <Pill
              option={option}
              role="radio"
              shape="filter"
              chosen={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row runs through the gutter, so that a pill cut by the screen's edge shows there are more.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  pills: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
});
