import { useMemo } from 'react';

import { batchReads } from '../../../api/reads/batches';
import { masteryReads } from '../../../api/reads/mastery';
import { learnersOf } from '../../../domain/mastery/learners';
import { reteachGroups } from '../../../domain/mastery/reteach';
import { derived, useLive } from '../../shared/useLive';

/** A batch's students with their mastery, and grouped by the formulas that they fumble. */
export function useLearners(batchId: string) {
  const roster = useLive(batchReads.roster(batchId));
  const known = useLive(masteryReads.ofBatch(batchId));
  const data = useMemo(() => {
    if (!roster.data || !known.data) return undefined;
    const learners = learnersOf(roster.data, known.data);
    const anyWork = learners.some(({ mastery }) => mastery.work.length > 0);
    return { learners, anyWork, groups: reteachGroups(learners) };
  }, [roster.data, known.data]);
  return derived(data, roster, known);
}
