import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { EntrancePage } from '../../components/layout/EntrancePage';
import { Notice } from '../../components/Notice';
import { signIn } from '../../store/entrance';
import { useDevice, useHousehold } from '../../store/hooks';
import type { EntranceProps } from '../navigation/routes';
import { required, useTextForm } from '../shared/useTextForm';
import { fields } from './fields';

const ENDED =
  'You were signed out, perhaps because your password changed. Any work not sent yet is safe.';

export function SignInScreen({ navigation, route }: EntranceProps<'SignIn'>) {
  const household = useHousehold();
  const wasEnded = useDevice(({ endedLogin }) => endedLogin === route.params?.login);
  const form = useTextForm(
    {
      login: required('Enter your username or e-mail.'),
      password: required('Enter your password.'),
    },
    ({ login, password }) => signIn(household, login, password),
    { login: route.params?.login },
  );

  return (
    <EntrancePage
      title="Sign in"
      subtitle={'Students use their username.\nTeachers use their e-mail.'}
      onBack={navigation.goBack}
    >
      <Notice kind="info" message={wasEnded ? ENDED : null} />
      <TextField label="Username or e-mail" {...fields.login} {...form.field('login')} />
      <TextField label="Password" {...fields.password} {...form.field('password')} />
      <Notice kind="error" message={form.error} />
      <Button label="Sign in" icon="log-in-outline" busy={form.busy} onPress={form.submit} />
      <Button
        label="Forgot your password?"
        variant="quiet"
        onPress={() => navigation.navigate('ForgotPassword', { login: form.values.login })}
      />
    </EntrancePage>
  );
}
