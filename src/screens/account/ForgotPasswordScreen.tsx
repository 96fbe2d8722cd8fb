import { useState } from 'react';

import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { EntrancePage } from '../../components/layout/EntrancePage';
import { Notice } from '../../components/Notice';
import { emailProblem } from '../../domain/text';
import { sendResetMail } from '../../store/entrance';
import { useHousehold } from '../../store/hooks';
import type { EntranceProps } from '../navigation/routes';
import { useTextForm } from '../shared/useTextForm';
import { fields } from './fields';

export function ForgotPasswordScreen({ navigation, route }: EntranceProps<'ForgotPassword'>) {
  const household = useHousehold();
  const [sent, setSent] = useState(false);
  const login = route.params?.login;
  const form = useTextForm(
    { email: emailProblem },
    ({ email }) => sendResetMail(household, email).then(() => setSent(true)),
    { email: login?.includes('@') ? login : '' },
  );

  return (
    <EntrancePage
      title="Forgotten password"
      subtitle="Teachers get a link by e-mail."
      onBack={navigation.goBack}
    >
      {sent ? (
        <>
          <Notice
            kind="good"
            message="If that address has an account, a link to set a new password is on its way."
          />
          <Button label="Back to sign in" onPress={navigation.goBack} />
        </>
      ) : (
        <>
          <TextField label="E-mail" {...fields.email} {...form.field('email')} />
          <Notice kind="error" message={form.error} />
          <Button
            label="Send the link"
            icon="mail-outline"
            busy={form.busy}
            onPress={form.submit}
          />
          <Notice
            kind="info"
            title="Are you a student?"
            message="Ask your teacher for a new password."
          />
        </>
      )}
    </EntrancePage>
  );
}
