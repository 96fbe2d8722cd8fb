import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** While `guarded`, holds back every way off the screen: the header, Android's button, iOS's swipe. */
export function useLeaveGuard(guarded: boolean) {
  const navigation = useNavigation();
  const [held, hold] = useState<NavigationAction | null>(null);
  const lifted = useRef(false);

  usePreventRemove(guarded, ({ data: { action } }) =>
    lifted.current ? navigation.dispatch(action) : hold(action),
  );

  return {
    asking: held !== null,
    stay: () => hold(null),
    leave() {
      hold(null);
      if (held) navigation.dispatch(held);
    },
    /** For when the work has been saved, and the screen leaves of its own accord. */
    lift() {
      lifted.current = true;
      hold(null);
    },
  };
}
