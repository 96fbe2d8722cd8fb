import { useRef, useState } from 'react';

import { deviceTimeZone } from '../../../api/timeZone';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { useToast } from '../../../components/overlays/Toast';
import { createBatchId } from '../../../domain/model/batch';
import { nameProblem } from '../../../domain/text';
import { useSession } from '../../../store/hooks';
import { useTextForm } from '../../shared/useTextForm';
import { LevelField } from './LevelField';

interface Props {
  visible: boolean;
  onClose: () => void;
  onCreated: () => void;
}

/** Stays mounted while closed, so that a stray tap outside it loses nothing. */
export function NewBatchSheet({ visible, onClose, onCreated }: Props) {
  const { call, services } = useSession();
  const toast = useToast();
  const sent = useRef<{ batchId: string; name: string; level: number }>(null);
  const [level, setLevel] = useState(1);
  const form = useTextForm({ name: nameProblem }, async ({ name }) => {
    // A retry keeps its id and so makes one batch. Another name or level is another batch.
    if (sent.current?.name !== name || sent.current.level !== level) {
      sent.current = { batchId: createBatchId(services.newId()), name, level };
    }
    const { code } = await call('createBatch', { ...sent.current, timeZone: deviceTimeZone() });
    toast(`Batch created. Students join with ${code}.`);
    onCreated();
  });

  return (
    <Sheet
      visible={visible}
      title="New batch"
      onClose={onClose}
      footer={
        <>
          <Notice kind="error" message={form.error} />
          <Button label="Create batch" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <TextField label="Name" placeholder="Saturday juniors" autoFocus {...form.field('name')} />
      <LevelField
        value={level}
        onChange={setLevel}
        hint="Sets the formulas and sizes that lessons start from."
      />
    </Sheet>
  );
}
