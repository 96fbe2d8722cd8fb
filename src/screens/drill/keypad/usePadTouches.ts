import { useRef, type RefObject } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';

import { keyAt, type PadKey } from './keys';

/** What makes a key answer a screen reader, which sends no touch. */
export const activatedBy = (press: () => void): ViewProps => ({
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityAction: press,
  onAccessibilityTap: press,
});

/**
 * Presses keys on touch-down, and returns the handlers for a view around the pad.
 *
 * The responder system grants one view at a time, and Android sends every later finger to the view
 * that the first one landed on, even a thumb resting beside the pad. So touches are taken as they
 * bubble, and the key is found from where the finger is.
 */
export function usePadTouches(
  pad: RefObject<View | null>,
  rows: PadKey[][],
  onDown: (key: PadKey) => void,
  onUp: () => void,
): ViewProps {
  // iOS reports fingers that land together once for each view that they touch.
  const landedAt = useRef(new Map<string, number>());

  function onTouchStart({ nativeEvent }: GestureResponderEvent) {
    for (const { identifier, timestamp, pageX, pageY } of nativeEvent.changedTouches) {
      if (landedAt.current.get(identifier) === timestamp) continue;
      landedAt.current.set(identifier, timestamp);
      pad.current?.measure((_x, _y, width, height, left, top) => {
        const key = keyAt(rows, { left, top, width, height }, pageX, pageY);
        if (key !== undefined) onDown(key);
      });
    }
  }

  function onTouchEnd({ nativeEvent }: GestureResponderEvent) {
    const latest = Math.max(...landedAt.current.values());
    const lifted = nativeEvent.changedTouches.map(({ identifier }) => identifier);
    if (lifted.some((finger) => landedAt.current.get(finger) === latest)) onUp();
  }

  return { onTouchStart, onTouchEnd, onTouchCancel: onUp };
}
