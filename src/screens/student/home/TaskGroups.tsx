import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Deferred } from '../../../components/Deferred';
import { EmptyState } from '../../../components/EmptyState';
import { Columns } from '../../../components/layout/Columns';
import { Dialog } from '../../../components/overlays/Dialog';
import { Sheet } from '../../../components/overlays/Sheet';
import { formatDuration } from '../../../domain/format';
import { canAttempt, stageOf, type Homework, type Stage } from '../../../domain/homework/homework';
import { useStartDrill } from '../../drill/useStartDrill';
import type { StudentTabProps } from '../../navigation/routes';
import { useNow } from '../../shared/useNow';
import { TaskSection } from './TaskSection';

interface Props {
  homework: Homework[];
  /** Rendered above the completed tasks, which are in the second column on a tablet. */
  summary: ReactNode;
}

export function TaskGroups({ homework, summary }: Props) {
  const navigation = useNavigation<StudentTabProps<'Home'>['navigation']>();
  const now = useNow(5000);
  const { startTask } = useStartDrill();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = homework.find((item) => item.task.id === chosenId && canAttempt(item));
  const inStage = (stage: Stage) => homework.filter((item) => stageOf(item, now) === stage);
  const dismiss = () => setChosenId(null);

  function start({ task }: Homework) {
    dismiss();
    void startTask(task);
  }

  function showResult({ outcome }: Homework) {
    dismiss();
    if (outcome) navigation.navigate('Result', { attemptId: outcome.attemptId });
  }

  function openTask(item: Homework) {
    if (!canAttempt(item)) showResult(item);
    else if (item.outcome || item.task.kind === 'test') setChosenId(item.task.id);
    else start(item);
  }

  const hasDone = inStage('done').length > 0;
  const sectionProps = { now, onPressItem: openTask };
  return (
    <>
      <Columns
        left={
          <>
            {inStage('open').length + inStage('overdue').length === 0 && (
              <Card>
                <EmptyState
                  compact
                  icon={hasDone ? 'checkmark-done-outline' : 'sunny-outline'}
                  title={hasDone ? 'All done — well done!' : 'No tasks yet — try free practice'}
                  action={{
                    label: 'Free practice',
                    icon: 'play',
                    onPress: () => navigation.navigate('Practice'),
                  }}
                />
              </Card>
            )}
            <TaskSection title="To do" items={inStage('open')} {...sectionProps} />
            <TaskSection
              title="Overdue"
              items={inStage('overdue').reverse()}
              collapsedCount={3}
              {...sectionProps}
            />
            <TaskSection
              title="Coming up"
              items={inStage('upcoming')}
              collapsedCount={2}
              {...sectionProps}
            />
          </>
        }
        right={
          <Deferred>
            {summary}
            <TaskSection
              title="Done"
              items={inStage('done').reverse()}
              collapsedCount={3}
              {...sectionProps}
            />
          </Deferred>
        }
      />
      {chosen && !chosen.outcome && (
        <Dialog
          icon="timer-outline"
          title={chosen.task.title}
          message={`This is a test. You get one try, and ${formatDuration(chosen.task.plan.timeLimitSec)} on the clock.`}
          confirmLabel="Start"
          cancelLabel="Not now"
          onConfirm={() => start(chosen)}
          onCancel={dismiss}
        />
      )}
      {chosen?.outcome && (
        <Sheet
          title={chosen.task.title}
          subtitle={`Your best is ${chosen.outcome.correct} out of ${chosen.outcome.total}.`}
          onClose={dismiss}
        >
          <Button label="Try again" icon="play" onPress={() => start(chosen)} />
          <Button label="See my result" variant="secondary" onPress={() => showResult(chosen)} />
        </Sheet>
      )}
    </>
  );
}
