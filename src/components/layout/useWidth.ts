import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { sizes, space } from '../../config/tokens';

/** A view's own width. Until it is measured, a page's, which on a phone is usually right. */
export function useWidth() {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.floor(Math.min(window.width, sizes.page) - 2 * space.lg));
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen hidden behind another measures zero in a browser.
    if (layout.width > 0) setWidth(Math.floor(layout.width));
  };
  return { width, onLayout };
}
