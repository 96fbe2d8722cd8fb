import type { TaskResult } from '../../domain/model/attempt';
import type { Task } from '../../domain/model/task';
import type { Millis } from '../../domain/model/time';
import { queryRead } from './read';

export const homeReads = {
  /** The tasks set for a batch or, with no batch, for this student by name. */
  tasks: (uid: string, batchId: string | undefined, dueFrom: Millis) =>
    queryRead<Task>(`tasks/${batchId ?? uid}`, {
      path: 'assignments',
      where: [
        ['audience', 'array-contains', batchId ?? uid],
        ['dueAt', '>=', dueFrom],
      ],
      orderBy: ['dueAt', 'asc'],
      batchId,
      store: 'first',
    }),

  ownResults: (uid: string, dueFrom: Millis) =>
    queryRead<TaskResult>('ownResults', {
      path: 'results',
      group: true,
      where: [
        ['studentId', '==', uid],
        ['dueAt', '>=', dueFrom],
      ],
      orderBy: ['dueAt', 'asc'],
      store: 'first',
    }),
};
