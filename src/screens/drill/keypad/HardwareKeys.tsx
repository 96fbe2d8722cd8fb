import { useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { digitsIn, type DrillKey } from './keys';

/** Backspace is seen only if it has something to delete. */
const SPARE = ' '.repeat(500);

/**
 * A phone hands hardware keys only to a focused text field, so this is an unseen one that raises no
 * keyboard. Its text is never set from here, since that would race with a quick typist.
 */
export function HardwareKeys({ onKey }: { onKey: (key: DrillKey) => void }) {
  const field = useRef<TextInput>(null);
  const previous = useRef(SPARE);

  function readChange(text: string) {
    const before = previous.current;
    previous.current = text;
    const added = text.length - before.length;
    if (added < 0) return onKey('erase');
    const at = [...text].findIndex((character, index) => character !== before[index]);
    for (const digit of digitsIn(text.slice(at, at + added))) onKey(digit);
  }

  return (
    <TextInput
      ref={field}
      testID="hardware-keys"
      aria-hidden
      autoFocus
      showSoftInputOnFocus={false}
      autoCorrect={false}
      autoComplete="off"
      spellCheck={false}
      caretHidden
      contextMenuHidden
      defaultValue={SPARE}
      submitBehavior="submit"
      onFocus={() => field.current?.setSelection(previous.current.length, previous.current.length)}
      onChangeText={readChange}
      onSubmitEditing={() => onKey('next')}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
