import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Key } from './Key';
import type { PadKey } from './keys';

interface Props {
  keys: PadKey[];
  /** Undefined unless it is one of `keys`, so that a press re-renders a single row. */
  heldKey: PadKey | undefined;
  keyHeight: number;
  nextLabel: string;
  onKey: (key: PadKey) => void;
}

export const KeyRow = memo(function KeyRow({ keys, heldKey, keyHeight, nextLabel, onKey }: Props) {
  const labels = { erase: 'Delete', next: nextLabel };
  return (
    <View style={styles.row}>
      {keys.map((key) => (
        <Key
          key={key}
          value={key}
          label={typeof key === 'number' ? String(key) : labels[key]}
          height={keyHeight}
          held={key === heldKey}
          onKey={onKey}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
