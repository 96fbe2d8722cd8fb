import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { tabIcon } from '../../components/layout/tabs';
import { useAppSelector } from '../../store/hooks';
import { selectRun } from '../../store/slices/drill';
import { useStackProps, useTabProps } from './navigatorProps';
import { Routed } from './Routed';
import type { StudentRoutes, StudentTabRoutes } from './routes';

const Stack = createNativeStackNavigator<StudentRoutes>();
const Tab = createBottomTabNavigator<StudentTabRoutes>();

function Tabs() {
  return (
    <Tab.Navigator {...useTabProps()}>
      <Tab.Screen
        name="Home"
        getComponent={() => require('../student/home/StudentHomeScreen').StudentHomeScreen}
        options={tabIcon('home')}
      />
      <Tab.Screen
        name="Practice"
        getComponent={() => require('../student/practice/PracticeScreen').PracticeScreen}
        options={tabIcon('calculator')}
      />
      <Tab.Screen
        name="Leaderboard"
        getComponent={() => require('../student/leaderboard/LeaderboardScreen').LeaderboardScreen}
        options={tabIcon('trophy')}
      />
      <Tab.Screen
        name="Profile"
        getComponent={() => require('../student/profile/StudentProfileScreen').StudentProfileScreen}
        options={tabIcon('person')}
      />
    </Tab.Navigator>
  );
}

export function StudentNavigator() {
  const drilling = useAppSelector((state) => selectRun(state) !== null);
  return (
    <Routed routes={[{ name: 'Tabs' }, ...(drilling ? [{ name: 'Drill' }] : [])]}>
      <Stack.Navigator {...useStackProps()}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="Drill"
          getComponent={() => require('../drill/DrillScreen').DrillScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="History"
          getComponent={() => require('../student/profile/HistoryScreen').HistoryScreen}
        />
        <Stack.Screen
          name="Uploads"
          getComponent={() => require('../student/home/UploadsScreen').UploadsScreen}
        />
        <Stack.Screen
          name="PictureLock"
          getComponent={() => require('../account/PictureLockScreen').PictureLockScreen}
        />
        <Stack.Screen
          name="Result"
          getComponent={() => require('../result/ResultScreen').ResultScreen}
        />
        <Stack.Screen
          name="Replay"
          getComponent={() => require('../replay/ReplayScreen').ReplayScreen}
        />
        <Stack.Screen
          name="ChangePassword"
          getComponent={() => require('../account/ChangePasswordScreen').ChangePasswordScreen}
        />
        <Stack.Screen
          name="DeleteAccount"
          getComponent={() => require('../account/DeleteAccountScreen').DeleteAccountScreen}
        />
        <Stack.Screen
          name="Privacy"
          getComponent={() => require('../account/PrivacyScreen').PrivacyScreen}
        />
      </Stack.Navigator>
    </Routed>
  );
}
