import { useMemo } from 'react';

import { batchReads } from '../../api/reads/batches';
import { alphabetical } from '../../domain/alphabetical';
import type { Batch } from '../../domain/model/batch';
import { useSession } from '../../store/hooks';
import { derived, useLive, type Live } from '../shared/useLive';

/** The teacher's batches by name, archived ones too. */
export function useBatches(): Live<Batch[]> {
  const own = useLive(batchReads.ofTeacher(useSession().uid));
  const batches = useMemo(() => own.data && alphabetical(own.data, ({ name }) => name), [own.data]);
  return derived(batches, own);
}

/** Taken from the list, so that a batch opens at once, offline too. */
export function useBatch(batchId: string): Live<Batch> {
  const batches = useBatches();
  return derived(
    batches.data?.find(({ id }) => id === batchId),
    batches,
  );
}
