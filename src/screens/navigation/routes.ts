import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DrillPlan, Question } from '../../domain/model/question';
import type { TaskForm } from '../../domain/model/task';

export type EntranceRoutes = {
  Welcome: undefined;
  WhoIsPractising: undefined;
  Unlock: { uid: string };
  SignIn: { login?: string } | undefined;
  Register: undefined;
  Join: undefined;
  ForgotPassword: { login?: string } | undefined;
};

/** Screens that both roles have. */
export type CommonRoutes = {
  /** A student sees their own result here, and a teacher any student's, by name. */
  Result: { attemptId: string; studentName?: string; fresh?: boolean };
  Replay: { question: Question; given: number | null };
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export type StudentTabRoutes = {
  Home: undefined;
  Practice: undefined;
  Leaderboard: undefined;
  Profile: undefined;
};

export type StudentRoutes = CommonRoutes & {
  Tabs: NavigatorScreenParams<StudentTabRoutes> | undefined;
  /** Runs the drill that is in the store. */
  Drill: undefined;
  History: undefined;
  Uploads: undefined;
  PictureLock: undefined;
};

export type TeacherTabRoutes = {
  Batches: undefined;
  Assignments: undefined;
  Analytics: { batchId?: string } | undefined;
  Profile: undefined;
};

export type TeacherRoutes = CommonRoutes & {
  Tabs: NavigatorScreenParams<TeacherTabRoutes> | undefined;
  Batch: { batchId: string };
  BatchSettings: { batchId: string };
  Syllabus: { batchId: string };
  Student: { batchId: string; studentId: string };
  AddStudents: { batchId: string };
  Reteach: { batchId: string };
  /** `start` fills in a new task: from a batch, a duplicate or a group to reteach. */
  TaskEditor: { draftId?: string; start?: Partial<TaskForm> } | undefined;
  Task: { seriesId: string; taskId?: string };
  /** A published task's own questions, or fresh ones from a plan that can be adjusted. */
  Worksheet: { title?: string; plan?: DrillPlan; taskId?: string; batchId?: string } | undefined;
  Classroom: { batchId?: string } | undefined;
};

export type EntranceProps<Name extends keyof EntranceRoutes> = NativeStackScreenProps<
  EntranceRoutes,
  Name
>;
export type CommonProps<Name extends keyof CommonRoutes> = NativeStackScreenProps<
  CommonRoutes,
  Name
>;
export type StudentProps<Name extends keyof StudentRoutes> = NativeStackScreenProps<
  StudentRoutes,
  Name
>;
export type TeacherProps<Name extends keyof TeacherRoutes> = NativeStackScreenProps<
  TeacherRoutes,
  Name
>;
export type StudentTabProps<Name extends keyof StudentTabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<StudentTabRoutes, Name>,
  NativeStackScreenProps<StudentRoutes>
>;
export type TeacherTabProps<Name extends keyof TeacherTabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TeacherTabRoutes, Name>,
  NativeStackScreenProps<TeacherRoutes>
>;
