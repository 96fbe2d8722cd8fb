import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { tabIcon } from '../../components/layout/tabs';
import { useStackProps, useTabProps } from './navigatorProps';
import { Routed } from './Routed';
import type { TeacherRoutes, TeacherTabRoutes } from './routes';

const Stack = createNativeStackNavigator<TeacherRoutes>();
const Tab = createBottomTabNavigator<TeacherTabRoutes>();

function Tabs() {
  return (
    <Tab.Navigator {...useTabProps()}>
      <Tab.Screen
        name="Batches"
        getComponent={() => require('../teacher/batches/BatchesScreen').BatchesScreen}
        options={tabIcon('people')}
      />
      <Tab.Screen
        name="Assignments"
        getComponent={() => require('../teacher/assignments/TaskListScreen').TaskListScreen}
        options={tabIcon('clipboard')}
      />
      <Tab.Screen
        name="Analytics"
        getComponent={() => require('../teacher/analytics/AnalyticsScreen').AnalyticsScreen}
        options={tabIcon('stats-chart')}
      />
      <Tab.Screen
        name="Profile"
        getComponent={() => require('../account/TeacherProfileScreen').TeacherProfileScreen}
        options={tabIcon('person')}
      />
    </Tab.Navigator>
  );
}

export function TeacherNavigator() {
  return (
    <Routed routes={[{ name: 'Tabs' }]}>
      <Stack.Navigator {...useStackProps()}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="Batch"
          getComponent={() => require('../teacher/batches/BatchScreen').BatchScreen}
        />
        <Stack.Screen
          name="BatchSettings"
          getComponent={() => require('../teacher/batches/BatchSettingsScreen').BatchSettingsScreen}
        />
        <Stack.Screen
          name="Syllabus"
          getComponent={() => require('../teacher/batches/SyllabusScreen').SyllabusScreen}
        />
        <Stack.Screen
          name="Student"
          getComponent={() => require('../teacher/students/StudentScreen').StudentScreen}
        />
        <Stack.Screen
          name="AddStudents"
          getComponent={() => require('../teacher/paperwork/AddStudentsScreen').AddStudentsScreen}
        />
        <Stack.Screen
          name="Reteach"
          getComponent={() => require('../teacher/mastery/ReteachScreen').ReteachScreen}
        />
        <Stack.Screen
          name="TaskEditor"
          getComponent={() => require('../teacher/editor/TaskEditorScreen').TaskEditorScreen}
        />
        <Stack.Screen
          name="Task"
          getComponent={() => require('../teacher/assignments/TaskScreen').TaskScreen}
        />
        <Stack.Screen
          name="Worksheet"
          getComponent={() => require('../teacher/paperwork/WorksheetScreen').WorksheetScreen}
        />
        <Stack.Screen
          name="Classroom"
          getComponent={() => require('../teacher/classroom/ClassroomScreen').ClassroomScreen}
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
