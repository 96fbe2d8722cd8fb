import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choice } from '../../components/forms/Choice';
import { Stack } from '../../components/layout/Stack';
import { Dialog } from '../../components/overlays/Dialog';
import { GroupRow, RowGroup } from '../../components/RowGroup';
import { plural } from '../../domain/format';
import type { User } from '../../domain/model/user';
import { useAppSelector, useDevice, useHousehold, useUser } from '../../store/hooks';
import { themeChosen } from '../../store/slices/device';
import { selectWaiting } from '../../store/slices/uploads';
import type { CommonProps } from '../navigation/routes';
import { useAction } from '../shared/useAction';

const themes = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

/** The part of Profile that both roles have. `children` are rows that lead the Account group. */
export function AccountSettings({ children }: { children?: ReactNode }) {
  const { navigate } = useNavigation<CommonProps<'Privacy'>['navigation']>();
  const { store } = useHousehold();
  const theme = useDevice((state) => state.theme);
  return (
    <Stack gap="lg">
      <Card>
        <Choice
          fill
          label="Theme"
          options={themes}
          value={theme}
          onChange={(choice) => store.dispatch(themeChosen(choice))}
        />
      </Card>
      <RowGroup title="Account">
        {children}
        <GroupRow
          icon="key"
          hue="orange"
          title="Change password"
          onPress={() => navigate('ChangePassword')}
        />
        <GroupRow
          icon="shield-checkmark"
          hue="green"
          title="Privacy"
          onPress={() => navigate('Privacy')}
        />
        <GroupRow
          icon="trash"
          danger
          title="Delete account"
          onPress={() => navigate('DeleteAccount')}
        />
      </RowGroup>
      <SignOut />
    </Stack>
  );
}

function getSignOutMessage(user: User, queuedCount: number): string {
  const login = user.role === 'student' ? user.username : user.email;
  const message = `Your data leaves this device and stays in your account. Sign in again as ${login} with your password.`;
  if (queuedCount === 0) return message;
  return `${message} ${plural(queuedCount, 'drill')} not sent yet will wait here, safely, until then.`;
}

function SignOut() {
  const { remove } = useHousehold();
  const user = useUser();
  const waiting = useAppSelector((state) => selectWaiting(state).length);
  const [asking, setAsking] = useState(false);
  const signOut = useAction(() => remove(user.id, 'chosen'));

  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="danger"
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        icon="log-out-outline"
        title="Sign out?"
        message={getSignOutMessage(user, waiting)}
        confirmLabel="Sign out"
        busy={signOut.busy}
        error={signOut.failure?.message}
        onConfirm={signOut.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
