import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { useToast } from '../../components/overlays/Toast';
import { joinCodeProblem } from '../../domain/text';
import { useSession, useStudent } from '../../store/hooks';
import { fields } from '../account/fields';
import { useTextForm } from '../shared/useTextForm';

export function JoinBatchSheet({ onClose }: { onClose(): void }) {
  const { call } = useSession();
  const { batchIds } = useStudent();
  const toast = useToast();
  const form = useTextForm({ code: joinCodeProblem }, async (request) => {
    const { batchId, batchName } = await call('joinAnotherBatch', request);
    onClose();
    toast(`${batchIds.includes(batchId) ? 'You are already in' : 'You joined'} ${batchName}`);
  });

  return (
    <Sheet
      title="Join a batch"
      subtitle="Your teacher has the code."
      onClose={onClose}
      footer={<Button label="Join" icon="arrow-forward" busy={form.busy} onPress={form.submit} />}
    >
      <TextField label="Batch code" autoFocus {...fields.code} {...form.field('code')} />
      <Notice kind="error" message={form.error} />
    </Sheet>
  );
}
