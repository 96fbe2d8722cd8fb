import { commonReads } from '../../api/reads/common';
import { useAppSelector, useStudent } from '../../store/hooks';
import { useLiveEach } from '../shared/useLive';

/** The student's running batches, and the one whose board and rank they are following. */
export function useOwnBatches() {
  const { batchIds } = useStudent();
  const preferred = useAppSelector((state) => state.preferences.boardBatchId);
  const source = useLiveEach(batchIds.map(commonReads.batch));
  const batches = (source.data ?? []).flatMap((batch) => (batch && !batch.archived ? [batch] : []));
  return { source, batches, chosen: batches.find(({ id }) => id === preferred) ?? batches.at(-1) };
}
