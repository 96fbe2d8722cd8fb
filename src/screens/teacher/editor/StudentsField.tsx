import { useState } from 'react';

import { batchReads } from '../../../api/reads/batches';
import { Button } from '../../../components/Button';
import { Loadable } from '../../../components/Loadable';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { GroupRow, SwitchRow } from '../../../components/RowGroup';
import { alphabetical } from '../../../domain/alphabetical';
import { plural } from '../../../domain/format';
import { useLive } from '../../shared/useLive';
import { StudentPicker } from './StudentPicker';

interface Props {
  batchId: string;
  /** Null for the whole batch. */
  studentIds: string[] | null;
  onChange: (studentIds: string[] | null) => void;
  error?: string;
}

export function StudentsField({ batchId, studentIds, onChange, error }: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const roster = useLive(open || studentIds ? batchReads.roster(batchId) : null);
  const students = alphabetical(roster.data ?? [], ({ displayName }) => displayName);
  const names = students
    .filter(({ studentId }) => studentIds?.includes(studentId))
    .map(({ displayName }) => displayName);

  return (
    <>
      <GroupRow
        icon="people-outline"
        hue="teal"
        title={
          studentIds
            ? `Only ${plural(roster.data ? names.length : studentIds.length, 'student')}`
            : 'The whole batch'
        }
        hint={names.join(', ')}
        onPress={() => setOpen(true)}
      />
      <Notice kind="error" message={error} />
      <Sheet
        visible={open}
        title="Students"
        subtitle="Only those you choose see the task."
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <SwitchRow
          title="Everyone"
          hint="Also those who join before it is due."
          value={!studentIds}
          onChange={(all) => onChange(all ? null : [])}
        />
        <Loadable source={roster} quiet>
          {() =>
            students.length > 0 && (
              <StudentPicker
                students={students}
                selectedIds={studentIds ?? []}
                onChange={onChange}
              />
            )
          }
        </Loadable>
      </Sheet>
    </>
  );
}
