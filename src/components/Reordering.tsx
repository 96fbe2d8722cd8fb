import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { Animated, type ViewProps } from 'react-native';

import { glide } from './theme/glide';
import { useReducedMotion } from './theme/useReducedMotion';

const MOVE_MS = 450;
/** A row starts at most this many rows from its new index, so that the eye can follow it. */
const MAX_ROW_DISTANCE = 6;
/** An estimate suffices for where a slide starts, and avoids a layout event from every row. */
const ESTIMATED_ROW_HEIGHT = 56;

const PreviousOrderContext = createContext<RefObject<string[]>>({ current: [] });

/** Lets the `MovingRow`s inside it slide to their new indexes, even from one card to another. */
export function Reordering({ ids, children }: { ids: string[]; children: ReactNode }) {
  const previousIds = useRef(ids);
  // This runs after the rows' own effects, which therefore still see the previous order.
  useLayoutEffect(() => {
    previousIds.current = ids;
  });
  return <PreviousOrderContext value={previousIds}>{children}</PreviousOrderContext>;
}

export function MovingRow({
  id,
  index,
  style,
  ...rest
}: ViewProps & { id: string; index: number }) {
  const previousIds = use(PreviousOrderContext);
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));

  useLayoutEffect(() => {
    const previousIndex = previousIds.current.indexOf(id);
    if (isMotionReduced || previousIndex < 0 || previousIndex === index) return;
    const distance = Math.max(-MAX_ROW_DISTANCE, Math.min(MAX_ROW_DISTANCE, previousIndex - index));
    offset.setValue(distance * ESTIMATED_ROW_HEIGHT);
    glide(offset, 0, MOVE_MS).start();
  }, [previousIds, id, index, isMotionReduced, offset]);

  return <Animated.View {...rest} style={[style, { transform: [{ translateY: offset }] }]} />;
}
