import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { prepareEntrance } from '../../store/entrance';
import { useDevice, useHousehold } from '../../store/hooks';
import { ForgotPasswordScreen } from '../account/ForgotPasswordScreen';
import { JoinScreen } from '../account/JoinScreen';
import { RegisterScreen } from '../account/RegisterScreen';
import { SignInScreen } from '../account/SignInScreen';
import { StartScreen } from '../account/StartScreen';
import { UnlockScreen } from '../account/UnlockScreen';
import { WhoIsPractisingScreen } from '../account/WhoIsPractisingScreen';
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
        {hasStudents && <Stack.Screen name="WhoIsPractising" component={WhoIsPractisingScreen} />}
        <Stack.Screen name="Welcome" component={StartScreen} />
        <Stack.Screen name="Unlock" component={UnlockScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </Stack.Navigator>
    </Routed>
  );
}
