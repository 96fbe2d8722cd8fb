import { useState } from 'react';

import { batchReads } from '../../../api/reads/batches';
import { Button } from '../../../components/Button';
import { MultiChoice } from '../../../components/forms/Choice';
import { Loadable } from '../../../components/Loadable';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { GroupRow, SwitchRow } from '../../../components/RowGroup';
import { alphabetical } from '../../../domain/alphabetical';
import { plural } from '../../../domain/format';
import { useLive } from '../../shared/useLive';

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
  const options = alphabetical(roster.data ?? [], (row) => row.displayName).map(
    ({ studentId, displayName }) => ({ value: studentId, label: displayName }),
  );
  const names = options
    .filter(({ value }) => studentIds?.includes(value))
    .map(({ label }) => label);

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
            options.length > 0 && (
              <MultiChoice
                label="Or only these"
                options={options}
                values={studentIds ?? []}
                onChange={onChange}
              />
            )
          }
        </Loadable>
      </Sheet>
    </>
  );
}
