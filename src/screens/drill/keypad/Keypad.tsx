import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../../components/theme/useLayout';
import { space } from '../../../config/tokens';
import { KEY_GAP } from './Key';
import { KeyRow } from './KeyRow';
import { phoneRows, shortRows, type PadKey } from './keys';
import { usePadTouches } from './usePadTouches';

const KEY_HEIGHT = { min: 52, max: 88 };
/** What the header, the margins and the answer take from the window's height. */
const TAKEN = 136;
const LEGIBLE_LINE = 24;

/** Settled by the window and the drill's longest sum, so it is the same on every question. */
function usePadLayout(lines: number) {
  const { width, height } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const room = height - top - bottom - TAKEN;
  const beside = width > height && width >= 520;
  const spare = beside ? room + KEY_HEIGHT.min : Math.min(room * 0.45, room - lines * LEGIBLE_LINE);
  const cramped = room - lines * LEGIBLE_LINE < phoneRows.length * (KEY_HEIGHT.min + KEY_GAP);
  const rows = cramped && !beside ? shortRows : phoneRows;
  const fitting = Math.floor(spare / rows.length) - KEY_GAP;
  return { beside, rows, keyHeight: Math.min(KEY_HEIGHT.max, Math.max(KEY_HEIGHT.min, fitting)) };
}

interface Props {
  /** The question, which gets all the room that the keys leave. */
  children: ReactNode;
  /** How many lines the longest question needs. */
  lines: number;
  nextLabel: string;
  onKey: (key: PadKey) => void;
}

/** The keys, under the question in an upright window and beside it in a wide one. */
export function Keypad({ children, lines, nextLabel, onKey }: Props) {
  const { beside, rows, keyHeight } = usePadLayout(lines);
  const pad = useRef<View>(null);
  const [held, setHeld] = useState<PadKey | null>(null);
  const press = useCallback(
    (key: PadKey) => {
      setHeld(key);
      onKey(key);
    },
    [onKey],
  );
  const release = useCallback(() => setHeld(null), []);
  const touches = usePadTouches(pad, rows, press, release);

  return (
    <View {...touches} collapsable={false} style={[styles.surface, beside && styles.row]}>
      {children}
      <View
        ref={pad}
        collapsable={false}
        role="group"
        aria-label="Keypad"
        style={[styles.pad, beside ? styles.beside : styles.under]}
      >
        {rows.map((keys) => (
          <KeyRow
            key={keys[0]}
            keys={keys}
            heldKey={keys.find((key) => key === held)}
            keyHeight={keyHeight}
            nextLabel={nextLabel}
            onKey={onKey}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches through the page's margins, where the hand that holds the phone rests.
  surface: {
    flex: 1,
    gap: 2,
    marginHorizontal: -space.lg,
    marginVertical: -KEY_GAP / 2,
    paddingHorizontal: space.lg - KEY_GAP / 2,
    userSelect: 'none',
  },
  row: { flexDirection: 'row' },
  pad: { alignSelf: 'center' },
  under: { width: '100%', maxWidth: 520 },
  beside: { width: '42%', maxWidth: 420, marginLeft: space.sm },
});
