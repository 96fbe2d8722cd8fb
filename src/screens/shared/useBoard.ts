import { useMemo } from 'react';

import { commonReads } from '../../api/reads/common';
import { dayOf, HOUR, weekOf } from '../../domain/calendar';
import { rankBoard, type BoardRow } from '../../domain/scoring/board';
import { derived, useLive, type Live } from './useLive';
import { useNow } from './useNow';

export type BoardSpan = 'week' | 'allTime';

/** A batch's live ranking: the carried totals, plus the point events since. */
export function useBoard(batchId: string | undefined, span: BoardSpan): Live<BoardRow[]> {
  const now = useNow();
  const batch = useLive(batchId ? commonReads.batch(batchId) : null);
  const carried = useLive(batchId ? commonReads.carriedBoard(batchId) : null);
  // A stale `through` would download events that the server has since added to the totals.
  const isCarriedStale = carried.status !== 'live' && now - (carried.updatedAt ?? 0) > HOUR;
  const events = useLive(
    batchId && carried.data ? commonReads.pointEventsAfter(batchId, carried.data.through) : null,
    { isPaused: isCarriedStale },
  );

  const thisWeek = batch.data ? weekOf(dayOf(now, batch.data.zone)) : undefined;
  const week = span === 'week' ? thisWeek : null;
  const rows = useMemo(
    () =>
      carried.data && events.data && week !== undefined
        ? rankBoard(carried.data, events.data, week)
        : undefined,
    [carried.data, events.data, week],
  );
  return derived(rows, batch, carried, events);
}
