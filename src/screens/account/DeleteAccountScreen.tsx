import { useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/forms/TextField';
import { Page } from '../../components/layout/Page';
import { Notice } from '../../components/Notice';
import { Dialog } from '../../components/overlays/Dialog';
import { useToast } from '../../components/overlays/Toast';
import type { Role } from '../../domain/model/user';
import { deleteAccount } from '../../store/credentials';
import { useHousehold, useUser } from '../../store/hooks';
import type { CommonProps } from '../navigation/routes';
import { useAction } from '../shared/useAction';
import { required, useTextForm } from '../shared/useTextForm';
import { fields } from './fields';

const consequences: Record<Role, string> = {
  student:
    'Your name, username, answers and badges are erased. Your points stay on the leaderboards as "Former student".',
  teacher:
    'Your name, e-mail and drafts are erased. Your batches are archived, and their codes and repeats stop. Your students keep their accounts.',
};

export function DeleteAccountScreen({ navigation }: CommonProps<'DeleteAccount'>) {
  const household = useHousehold();
  const { role } = useUser();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const form = useTextForm({ password: required('Enter your password.') }, () => setAsking(true));
  const deletion = useAction(async () => {
    setAsking(false);
    await deleteAccount(household, form.values.password);
    toast('Your account has been deleted');
  });

  return (
    <Page title="Delete account" narrow onBack={navigation.goBack}>
      <Notice kind="warning" title="This cannot be undone" message={consequences[role]} />
      <Card gap="lg">
        <TextField label="Password" {...fields.password} {...form.field('password')} />
        <Notice kind="error" message={deletion.failure?.message} />
        <Button
          label="Delete my account"
          icon="trash-outline"
          variant="danger"
          busy={deletion.busy}
          onPress={form.submit}
        />
      </Card>
      <Dialog
        visible={asking}
        danger
        title="Delete your account for good?"
        confirmLabel="Delete"
        onConfirm={deletion.run}
        onCancel={() => setAsking(false)}
      />
    </Page>
  );
}
