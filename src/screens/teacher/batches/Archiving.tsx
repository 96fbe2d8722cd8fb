import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Dialog } from '../../../components/overlays/Dialog';
import { useToast } from '../../../components/overlays/Toast';
import type { Batch } from '../../../domain/model/batch';
import { useSession } from '../../../store/hooks';
import { useAction } from '../../shared/useAction';

export function ArchivedNotice({ batchId }: { batchId: string }) {
  const { call } = useSession();
  const toast = useToast();
  const restore = useAction(async () => {
    await call('updateBatch', { batchId, archived: false });
    toast('Batch restored, with a new code');
  });
  return (
    <>
      <Notice
        kind="info"
        icon="archive-outline"
        title="Archived"
        message="Nobody can join, and it gets no new tasks."
        action={{ label: 'Restore', busy: restore.busy, onPress: restore.run }}
      />
      <Notice kind="error" message={restore.failure?.message} />
    </>
  );
}

/** Archives an active batch, or restores an archived one. */
export function Archiving({ batch }: { batch: Batch }) {
  const { call } = useSession();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const archive = useAction(async () => {
    await call('updateBatch', { batchId: batch.id, archived: true });
    setAsking(false);
    toast('Batch archived');
  });
  return (
    <>
      {batch.archived ? (
        <ArchivedNotice batchId={batch.id} />
      ) : (
        <Button
          variant="dangerQuiet"
          icon="archive-outline"
          label="Archive batch"
          onPress={() => {
            archive.reset();
            setAsking(true);
          }}
        />
      )}
      <Dialog
        visible={asking}
        danger
        icon="archive-outline"
        title={`Archive ${batch.name}?`}
        message="Its code and its repeating tasks stop, and tasks that have not opened are withdrawn. Students and results stay, and you can restore it."
        confirmLabel="Archive"
        busy={archive.busy}
        error={archive.failure?.message}
        onConfirm={archive.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
