import { masteryReads } from '../../../api/reads/mastery';
import { Loadable } from '../../../components/Loadable';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { GroupRow } from '../../../components/RowGroup';
import { dayOf, MINUTE } from '../../../domain/calendar';
import type { StudentRecord } from '../../../domain/figures/completion';
import type { Batch } from '../../../domain/model/batch';
import { REPORT_WEEKS, reportRange } from '../../../domain/printing/reportContents';
import { useTeacher } from '../../../store/hooks';
import { derived, useLive } from '../../shared/useLive';
import { useNow } from '../../shared/useNow';
import { useStudentRegister } from '../useRegister';
import { PrintButtons } from './PrintButtons';

interface Props {
  batch: Batch;
  studentId: string;
  onClose(): void;
}

export function ProgressReportSheet({ batch, studentId, onClose }: Props) {
  const teacherName = useTeacher().displayName;
  const range = reportRange(dayOf(useNow(MINUTE), batch.zone));
  const register = useStudentRegister(batch, studentId, range);
  const mastery = useLive(masteryReads.ofStudent(batch.id, studentId));
  const records = mastery.data === undefined ? undefined : register.data?.records;
  const source = derived(records, register, mastery);
  const [own] = records ?? [];

  async function reportOn(record: StudentRecord) {
    const { progressReportPrintout } = await import('../../../domain/printing/progressReport');
    const weakFormulas = mastery.data?.mastery.weak ?? [];
    return progressReportPrintout({
      record,
      range,
      weakFormulas,
      batchName: batch.name,
      teacherName,
    });
  }

  return (
    <Sheet
      title="Progress report"
      subtitle={own?.student.displayName}
      onClose={onClose}
      footer={
        own && (
          <PrintButtons
            what="report"
            disabled={source.status === 'loading'}
            make={() => reportOn(own)}
          />
        )
      }
    >
      <Loadable source={source}>
        {([record]) =>
          record ? (
            <GroupRow
              icon="document-text-outline"
              hue="violet"
              title="One page for a parent"
              hint={`${REPORT_WEEKS} weeks of accuracy and pace, the streak, badges and what to practise. It names no other child.`}
            />
          ) : (
            <Notice kind="warning" message="This student is no longer in the batch." />
          )
        }
      </Loadable>
    </Sheet>
  );
}
