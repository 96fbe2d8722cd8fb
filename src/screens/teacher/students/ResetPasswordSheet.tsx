import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/forms/TextField';
import { Stack } from '../../../components/layout/Stack';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import type { LoginCard } from '../../../domain/enrolling';
import type { Enrollment } from '../../../domain/model/rollup';
import { passwordProblem } from '../../../domain/text';
import { useSession } from '../../../store/hooks';
import { useTextForm } from '../../shared/useTextForm';
import { PrintCardButtons } from '../paperwork/PrintCardButtons';

interface Props {
  student: Enrollment;
  batchName: string;
  onClose: () => void;
}

export function ResetPasswordSheet({ student, batchName, onClose }: Props) {
  const { batchId, studentId, displayName } = student;
  const { call } = useSession();
  const [card, setCard] = useState<LoginCard | null>(null);
  // A space at either end could not be seen on the printed card.
  const chosen = (typed: string) => typed.trim() || undefined;
  const form = useTextForm(
    { password: (typed) => (chosen(typed) ? passwordProblem(typed.trim()) : null) },
    async ({ password }) => {
      const request = { batchId, studentId, password: chosen(password) };
      setCard({ displayName, ...(await call('resetStudentPassword', request)) });
    },
  );

  return (
    <Sheet
      title={card ? 'New password' : 'Reset password'}
      subtitle={displayName}
      // The reply holds the only copy of the password, so the sheet waits for it.
      onClose={() => !form.busy && onClose()}
      footer={
        card ? (
          <PrintCardButtons batchName={batchName} card={card} />
        ) : (
          <>
            <Notice kind="error" message={form.error} />
            <Button label="Reset password" busy={form.busy} onPress={form.submit} />
          </>
        )
      }
    >
      {card ? (
        <>
          <Card hue="blue">
            <Credential label="Username" value={card.username} />
            <Credential label="Password" value={card.password} testID="new-password" />
          </Card>
          <Notice kind="warning" message="It is shown only now. Print the card or write it down." />
        </>
      ) : (
        <>
          <Text tone="secondary">
            This signs the student out on every device. Their work and points are kept.
          </Text>
          <TextField
            label="New password"
            hint="Leave it empty for one that a child can easily type."
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            {...form.field('password')}
          />
        </>
      )}
    </Sheet>
  );
}

function Credential({ label, value, testID }: { label: string; value: string; testID?: string }) {
  return (
    <Stack gap="none">
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Text variant="figure" selectable testID={testID}>
        {value}
      </Text>
    </Stack>
  );
}
