import { taskReads } from '../../../api/reads/tasks';
import { HOUR } from '../../../domain/calendar';
import type { Series, Task } from '../../../domain/model/task';
import type { Millis } from '../../../domain/model/time';
import { currentTasks } from '../../../domain/tasks/series';
import { derived, useLive, type Live } from '../../shared/useLive';

/** A series' latest open repeat. The query looks ahead to the next hour, so that it seldom restarts. */
export function useCurrentTasks(series: Series, now: Millis): Live<Task[]> {
  const twoRepeats = 2 * series.form.batchIds.length;
  const latest = useLive(taskReads.tasksOpenBy(series, Math.ceil(now / HOUR) * HOUR, twoRepeats));
  return derived(latest.data && currentTasks(latest.data, now), latest);
}
