import { Animated, Easing, Platform } from 'react-native';

import { motion } from '../../config/tokens';

/** The app's one way of moving an opacity or a transform. A browser has no native driver. */
export const glide = (value: Animated.Value, toValue: number, duration: number = motion.slideMs) =>
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.quad),
    isInteraction: false,
    useNativeDriver: Platform.OS !== 'web',
  });
