import { createContext, use, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Student, Teacher, User } from '../domain/model/user';
import type { Household } from './household';
import type { Session } from './session';
import type { DeviceState } from './slices/device';
import type { AppDispatch, RootState } from './store';

export const HouseholdContext = createContext<Household | null>(null);
export const SessionContext = createContext<Session | null>(null);

function present<T>(value: T | null | false, what: string): T {
  if (!value) throw new Error(`This screen needs ${what}.`);
  return value;
}

export const useHousehold = () => present(use(HouseholdContext), 'the household');
export const useSession = () => present(use(SessionContext), 'a signed-in account');

export function useDevice<T>(select: (state: DeviceState) => T): T {
  const { store } = useHousehold();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useUser = (): User =>
  present(
    useAppSelector((state) => state.account.user),
    'a user',
  );

export function useStudent(): Student {
  const user = useUser();
  return present(user.role === 'student' && user, 'a student');
}

export function useTeacher(): Teacher {
  const user = useUser();
  return present(user.role === 'teacher' && user, 'a teacher');
}
