import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that content below the fold delays nothing above. */
export function Deferred({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
