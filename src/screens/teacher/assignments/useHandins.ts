import { batchReads } from '../../../api/reads/batches';
import { taskReads } from '../../../api/reads/tasks';
import type { Batch } from '../../../domain/model/batch';
import type { Task } from '../../../domain/model/task';
import { handinsOf, inReportOrder } from '../../../domain/tasks/report';
import { derived, useLiveEach, type Live } from '../../shared/useLive';

/** The tasks of a repeat that went to `batches`, and how each of their students stands. */
export function useHandins(repeat: Live<Task[]>, batches: Batch[]) {
  const batchIds = batches.map(({ id }) => id);
  const tasksInBatchOrder = batchIds
    .map((batchId) => repeat.data?.find((task) => task.batchIds.includes(batchId)))
    .filter((task) => task !== undefined);
  const tasks = [...new Set(tasksInBatchOrder)];
  const rosters = useLiveEach(batchIds.map(batchReads.roster));
  const results = useLiveEach(tasks.map(taskReads.results));
  const handins =
    repeat.data &&
    rosters.data &&
    results.data &&
    inReportOrder(handinsOf(tasks, rosters.data.flat(), results.data.flat()), batchIds);
  return { tasks, handins: derived(handins, repeat, rosters, results) };
}
