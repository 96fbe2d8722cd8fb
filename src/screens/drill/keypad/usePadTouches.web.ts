import { useEffect, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

import { keyAt, type PadKey } from './keys';

/** What makes a key answer a screen reader, which may send only a click. */
export const activatedBy = (press: () => void) => ({ tabIndex: -1, onClick: press });

/** Presses keys as each finger or the mouse goes down. */
export function usePadTouches(
  pad: RefObject<View | null>,
  rows: PadKey[][],
  onDown: (key: PadKey) => void,
  onUp: () => void,
): ViewProps {
  useEffect(() => {
    const node: unknown = pad.current;
    if (!(node instanceof HTMLElement)) return;
    let pressedByMouse = false;

    const pressAt = ({ clientX, clientY }: Touch | MouseEvent) => {
      const key = keyAt(rows, node.getBoundingClientRect(), clientX, clientY);
      if (key !== undefined) onDown(key);
      return key !== undefined;
    };

    // React's own touch listeners are passive, and so could not cancel anything.
    const listening = new AbortController();
    const on = <Name extends keyof HTMLElementEventMap>(
      name: Name,
      handler: (event: HTMLElementEventMap[Name]) => void,
    ) => node.addEventListener(name, handler, { passive: false, signal: listening.signal });

    on('touchstart', (event) => {
      // No zoom from two thumbs, and no late click on whatever the last key brings up.
      if (event.cancelable) event.preventDefault();
      for (const touch of event.changedTouches) if (touch.target === event.target) pressAt(touch);
    });
    on('touchend', ({ touches }) => touches.length === 0 && onUp());
    on('touchcancel', onUp);
    on('mousedown', (event) => {
      event.preventDefault();
      pressedByMouse = event.button === 0 && pressAt(event);
    });
    on('mouseup', onUp);
    on('mouseleave', () => {
      pressedByMouse = false;
      onUp();
    });
    on('click', (event) => {
      if (pressedByMouse) event.stopPropagation();
      pressedByMouse = false;
    });
    return () => listening.abort();
  }, [pad, rows, onDown, onUp]);

  return {};
}
