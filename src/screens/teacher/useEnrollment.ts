import { batchReads } from '../../api/reads/batches';
import { useCachedResults, useLive, useReadState } from '../shared/useLive';

/** Listens to one enrollment. Until it loads, returns the student's row from the cached roster. */
export function useEnrollment(batchId: string, studentId: string) {
  const enrollment = useLive(batchReads.enrollment(batchId, studentId));
  const rosterRead = batchReads.roster(batchId);
  const [cachedRoster] = useCachedResults([rosterRead]) ?? [];
  const { updatedAt } = useReadState([rosterRead]);

  if (enrollment.data !== undefined) return enrollment;
  const cachedRow = cachedRoster?.find((row) => row.studentId === studentId);
  return { ...enrollment, data: cachedRow, updatedAt };
}
