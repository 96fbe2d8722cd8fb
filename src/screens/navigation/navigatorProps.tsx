import type { ReactElement } from 'react';

import { useTabLook } from '../../components/layout/tabs';
import { FocusedStoreProvider } from './FocusedStoreProvider';
import { useStackLook } from './Routed';

interface LayoutProps {
  children: ReactElement;
}

function renderWithFocusedStore({ children }: LayoutProps) {
  return <FocusedStoreProvider>{children}</FocusedStoreProvider>;
}

/** Props for the stack navigator of a signed-in account. */
export function useStackProps() {
  return { screenOptions: useStackLook(), screenLayout: renderWithFocusedStore };
}

/** Props for the tab navigator of a signed-in account. */
export function useTabProps() {
  const { screenOptions, screenLayout } = useTabLook();
  return {
    screenOptions,
    screenLayout: (props: LayoutProps) => renderWithFocusedStore({ children: screenLayout(props) }),
  };
}
