import type { StudentMastery } from '../../domain/model/rollup';
import { documentRead, queryRead } from './read';

export const masteryReads = {
  ofBatch: (batchId: string) =>
    queryRead<StudentMastery>(`mastery/${batchId}`, {
      path: `batches/${batchId}/mastery`,
      batchId,
      store: 'never',
    }),

  ofStudent: (batchId: string, studentId: string) =>
    documentRead<StudentMastery>({ path: `batches/${batchId}/mastery/${studentId}`, batchId }),
};
