import { useCallback, useState } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Choice } from '../../../components/forms/Choice';
import { FilterPills } from '../../../components/forms/FilterPills';
import { Grid } from '../../../components/layout/Grid';
import { ListPage } from '../../../components/layout/ListPage';
import type { Batch } from '../../../domain/model/batch';
import type { Series, Task } from '../../../domain/model/task';
import { truncateToMinute } from '../../../domain/tasks/dates';
import { notDoneText, type Handin } from '../../../domain/tasks/report';
import { describeAudience, taskKindNames } from '../../../domain/tasks/wording';
import type { TeacherProps } from '../../navigation/routes';
import { useNow } from '../../shared/useNow';
import { useShare } from '../../shared/useShare';
import { HandinCard } from './HandinCard';
import { QuestionReport } from './QuestionReport';
import { RepeatPicker } from './RepeatPicker';
import { TaskHero } from './TaskHero';
import { TaskMenu } from './TaskMenu';
import { useHandins } from './useHandins';
import { useRepeat } from './useRepeat';

const views = [
  { value: 'all', label: 'All' },
  { value: 'waiting', label: 'Not done' },
  { value: 'done', label: 'Done' },
  { value: 'questions', label: 'Questions' },
] as const;

const emptyStates = {
  withdrawn: {
    icon: 'arrow-undo-outline',
    title: 'Withdrawn',
    hint: 'This task was taken back before it opened, so nobody missed it.',
  },
  nobody: {
    icon: 'people-outline',
    title: 'No students',
    hint: 'A task is for those who are in the batch by its due date.',
  },
  allDone: { icon: 'checkmark-done', hue: 'good', title: 'Everyone has done it' },
  noneDone: {
    icon: 'hourglass-outline',
    title: 'No results',
    hint: 'Each one appears here the moment it is handed in.',
  },
} as const;

interface Props extends Pick<TeacherProps<'Task'>, 'navigation'> {
  series: Series;
  startAt: Task | undefined;
  batches: Batch[];
}

export function TaskReport({ navigation, series, startAt, batches }: Props) {
  const { form } = series;
  const now = useNow();
  const share = useShare();
  const [view, setView] = useState<(typeof views)[number]['value']>('all');
  const [batchId, setBatchId] = useState(
    (startAt?.batchIds.length === 1 && startAt.batchIds[0]) || null,
  );
  const [menuOpen, setMenuOpen] = useState(false);

  const repeat = useRepeat(series, startAt?.occurrence, now);
  const shown = batches.filter(({ id }) => batchId === null || id === batchId);
  const { tasks, handins } = useHandins(repeat.tasks, shown);
  const all = handins.data ?? [];
  const waiting = all.filter(({ result }) => !result);
  const done = all.filter(({ result }) => result);

  const open = useCallback(
    ({ student, result }: Omit<Handin, 'task'>) =>
      result
        ? navigation.navigate('Result', {
            attemptId: result.best.attemptId,
            studentName: student.displayName,
          })
        : navigation.navigate('Student', {
            batchId: student.batchId,
            studentId: student.studentId,
          }),
    [navigation],
  );

  function whyEmpty() {
    if (tasks.length === 0) return emptyStates.withdrawn;
    if (all.length === 0) return emptyStates.nobody;
    return view === 'waiting' ? emptyStates.allDone : emptyStates.noneDone;
  }

  const questionReports = () =>
    tasks
      .map((task) => ({ task, handins: done.filter((one) => one.task === task) }))
      .filter((report) => report.handins.length > 0)
      .map((report) => (
        <QuestionReport
          key={report.task.id}
          {...report}
          audience={tasks.length > 1 ? describeAudience(report.task, batches) : undefined}
          onOpen={(question) => navigation.navigate('Replay', { question, given: null })}
        />
      ));

  return (
    <>
      <ListPage
        title={form.title}
        subtitle={`${taskKindNames[form.kind]} · ${describeAudience(form, batches)}`}
        onBack={navigation.goBack}
        actions={[
          { icon: 'ellipsis-vertical', label: 'Task actions', onPress: () => setMenuOpen(true) },
        ]}
        hero={
          <TaskHero tasks={tasks} handins={handins.data} now={now}>
            {form.repeat !== 'none' && (
              <RepeatPicker
                dates={form}
                occurrence={repeat.occurrence}
                last={repeat.last}
                onPick={repeat.pick}
                now={now}
              />
            )}
          </TaskHero>
        }
        source={handins}
        items={{ all, waiting, done, questions: [] }[view]}
        keyOf={({ task, student }) => `${task.id}/${student.studentId}`}
        renderItem={(handin) => (
          <HandinCard
            {...handin}
            batchName={
              shown.length > 1
                ? shown.find(({ id }) => id === handin.student.batchId)?.name
                : undefined
            }
            now={truncateToMinute(now)}
            onOpen={open}
          />
        )}
        empty={
          view === 'questions' && done.length > 0 ? (
            questionReports()
          ) : (
            <EmptyState compact {...whyEmpty()} />
          )
        }
      >
        {batches.length > 1 && (
          <FilterPills
            label="Batch"
            options={[
              { value: null, label: 'All batches' },
              ...batches.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={batchId}
            onChange={setBatchId}
          />
        )}
        <Grid minWidth={330} gap="md" balanced>
          <Choice label="Show" hideLabel fill options={views} value={view} onChange={setView} />
          {(view === 'all' || view === 'waiting') &&
            waiting.some(({ task }) => task.opensAt <= now) && (
              <Button
                compact
                variant="secondary"
                icon="share-social-outline"
                label={`Share the not-done list (${waiting.length})`}
                onPress={() => share(notDoneText(all, shown))}
              />
            )}
        </Grid>
      </ListPage>
      {menuOpen && (
        <TaskMenu
          item={series}
          tasks={tasks}
          batches={batches}
          now={now}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </>
  );
}
