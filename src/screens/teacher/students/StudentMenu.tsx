import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Sheet } from '../../../components/overlays/Sheet';
import { useToast } from '../../../components/overlays/Toast';
import { GroupRow, RowGroup } from '../../../components/RowGroup';
import type { Batch } from '../../../domain/model/batch';
import type { Enrollment } from '../../../domain/model/rollup';
import { useSession } from '../../../store/hooks';
import { RenameSheet } from '../../shared/RenameSheet';
import { ProgressReportSheet } from '../paperwork/ProgressReportSheet';
import { useBatches } from '../useBatches';
import { MoveDialog, RemoveDialog } from './Leaving';
import { ResetPasswordSheet } from './ResetPasswordSheet';

const steps = [
  { step: 'report', icon: 'document-text', hue: 'teal', title: 'Progress report' },
  { step: 'rename', icon: 'pencil', hue: 'blue', title: 'Rename' },
  { step: 'reset', icon: 'key', hue: 'orange', title: 'Reset password' },
  { step: 'move', icon: 'swap-horizontal', hue: 'violet', title: 'Move to another batch' },
  { step: 'remove', icon: 'person-remove', danger: true, title: 'Remove from batch' },
] as const;

interface Props {
  batch: Batch;
  student: Enrollment;
  onClose: () => void;
}

/** What a teacher can do with a student: a menu, which gives way to the step chosen. */
export function StudentMenu({ batch, student, onClose }: Props) {
  const { batchId, studentId, displayName } = student;
  const { goBack } = useNavigation();
  const { call } = useSession();
  const toast = useToast();
  const [chosen, choose] = useState<(typeof steps)[number]['step']>();
  const others = useBatches().data?.filter(({ id, archived }) => id !== batchId && !archived) ?? [];

  function onLeft(news: string) {
    onClose();
    toast(news);
    goBack();
  }

  switch (chosen) {
    case 'report':
      return <ProgressReportSheet batch={batch} studentId={studentId} onClose={onClose} />;
    case 'rename':
      return (
        <RenameSheet
          title="Rename student"
          name={displayName}
          onSave={(name) => call('renameStudent', { batchId, studentId, displayName: name })}
          onClose={onClose}
        />
      );
    case 'reset':
      return <ResetPasswordSheet student={student} batchName={batch.name} onClose={onClose} />;
    case 'move':
      return <MoveDialog student={student} others={others} onLeft={onLeft} onClose={onClose} />;
    case 'remove':
      return <RemoveDialog student={student} onLeft={onLeft} onClose={onClose} />;
    default:
      return (
        <Sheet title={displayName} subtitle={batch.name} onClose={onClose}>
          <RowGroup>
            {steps
              .filter(({ step }) => step !== 'move' || others.length > 0)
              .map(({ step, ...row }) => (
                <GroupRow key={step} {...row} onPress={() => choose(step)} />
              ))}
          </RowGroup>
        </Sheet>
      );
  }
}
