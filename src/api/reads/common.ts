import type { Attempt } from '../../domain/model/attempt';
import type { Batch } from '../../domain/model/batch';
import type { CarriedBoard, CommitTime, PointEvent } from '../../domain/model/score';
import type { QuestionSet } from '../../domain/model/task';
import type { User } from '../../domain/model/user';
import { documentRead, queryRead } from './read';

export const commonReads = {
  /** Not stored with the reads, because the `account` slice persists it. */
  user: (uid: string) => documentRead<User>({ path: `users/${uid}`, store: 'never' }),

  batch: (batchId: string) =>
    documentRead<Batch>({ path: `batches/${batchId}`, batchId, store: 'first' }),

  carriedBoard: (batchId: string) =>
    documentRead<CarriedBoard>({
      path: `batches/${batchId}/board/carried`,
      batchId,
      store: 'first',
    }),

  pointEventsAfter: (batchId: string, through: CommitTime) =>
    queryRead<PointEvent>(`pointEvents/${batchId}`, {
      path: `batches/${batchId}/pointEvents`,
      where: [['createdAt', '>', through]],
      batchId,
      store: 'first',
    }),

  questionSet: (taskId: string) =>
    documentRead<QuestionSet>({ path: `assignments/${taskId}/questions/set` }),

  attempt: (attemptId: string) => documentRead<Attempt>({ path: `attempts/${attemptId}` }),
};
