import { NavigationContainer, type InitialState } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useNavigationTheme } from '../../components/theme/useNavigationTheme';
import { useReducedMotion } from '../../components/theme/useReducedMotion';

/** A navigation container that opens on the last of `routes`, with the others behind it. */
export function Routed({
  routes,
  children,
}: Pick<InitialState, 'routes'> & { children: ReactNode }) {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      initialState={{ routes }}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}

export function useStackLook(): NativeStackNavigationOptions {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return { headerShown: false, animation, animationDuration: 200 };
}
