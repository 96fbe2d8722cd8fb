import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { EntrancePage } from '../../components/layout/EntrancePage';
import { Notice } from '../../components/Notice';
import { joinCodeProblem, nameProblem, passwordProblem } from '../../domain/text';
import { joinBatch } from '../../store/entrance';
import { useHousehold } from '../../store/hooks';
import type { EntranceProps } from '../navigation/routes';
import { useTextForm } from '../shared/useTextForm';
import { fields, NEW_PASSWORD_HINT } from './fields';

export function JoinScreen({ navigation }: EntranceProps<'Join'>) {
  const household = useHousehold();
  const form = useTextForm(
    { code: joinCodeProblem, name: nameProblem, password: passwordProblem },
    (values) => joinBatch(household, values),
  );

  return (
    <EntrancePage
      title="Join your batch"
      subtitle="Your teacher has the code."
      onBack={navigation.goBack}
    >
      <TextField label="Batch code" {...fields.code} {...form.field('code')} />
      <TextField label="Your name" {...fields.name} {...form.field('name')} />
      <TextField
        label="Password"
        placeholder="Make one up"
        hint={NEW_PASSWORD_HINT}
        {...fields.newPassword}
        {...form.field('password')}
      />
      <Notice kind="error" message={form.error} />
      <Button label="Join" icon="arrow-forward" busy={form.busy} onPress={form.submit} />
    </EntrancePage>
  );
}
