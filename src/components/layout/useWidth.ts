import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { sizes, space } from '../../config/tokens';

/** A view's own width. Until it is measured, a page's, which on a phone is usually right. */
export function useWidth() {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen hidden behind another measures zero in a browser.
    if (layout.width > 0) setMeasured(Math.floor(layout.width));
  };
  return { width: measured ?? Math.min(window.width, sizes.page) - 2 * space.lg, onLayout };
}
