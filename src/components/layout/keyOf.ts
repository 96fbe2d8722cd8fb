import { isValidElement, type ReactNode } from 'react';

/** A key for a child's wrapper, so that the child keeps its state when its siblings change. */
export const keyOf = (child: ReactNode, index: number) =>
  (isValidElement(child) && child.key) || index;
