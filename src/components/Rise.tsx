import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { glide } from './theme/glide';
import { useReducedMotion } from './theme/useReducedMotion';

/** Slides up into place when it first appears, unless motion is reduced. */
export function Rise({ from = 24, style, ...rest }: ViewProps & { from?: number }) {
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : from));

  useEffect(() => {
    if (still) return translateY.setValue(0);
    const slide = glide(translateY, 0);
    slide.start();
    return () => slide.stop();
  }, [still, translateY]);

  return <Animated.View {...rest} style={[style, { transform: [{ translateY }] }]} />;
}
