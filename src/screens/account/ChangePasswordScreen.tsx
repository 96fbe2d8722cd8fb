import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/forms/TextField';
import { Page } from '../../components/layout/Page';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/overlays/Toast';
import { passwordProblem } from '../../domain/text';
import { changePassword } from '../../store/credentials';
import { useHousehold } from '../../store/hooks';
import type { CommonProps } from '../navigation/routes';
import { required, useTextForm } from '../shared/useTextForm';
import { fields } from './fields';

export function ChangePasswordScreen({ navigation }: CommonProps<'ChangePassword'>) {
  const household = useHousehold();
  const toast = useToast();
  const form = useTextForm(
    { current: required('Enter your current password.'), next: passwordProblem },
    async ({ current, next }) => {
      await changePassword(household, current, next);
      toast('Password changed');
      navigation.goBack();
    },
  );

  return (
    <Page title="Change password" narrow onBack={navigation.goBack}>
      <Card gap="lg">
        <TextField label="Current password" {...fields.password} {...form.field('current')} />
        <TextField
          label="New password"
          hint="Your other devices will be signed out."
          {...fields.newPassword}
          {...form.field('next')}
        />
        <Notice kind="error" message={form.error} />
        <Button label="Save new password" busy={form.busy} onPress={form.submit} />
      </Card>
    </Page>
  );
}
