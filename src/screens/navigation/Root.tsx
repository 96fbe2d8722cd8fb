import { useEffect } from 'react';
import { Provider } from 'react-redux';

import { messageFor } from '../../api/failure';
import { Button } from '../../components/Button';
import { Page } from '../../components/layout/Page';
import { createLazyModuleHook } from '../../components/lazyModule';
import { Notice } from '../../components/Notice';
import { ToastProvider } from '../../components/overlays/Toast';
import { Skeleton } from '../../components/Skeleton';
import { ThemeProvider } from '../../components/theme/ThemeProvider';
import {
  SessionContext,
  useAppSelector,
  useDevice,
  useHousehold,
  useSession,
} from '../../store/hooks';
import { selectOffline } from '../../store/slices/account';
import { selectActiveMember } from '../../store/slices/device';
import { UsernameScreen } from '../account/UsernameScreen';
import { EntranceNavigator } from './EntranceNavigator';
import { StudentNavigator } from './StudentNavigator';
import { useSplashHidden } from './useSplashHidden';

const useTeacherModule = createLazyModuleHook(() => import('./TeacherNavigator'));

export function Root() {
  const household = useHousehold();
  const theme = useDevice((state) => state.theme);
  const session = useDevice((state) => (state.activeUid ? household.activeSession() : undefined));
  useSplashHidden();

  return (
    <ThemeProvider choice={theme}>
      <ToastProvider>
        {session ? (
          <SessionContext key={session.uid} value={session}>
            <Provider store={session.store}>
              <SignedIn />
            </Provider>
          </SessionContext>
        ) : (
          <EntranceNavigator />
        )}
      </ToastProvider>
    </ThemeProvider>
  );
}

function SignedIn() {
  const role = useAppSelector((state) => state.account.user?.role);
  const newTo = useDevice((state) => selectActiveMember(state)?.newTo);
  if (!role) return <LoadingPage />;
  if (role === 'student')
    return newTo ? <UsernameScreen batchName={newTo} /> : <StudentNavigator />;
  return <LazyTeacherNavigator />;
}

function LazyTeacherNavigator() {
  const { services } = useSession();
  const { loadedModule, hasFailed, retry } = useTeacherModule();
  useEffect(() => services.onWake(retry), [services, retry]);
  if (loadedModule) return <loadedModule.TeacherNavigator />;
  return <LoadingPage onRetry={hasFailed ? retry : undefined} />;
}

/** Shown while the user document or the teacher's module loads. `onRetry` marks a failed load. */
function LoadingPage({ onRetry }: { onRetry?: () => void }) {
  const { stepOut } = useHousehold();
  const offline = useAppSelector(selectOffline) || onRetry !== undefined;
  return (
    <Page title="Sumbeam">
      <Notice kind="warning" message={offline ? messageFor('offline') : null} />
      {onRetry ? <Button label="Try again" icon="refresh" onPress={onRetry} /> : <Skeleton />}
      {offline && <Button label="Use another account" variant="secondary" onPress={stepOut} />}
    </Page>
  );
}
