import { useState } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListPage } from '../../../components/layout/ListPage';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { Dialog } from '../../../components/overlays/Dialog';
import { refusalMessages } from '../../../domain/contracts/refusals';
import { formatWhen } from '../../../domain/format';
import { markWork } from '../../../domain/scoring/marking';
import { useAppDispatch, useAppSelector, useSession } from '../../../store/hooks';
import { discardRefused } from '../../../store/queue';
import { selectOffline } from '../../../store/slices/account';
import { selectUploads, selectWaiting, type Upload } from '../../../store/slices/uploads';
import type { StudentProps } from '../../navigation/routes';
import { useAction } from '../../shared/useAction';
import { useNow } from '../../shared/useNow';

export function UploadsScreen({ navigation }: StudentProps<'Uploads'>) {
  const uploads = useAppSelector(selectUploads);
  const anyWaiting = useAppSelector((state) => selectWaiting(state).length > 0);
  const offline = useAppSelector(selectOffline);
  const sending = useAction(useSession().refresh);

  return (
    <ListPage
      title="Drills to send"
      onBack={navigation.goBack}
      items={uploads}
      keyOf={({ attempt }) => attempt.id}
      renderItem={(upload) => (
        <UploadCard
          upload={upload}
          onPress={() => navigation.navigate('Result', { attemptId: upload.attempt.id })}
        />
      )}
      empty={
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing left to send"
          action={{ label: 'Back to Home', onPress: navigation.goBack }}
        />
      }
      footer={
        anyWaiting && (
          <Button
            label="Send now"
            icon="cloud-upload-outline"
            busy={sending.busy}
            onPress={sending.run}
          />
        )
      }
    >
      <Notice
        kind="info"
        title={offline ? 'Offline' : undefined}
        message={anyWaiting ? 'These go by themselves as soon as there is a connection.' : null}
      />
    </ListPage>
  );
}

function UploadCard({ upload, onPress }: { upload: Upload; onPress(): void }) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { id, title, finishedAt } = upload.attempt;
  const { correct, total } = markWork(upload.attempt);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const discard = useAction(() => dispatch(discardRefused(id)));
  const refusal = upload.state === 'refused' ? refusalMessages[upload.reason] : undefined;

  return (
    <>
      <ListCard
        title={title}
        subtitle={refusal}
        hue={refusal ? 'bad' : 'warning'}
        chip={
          refusal ? { label: 'Not handed in', hue: 'bad' } : { label: 'Waiting', hue: 'warning' }
        }
        details={[
          { icon: 'checkmark-circle-outline', text: `${correct}/${total}` },
          { icon: 'time-outline', text: `Finished ${formatWhen(finishedAt, now)}` },
        ]}
        footer={
          refusal && (
            <Button
              compact
              variant="dangerQuiet"
              icon="trash-outline"
              label="Remove"
              spokenLabel={`Remove ${title}`}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          )
        }
        onPress={onPress}
      />
      <Dialog
        visible={isConfirmingRemoval}
        danger
        title="Remove this result?"
        message="It is only on this device, so you will not see it again."
        confirmLabel="Yes, remove"
        busy={discard.busy}
        error={discard.failure?.message}
        onConfirm={discard.run}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
