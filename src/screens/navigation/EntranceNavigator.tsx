import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { prepareEntrance } from '../../store/entrance';
import { useDevice, useHousehold } from '../../store/hooks';
import { Routed, useStackLook } from './Routed';
import type { EntranceRoutes } from './routes';

const Stack = createNativeStackNavigator<EntranceRoutes>();

export function EntranceNavigator() {
  const household = useHousehold();
  const hasStudents = useDevice(({ members }) => members.some(({ role }) => role === 'student'));
  const endedLogin = useDevice((state) => state.endedLogin);
  useEffect(() => prepareEntrance(household), [household]);

  const first = { name: hasStudents ? 'WhoIsPractising' : 'Welcome' };
  const again = endedLogin ? [{ name: 'SignIn', params: { login: endedLogin } }] : [];
  return (
    <Routed routes={[first, ...again]}>
      <Stack.Navigator screenOptions={useStackLook()}>
        {hasStudents && (
          <Stack.Screen
            name="WhoIsPractising"
            getComponent={() => require('../account/WhoIsPractisingScreen').WhoIsPractisingScreen}
          />
        )}
        <Stack.Screen
          name="Welcome"
          getComponent={() => require('../account/StartScreen').StartScreen}
        />
        <Stack.Screen
          name="Unlock"
          getComponent={() => require('../account/UnlockScreen').UnlockScreen}
        />
        <Stack.Screen
          name="SignIn"
          getComponent={() => require('../account/SignInScreen').SignInScreen}
        />
        <Stack.Screen
          name="Register"
          getComponent={() => require('../account/RegisterScreen').RegisterScreen}
        />
        <Stack.Screen
          name="Join"
          getComponent={() => require('../account/JoinScreen').JoinScreen}
        />
        <Stack.Screen
          name="ForgotPassword"
          getComponent={() => require('../account/ForgotPasswordScreen').ForgotPasswordScreen}
        />
      </Stack.Navigator>
    </Routed>
  );
}
