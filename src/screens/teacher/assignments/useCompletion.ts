import { batchReads } from '../../../api/reads/batches';
import { monthOf } from '../../../domain/calendar';
import type { Completion } from '../../../domain/figures/completion';
import type { Task } from '../../../domain/model/task';
import { repeatCompletion } from '../../../domain/tasks/report';
import { useLiveEach } from '../../shared/useLive';

/** From the batches' roll-ups, which all the rows of a list share, not from each task's results. */
export function useCompletion(tasks: Task[]): Completion | undefined {
  const { data: rosters } = useLiveEach(
    tasks.flatMap(({ batchIds }) => batchIds.map(batchReads.roster)),
  );
  const { data: months } = useLiveEach(
    tasks.flatMap(({ batchIds, dueDay }) =>
      batchIds.map((id) => batchReads.month(id, monthOf(dueDay))),
    ),
  );
  return tasks.length > 0 && rosters && months
    ? repeatCompletion(tasks, rosters.flat(), months.flat())
    : undefined;
}
