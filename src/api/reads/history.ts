import type { Attempt } from '../../domain/model/attempt';
import { queryRead } from './read';

export const historyReads = {
  /** Attempts carry every question and answer, which would crowd the tasks out of storage. */
  ownAttempts: (uid: string, limit: number) =>
    queryRead<Attempt>('ownAttempts', {
      path: 'attempts',
      where: [['studentId', '==', uid]],
      orderBy: ['finishedAt', 'desc'],
      limit,
      store: 'never',
    }),
};
