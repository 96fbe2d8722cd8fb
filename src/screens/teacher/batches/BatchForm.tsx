import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Page } from '../../../components/layout/Page';
import { Notice } from '../../../components/Notice';
import { Dialog } from '../../../components/overlays/Dialog';
import { useToast } from '../../../components/overlays/Toast';
import type { CallRequest } from '../../../domain/contracts/calls';
import type { Batch } from '../../../domain/model/batch';
import { useSession } from '../../../store/hooks';
import { useAction } from '../../shared/useAction';
import { useLeaveGuard } from '../../shared/useLeaveGuard';

/** An edit, unless it is what the batch has already. */
export const ifChanged = <T,>(edited: T | undefined, stored: T) =>
  String(edited) === String(stored) ? undefined : edited;

export type BatchChanges = Omit<CallRequest<'updateBatch'>, 'batchId' | 'archived'>;

interface Props {
  title: string;
  batch: Batch;
  /** Only these are sent, so that a change made on another device is not undone. */
  changes: BatchChanges;
  invalid?: boolean;
  children: ReactNode;
}

/** A page that edits a batch: it saves the changes, and asks before dropping them. */
export function BatchForm({ title, batch, changes, invalid, children }: Props) {
  const navigation = useNavigation();
  const { call } = useSession();
  const toast = useToast();
  const changed = Object.values(changes).some((value) => value !== undefined);
  const guard = useLeaveGuard(changed);
  const save = useAction(async () => {
    await call('updateBatch', { batchId: batch.id, ...changes });
    guard.lift();
    toast(`${title} saved`);
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Page
      narrow
      title={title}
      subtitle={batch.name}
      onBack={navigation.goBack}
      footer={
        <>
          <Notice kind="error" message={save.failure?.message} />
          <Button label="Save" disabled={!changed || invalid} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      {children}
      <Dialog
        visible={guard.asking}
        danger
        title="Discard your changes?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={guard.leave}
        onCancel={guard.stay}
      />
    </Page>
  );
}
