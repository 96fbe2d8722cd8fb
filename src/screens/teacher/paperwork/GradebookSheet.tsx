import { exportCsv } from '../../../api/files';
import { usesDecimalComma } from '../../../api/region';
import { Button } from '../../../components/Button';
import { Loadable } from '../../../components/Loadable';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { GroupRow } from '../../../components/RowGroup';
import type { DayRange } from '../../../domain/figures/range';
import { describeRange } from '../../../domain/figures/rangeChoice';
import { plural } from '../../../domain/format';
import type { Batch } from '../../../domain/model/batch';
import { useAction } from '../../shared/useAction';
import { useRegister } from '../useRegister';
import { exportLook } from './PrintButtons';

interface Props {
  batch: Batch;
  range: DayRange;
  onClose(): void;
}

export function GradebookSheet({ batch, range, onClose }: Props) {
  const register = useRegister(batch, range);
  const { run, busy, failure } = useAction(async () => {
    if (!register.data) return;
    const { gradebookCsv } = await import('../../../domain/printing/gradebook');
    const title = `Gradebook ${range.from} to ${range.to} ${batch.name}`;
    await exportCsv(title, gradebookCsv(register.data, usesDecimalComma()));
  });

  return (
    <Sheet
      title="Gradebook"
      subtitle={`${batch.name} · ${describeRange(range)}`}
      onClose={onClose}
      footer={
        <Button
          label={`${exportLook.label} CSV`}
          icon={exportLook.icon}
          busy={busy}
          disabled={register.status === 'loading' || !register.data?.records.length}
          onPress={run}
        />
      }
    >
      <Loadable source={register}>
        {({ records, tasks }) => (
          <GroupRow
            icon="grid-outline"
            hue="green"
            title={`${plural(records.length, 'student')}, ${plural(tasks.length, 'task')}`}
            hint="Each student’s accuracy, pace and best score on every task, in a file that opens in Excel or Sheets."
          />
        )}
      </Loadable>
      <Notice kind="error" message={failure?.message} />
    </Sheet>
  );
}
