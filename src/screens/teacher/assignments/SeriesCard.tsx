import type { ComponentProps } from 'react';

import { ListCard, type Detail } from '../../../components/ListCard';
import { rateOf } from '../../../domain/figures/completion';
import { formatDay } from '../../../domain/format';
import type { Series } from '../../../domain/model/task';
import type { Millis } from '../../../domain/model/time';
import { seriesStage } from '../../../domain/tasks/series';
import { repeatNames } from '../../../domain/tasks/wording';
import { describeTiming, getSeriesChip } from './stages';
import { useCompletion } from './useCompletion';
import { useCurrentTasks } from './useCurrentTasks';

interface Props extends ComponentProps<typeof ListCard> {
  series: Series;
  audience: Detail;
  now: Millis;
}

/** A whole series as one row, with the figures of its latest repeat. */
export function SeriesCard({ series, audience, now, ...card }: Props) {
  const { repeat, repeatUntil } = series.form;
  const { data: tasks } = useCurrentTasks(series, now);
  const completion = useCompletion(tasks ?? []);
  const stage = tasks && seriesStage(series, tasks, now);
  const chip = stage && getSeriesChip(stage, repeat);
  const dated = tasks?.[0] ?? (stage === 'scheduled' && series.form);

  const details: Detail[] = [audience];
  if (repeat !== 'none') {
    details.push({
      icon: 'repeat',
      text: repeatNames[repeat] + (repeatUntil ? ` until ${formatDay(repeatUntil)}` : ''),
    });
  }
  if (dated) details.push({ icon: 'calendar-outline', text: describeTiming(dated, now) });
  else if (stage) details.push({ icon: 'arrow-undo-outline', text: 'Withdrawn before it opened' });

  return (
    <ListCard
      {...card}
      hue={chip?.hue ?? 'neutral'}
      chip={chip}
      details={details}
      progress={completion && (rateOf(completion) ?? 0)}
      progressText={completion && `${completion.done}/${completion.of} done`}
    />
  );
}
