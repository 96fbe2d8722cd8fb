import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The system answers asynchronously. Its last answer is kept so that later screens start right.
let reduced = false;

function subscribe(notify: () => void) {
  const update = (value: boolean) => {
    reduced = value === true;
    notify();
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return () => subscription.remove();
}

export const useReducedMotion = () => useSyncExternalStore(subscribe, () => reduced);
