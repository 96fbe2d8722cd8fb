import { useDeferredValue, useMemo } from 'react';

import { batchReads } from '../../../api/reads/batches';
import { everyStudent } from '../../../domain/figures/analytics';
import { sortRoster, type RosterOrder } from '../../../domain/figures/roster';
import type { Batch } from '../../../domain/model/batch';
import { matching } from '../../../domain/search';
import { derived, useLive } from '../../shared/useLive';
import { useUsualRegister } from '../useRegister';

/** The live roster, searched and sorted. It does not wait for the figures, which take more reads. */
export function useRoster(batch: Batch, search: string, order: RosterOrder) {
  const rows = useLive(batchReads.roster(batch.id));
  const { data: register } = useUsualRegister(batch);
  const typed = useDeferredValue(search);

  const sorted = useMemo(() => rows.data && sortRoster(rows.data, order), [rows.data, order]);
  const found = useMemo(
    () => sorted && matching(sorted, typed, (one) => `${one.displayName} ${one.username}`),
    [sorted, typed],
  );
  const figuresByStudentId = useMemo(() => {
    const allFigures = register ? everyStudent(register) : [];
    return new Map(allFigures.map((figures) => [figures.student.studentId, figures]));
  }, [register]);

  return { students: derived(found, rows), size: rows.data?.length ?? 0, figuresByStudentId };
}
