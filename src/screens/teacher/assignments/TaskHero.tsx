import type { ReactNode } from 'react';

import { HeroCard } from '../../../components/HeroCard';
import { Details } from '../../../components/ListCard';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { DASH, formatDuration, formatPercent } from '../../../domain/format';
import type { Task } from '../../../domain/model/task';
import type { Millis } from '../../../domain/model/time';
import { resultsOf, summarise, type Handin } from '../../../domain/tasks/report';
import { repeatStage } from '../../../domain/tasks/series';
import { describeWholePlan } from '../../../domain/tasks/wording';
import { describeTiming, stageChips } from './stages';

interface Props {
  tasks: Task[];
  /** Undefined while they load. */
  handins: Handin[] | undefined;
  now: Millis;
  children?: ReactNode;
}

export function TaskHero({ tasks, handins, now, children }: Props) {
  const [task] = tasks;
  const results = resultsOf(handins ?? []);
  const { accuracy, durationSec, late } = summarise(results);
  const plans = new Set(tasks.map(({ plan }) => describeWholePlan(plan)));

  return (
    <HeroCard
      lead={
        <Text variant="strong" tone="secondary" align="center" testID="completion">
          <Text variant="display" tabular>
            {handins?.length ? `${results.length}/${handins.length}` : DASH}
          </Text>
          {'\ndone'}
        </Text>
      }
      chip={task && stageChips[repeatStage(tasks, now)]}
      facts={[
        {
          icon: 'checkmark-circle',
          hue: 'green',
          label: 'Mean score',
          value: formatPercent(accuracy),
        },
        { icon: 'stopwatch', hue: 'blue', label: 'Mean time', value: formatDuration(durationSec) },
        {
          icon: 'alarm',
          hue: 'orange',
          label: 'Done late',
          value: results.length > 0 ? String(late) : DASH,
        },
      ]}
    >
      <ProgressBar label="Done" hue="good" value={results.length / (handins?.length || 1)} />
      {task && (
        <Details
          details={[
            { icon: 'calendar-outline', text: describeTiming(task, now) },
            {
              icon: 'calculator-outline',
              text: plans.size > 1 ? 'Adjusted for each batch' : describeWholePlan(task.plan),
            },
          ]}
        />
      )}
      {children}
    </HeroCard>
  );
}
