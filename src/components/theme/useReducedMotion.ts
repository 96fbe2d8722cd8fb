import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The system answers asynchronously. Its last answer is kept so that later screens start right.
let reduced = false;
const watchers = new Set<() => void>();

// One listener serves every watcher: react-native-web cannot tell two alike apart to remove them.
let listener: { remove(): void } | undefined;

function update(value: boolean) {
  reduced = value === true;
  watchers.forEach((notify) => notify());
}

function subscribe(notify: () => void) {
  if (watchers.size === 0) {
    void AccessibilityInfo.isReduceMotionEnabled().then(update);
    listener = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  }
  watchers.add(notify);
  return () => {
    watchers.delete(notify);
    if (watchers.size === 0) listener?.remove();
  };
}

export const useReducedMotion = () => useSyncExternalStore(subscribe, () => reduced);
