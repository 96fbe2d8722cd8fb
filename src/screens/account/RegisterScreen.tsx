import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { EntrancePage } from '../../components/layout/EntrancePage';
import { Notice } from '../../components/Notice';
import { emailProblem, nameProblem, passwordProblem } from '../../domain/text';
import { registerTeacher } from '../../store/entrance';
import { useHousehold } from '../../store/hooks';
import type { EntranceProps } from '../navigation/routes';
import { useTextForm } from '../shared/useTextForm';
import { fields, NEW_PASSWORD_HINT } from './fields';

export function RegisterScreen({ navigation }: EntranceProps<'Register'>) {
  const household = useHousehold();
  const form = useTextForm(
    { name: nameProblem, email: emailProblem, password: passwordProblem },
    (values) => registerTeacher(household, values),
  );

  return (
    <EntrancePage
      title="Register as a teacher"
      subtitle="Your first batch is a minute away."
      onBack={navigation.goBack}
    >
      <TextField label="Your name" {...fields.name} {...form.field('name')} />
      <TextField label="E-mail" {...fields.email} {...form.field('email')} />
      <TextField
        label="Password"
        hint={NEW_PASSWORD_HINT}
        {...fields.newPassword}
        {...form.field('password')}
      />
      <Notice kind="error" message={form.error} />
      <Button label="Create account" icon="school-outline" busy={form.busy} onPress={form.submit} />
    </EntrancePage>
  );
}
