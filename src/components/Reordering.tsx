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
/** A row that comes from far away starts only this many places off, so that it can be followed. */
const LONGEST_MOVE = 6;

const EarlierOrder = createContext<RefObject<string[]>>({ current: [] });

/** Lets the `MovingRow`s inside it slide to their new places, even from one card to another. */
export function Reordering({ ids, children }: { ids: string[]; children: ReactNode }) {
  const earlier = useRef(ids);
  // This runs after the rows' own effects, which therefore still see the order before.
  useLayoutEffect(() => {
    earlier.current = ids;
  });
  return <EarlierOrder value={earlier}>{children}</EarlierOrder>;
}

export function MovingRow({
  id,
  place,
  style,
  ...rest
}: ViewProps & { id: string; place: number }) {
  const earlier = use(EarlierOrder);
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));
  const height = useRef(56);

  useLayoutEffect(() => {
    const from = earlier.current.indexOf(id);
    if (still || from < 0 || from === place) return;
    const places = Math.max(-LONGEST_MOVE, Math.min(LONGEST_MOVE, from - place));
    offset.setValue(places * height.current);
    glide(offset, 0, MOVE_MS).start();
  }, [earlier, id, place, still, offset]);

  return (
    <Animated.View
      {...rest}
      onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
      style={[style, { transform: [{ translateY: offset }] }]}
    />
  );
}
