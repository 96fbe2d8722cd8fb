import { useNavigation } from '@react-navigation/native';

import { TrendCharts } from '../../../components/charts/TrendCharts';
import { Loadable } from '../../../components/Loadable';
import { Notice } from '../../../components/Notice';
import { GroupRow, RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { ShowMore } from '../../../components/ShowMore';
import { studentFigures, type Register } from '../../../domain/figures/analytics';
import { linesIn } from '../../../domain/figures/attempts';
import { describeConcern } from '../../../domain/figures/attention';
import { isSetFor, type StudentRecord } from '../../../domain/figures/completion';
import { describeGain } from '../../../domain/figures/improving';
import { formatDue } from '../../../domain/format';
import type { Batch } from '../../../domain/model/batch';
import type { TeacherProps } from '../../navigation/routes';
import { useNow } from '../../shared/useNow';
import { Headlines } from '../analytics/Headlines';
import { RangePicker } from '../analytics/RangePicker';
import { useRange } from '../analytics/useRange';
import { useStudentRegister } from '../useRegister';

/** One student's figures between two dates. */
export function StudentFigures({ batch, studentId }: { batch: Batch; studentId: string }) {
  const { range, picker } = useRange(batch);
  return (
    <>
      <RangePicker {...picker} />
      <Loadable quiet source={useStudentRegister(batch, studentId, range)}>
        {(register) =>
          register.records[0] && <Figures register={register} record={register.records[0]} />
        }
      </Loadable>
    </>
  );
}

interface Props {
  register: Register;
  record: StudentRecord;
}

function Figures({ register, record }: Props) {
  const figures = studentFigures(register, record);
  const { concerns, gain, attempts } = figures;
  return (
    <>
      {concerns.length > 0 && (
        <Notice
          kind="warning"
          icon="alert-circle"
          title="Needs attention"
          message={concerns.map(describeConcern).join('\n')}
        />
      )}
      {gain && (
        <Notice kind="good" icon="trending-up" title="Improving" message={describeGain(gain)} />
      )}
      <Headlines figures={figures} />
      {attempts > 0 && <TrendCharts lines={linesIn(record.lines, register.range)} />}
      <NotDone register={register} record={record} />
    </>
  );
}

function NotDone({ register, record: { student, done } }: Props) {
  const { push } = useNavigation<TeacherProps<'Student'>['navigation']>();
  const now = useNow();
  const tasks = register.tasks
    .filter((task) => isSetFor(task, student) && !done[task.taskId])
    .reverse();
  if (tasks.length === 0) return null;
  return (
    <Section title={`Not done (${tasks.length})`}>
      <ShowMore items={tasks} atFirst={3} of="the tasks not done">
        {(shown) => (
          <RowGroup>
            {shown.map(({ taskId, seriesId, title, dueAt, closedAt }) => (
              <GroupRow
                key={taskId}
                icon="time"
                hue={dueAt < now ? 'warning' : 'blue'}
                title={title}
                hint={
                  closedAt !== null && closedAt < dueAt ? 'Closed early' : formatDue(dueAt, now)
                }
                onPress={() => push('Task', { seriesId, taskId })}
              />
            ))}
          </RowGroup>
        )}
      </ShowMore>
    </Section>
  );
}
