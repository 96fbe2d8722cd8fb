import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Grid } from '../../../components/layout/Grid';
import { Stack } from '../../../components/layout/Stack';
import { Dialog } from '../../../components/overlays/Dialog';
import { Sheet } from '../../../components/overlays/Sheet';
import { Section } from '../../../components/Section';
import { formatDuration } from '../../../domain/format';
import { canAttempt, stageOf, type Homework, type Stage } from '../../../domain/homework/homework';
import { useAppSelector } from '../../../store/hooks';
import { selectOffline } from '../../../store/slices/account';
import { useStartDrill } from '../../drill/useStartDrill';
import type { StudentTabProps } from '../../navigation/routes';
import { useNow } from '../../shared/useNow';
import { TaskCard } from './TaskCard';

const groups: { stage: Stage; title: string; latestFirst?: true }[] = [
  { stage: 'open', title: 'To do' },
  { stage: 'overdue', title: 'Overdue', latestFirst: true },
  { stage: 'upcoming', title: 'Coming up' },
  { stage: 'done', title: 'Done', latestFirst: true },
];

/** All that is open is always listed. The other groups show this many until asked for more. */
const SHOWN_AT_FIRST = 3;

export function TaskGroups({ homework }: { homework: Homework[] }) {
  const navigation = useNavigation<StudentTabProps<'Home'>['navigation']>();
  const now = useNow(5000);
  const offline = useAppSelector(selectOffline);
  const { startTask } = useStartDrill();
  const [expanded, setExpanded] = useState<Stage | null>(null);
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

  function open(item: Homework) {
    if (!canAttempt(item)) showResult(item);
    else if (item.outcome || item.task.kind === 'test') setChosenId(item.task.id);
    else start(item);
  }

  const hasDone = inStage('done').length > 0;
  return (
    <Stack gap="lg">
      {inStage('open').length + inStage('overdue').length === 0 && (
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
      )}
      {groups.map(({ stage, title, latestFirst }) => {
        const items = latestFirst ? inStage(stage).reverse() : inStage(stage);
        const folds = stage !== 'open' && items.length > SHOWN_AT_FIRST;
        const folded = folds && expanded !== stage;
        const toggle = {
          label: folded ? `Show all ${items.length}` : 'Show fewer',
          onPress: () => setExpanded(folded ? stage : null),
        };
        return (
          items.length > 0 && (
            <Section key={stage} title={title} action={folds ? toggle : undefined}>
              <Grid>
                {items.slice(0, folded ? SHOWN_AT_FIRST : undefined).map((item) => (
                  <TaskCard
                    key={item.task.id}
                    item={item}
                    now={now}
                    offline={offline}
                    onPress={() => open(item)}
                  />
                ))}
              </Grid>
            </Section>
          )
        );
      })}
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
    </Stack>
  );
}
