import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { tabIcon, useTabLook } from '../../components/layout/tabs';
import { ChangePasswordScreen } from '../account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import { PrivacyScreen } from '../account/PrivacyScreen';
import { TeacherProfileScreen } from '../account/TeacherProfileScreen';
import { ReplayScreen } from '../replay/ReplayScreen';
import { ResultScreen } from '../result/ResultScreen';
import { AnalyticsScreen } from '../teacher/analytics/AnalyticsScreen';
import { TaskListScreen } from '../teacher/assignments/TaskListScreen';
import { TaskScreen } from '../teacher/assignments/TaskScreen';
import { BatchScreen } from '../teacher/batches/BatchScreen';
import { BatchSettingsScreen } from '../teacher/batches/BatchSettingsScreen';
import { BatchesScreen } from '../teacher/batches/BatchesScreen';
import { SyllabusScreen } from '../teacher/batches/SyllabusScreen';
import { ClassroomScreen } from '../teacher/classroom/ClassroomScreen';
import { TaskEditorScreen } from '../teacher/editor/TaskEditorScreen';
import { ReteachScreen } from '../teacher/mastery/ReteachScreen';
import { AddStudentsScreen } from '../teacher/paperwork/AddStudentsScreen';
import { WorksheetScreen } from '../teacher/paperwork/WorksheetScreen';
import { StudentScreen } from '../teacher/students/StudentScreen';
import { Routed, useStackLook } from './Routed';
import type { TeacherRoutes, TeacherTabRoutes } from './routes';

const Stack = createNativeStackNavigator<TeacherRoutes>();
const Tab = createBottomTabNavigator<TeacherTabRoutes>();

function Tabs() {
  return (
    <Tab.Navigator {...useTabLook()}>
      <Tab.Screen name="Batches" component={BatchesScreen} options={tabIcon('people')} />
      <Tab.Screen name="Assignments" component={TaskListScreen} options={tabIcon('clipboard')} />
      <Tab.Screen name="Analytics" component={AnalyticsScreen} options={tabIcon('stats-chart')} />
      <Tab.Screen name="Profile" component={TeacherProfileScreen} options={tabIcon('person')} />
    </Tab.Navigator>
  );
}

export function TeacherNavigator() {
  return (
    <Routed routes={[{ name: 'Tabs' }]}>
      <Stack.Navigator screenOptions={useStackLook()}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Batch" component={BatchScreen} />
        <Stack.Screen name="BatchSettings" component={BatchSettingsScreen} />
        <Stack.Screen name="Syllabus" component={SyllabusScreen} />
        <Stack.Screen name="Student" component={StudentScreen} />
        <Stack.Screen name="AddStudents" component={AddStudentsScreen} />
        <Stack.Screen name="Reteach" component={ReteachScreen} />
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        <Stack.Screen name="Task" component={TaskScreen} />
        <Stack.Screen name="Worksheet" component={WorksheetScreen} />
        <Stack.Screen name="Classroom" component={ClassroomScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Replay" component={ReplayScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </Routed>
  );
}
