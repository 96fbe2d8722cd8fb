import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { tabIcon, useTabLook } from '../../components/layout/tabs';
import { useAppSelector } from '../../store/hooks';
import { selectRun } from '../../store/slices/drill';
import { ChangePasswordScreen } from '../account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import { PictureLockScreen } from '../account/PictureLockScreen';
import { PrivacyScreen } from '../account/PrivacyScreen';
import { DrillScreen } from '../drill/DrillScreen';
import { ReplayScreen } from '../replay/ReplayScreen';
import { ResultScreen } from '../result/ResultScreen';
import { StudentHomeScreen } from '../student/home/StudentHomeScreen';
import { UploadsScreen } from '../student/home/UploadsScreen';
import { LeaderboardScreen } from '../student/leaderboard/LeaderboardScreen';
import { PracticeScreen } from '../student/practice/PracticeScreen';
import { HistoryScreen } from '../student/profile/HistoryScreen';
import { StudentProfileScreen } from '../student/profile/StudentProfileScreen';
import { Routed, useStackLook } from './Routed';
import type { StudentRoutes, StudentTabRoutes } from './routes';

const Stack = createNativeStackNavigator<StudentRoutes>();
const Tab = createBottomTabNavigator<StudentTabRoutes>();

function Tabs() {
  return (
    <Tab.Navigator {...useTabLook()}>
      <Tab.Screen name="Home" component={StudentHomeScreen} options={tabIcon('home')} />
      <Tab.Screen name="Practice" component={PracticeScreen} options={tabIcon('calculator')} />
      <Tab.Screen name="Leaderboard" component={LeaderboardScreen} options={tabIcon('trophy')} />
      <Tab.Screen name="Profile" component={StudentProfileScreen} options={tabIcon('person')} />
    </Tab.Navigator>
  );
}

export function StudentNavigator() {
  const drilling = useAppSelector((state) => selectRun(state) !== null);
  return (
    <Routed routes={[{ name: 'Tabs' }, ...(drilling ? [{ name: 'Drill' }] : [])]}>
      <Stack.Navigator screenOptions={useStackLook()}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Drill" component={DrillScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Uploads" component={UploadsScreen} />
        <Stack.Screen name="PictureLock" component={PictureLockScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Replay" component={ReplayScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </Routed>
  );
}
