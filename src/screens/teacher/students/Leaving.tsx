import { useState } from 'react';

import { Select } from '../../../components/forms/Select';
import { Dialog } from '../../../components/overlays/Dialog';
import type { Batch } from '../../../domain/model/batch';
import type { Enrollment } from '../../../domain/model/rollup';
import { useSession } from '../../../store/hooks';
import { useAction } from '../../shared/useAction';

interface Props {
  student: Enrollment;
  onLeft: (news: string) => void;
  onClose: () => void;
}

export function MoveDialog({ student, others, onLeft, onClose }: Props & { others: Batch[] }) {
  const { batchId, studentId, displayName } = student;
  const { call } = useSession();
  const [chosenId, choose] = useState(others.length === 1 ? others[0]?.id : undefined);
  const [tried, setTried] = useState(false);
  const chosen = others.find(({ id }) => id === chosenId);
  const move = useAction(async (to: Batch) => {
    await call('moveStudent', { batchId, studentId, toBatchId: to.id });
    onLeft(`${displayName} is now in ${to.name}`);
  });

  return (
    <Dialog
      icon="swap-horizontal"
      title={`Move ${displayName}?`}
      message="Their results and points go with them."
      confirmLabel="Move"
      busy={move.busy}
      error={move.failure?.message}
      onConfirm={() => (chosen ? move.run(chosen) : setTried(true))}
      onCancel={onClose}
    >
      <Select
        label="Move to"
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        value={chosenId}
        error={tried && !chosen ? 'Choose a batch.' : null}
        disabled={move.busy}
        onChange={choose}
      />
    </Dialog>
  );
}

export function RemoveDialog({ student, onLeft, onClose }: Props) {
  const { batchId, studentId, displayName } = student;
  const { call } = useSession();
  const remove = useAction(async () => {
    await call('removeStudent', { batchId, studentId });
    onLeft(`${displayName} has been removed`);
  });

  return (
    <Dialog
      danger
      icon="person-remove"
      title={`Remove ${displayName}?`}
      message="They lose this batch’s tasks and leaderboard, and keep their account. They can join again with the code, unless you regenerate it."
      confirmLabel="Remove"
      busy={remove.busy}
      error={remove.failure?.message}
      onConfirm={remove.run}
      onCancel={onClose}
    />
  );
}
