import { useState } from 'react';

import { taskReads } from '../../../api/reads/tasks';
import type { Series } from '../../../domain/model/task';
import type { Millis } from '../../../domain/model/time';
import { useLive } from '../../shared/useLive';
import { useCurrentTasks } from './useCurrentTasks';

/** One repeat of a series and its tasks: the latest to have opened, until another is picked. */
export function useRepeat(series: Series, startAt: number | undefined, now: Millis) {
  const [picked, pick] = useState(startAt);
  const current = useCurrentTasks(series, now);
  const latest = current.data?.[0]?.occurrence;
  const occurrence = picked ?? latest ?? 0;
  const isCurrent = current.data ? occurrence === latest : picked === undefined;
  const other = useLive(isCurrent ? null : taskReads.tasksOfRepeat(series, occurrence));
  const lastMade = useLive(series.form.repeat === 'none' ? null : taskReads.lastTask(series));
  return {
    occurrence,
    pick,
    last: Math.max(occurrence, lastMade.data?.[0]?.occurrence ?? latest ?? 0),
    tasks: isCurrent ? current : other,
  };
}
