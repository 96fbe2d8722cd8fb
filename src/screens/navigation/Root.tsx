import { lazy, Suspense } from 'react';
import { Provider } from 'react-redux';

import { messageFor } from '../../api/failure';
import { Button } from '../../components/Button';
import { Page } from '../../components/layout/Page';
import { Notice } from '../../components/Notice';
import { ToastProvider } from '../../components/overlays/Toast';
import { Skeleton } from '../../components/Skeleton';
import { ThemeProvider } from '../../components/theme/ThemeProvider';
import { SessionContext, useAppSelector, useDevice, useHousehold } from '../../store/hooks';
import { selectOffline } from '../../store/slices/account';
import { selectActiveMember } from '../../store/slices/device';
import { UsernameScreen } from '../account/UsernameScreen';
import { EntranceNavigator } from './EntranceNavigator';
import { StudentNavigator } from './StudentNavigator';
import { useSplashHidden } from './useSplashHidden';

const TeacherNavigator = lazy(async () => ({
  default: (await import('./TeacherNavigator')).TeacherNavigator,
}));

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
  if (!role) return <Waiting />;
  if (role === 'student')
    return newTo ? <UsernameScreen batchName={newTo} /> : <StudentNavigator />;
  return (
    <Suspense fallback={<Waiting />}>
      <TeacherNavigator />
    </Suspense>
  );
}

/** Brief, unless the stored account was damaged and has to come from the server again. */
function Waiting() {
  const { stepOut } = useHousehold();
  const offline = useAppSelector(selectOffline);
  return (
    <Page title="Sumbeam">
      <Notice kind="warning" message={offline ? messageFor('offline') : null} />
      <Skeleton />
      {offline && <Button label="Use another account" variant="secondary" onPress={stepOut} />}
    </Page>
  );
}
