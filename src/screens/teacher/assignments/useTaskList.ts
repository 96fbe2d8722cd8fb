import { useState } from 'react';

import { taskReads } from '../../../api/reads/tasks';
import { localDay } from '../../../domain/format';
import type { Draft, Series } from '../../../domain/model/task';
import type { Millis } from '../../../domain/model/time';
import { runningFirst } from '../../../domain/tasks/series';
import { useSession } from '../../../store/hooks';
import { derived, useLiveEach } from '../../shared/useLive';

export type Listed = Draft | Series;
export type StatusFilter = Listed['status'] | 'all';

const PAGE = 12;

/** Drafts, then running series, then the rest from the newest, a page at a time. */
export function useTaskList(filter: StatusFilter, now: Millis) {
  const { uid } = useSession();
  const [limits, setLimits] = useState<Partial<Record<StatusFilter, number>>>({});
  const limit = limits[filter] ?? PAGE;
  const shows = (status: Listed['status']) => filter === 'all' || filter === status;

  const drafts = useLiveEach(shows('draft') ? [taskReads.drafts(uid, limit)] : []);
  const newest = useLiveEach(
    filter === 'draft' ? [] : [taskReads.newestSeries(uid, filter, limit)],
  );
  // Repeats are made a week ahead, so a series in its last week is found by its end date.
  const running = useLiveEach(
    shows('published')
      ? [taskReads.seriesStillBeingMade(uid), taskReads.seriesEndingFrom(uid, localDay(now))]
      : [],
  );

  const rows: Listed[] | undefined = drafts.data &&
    newest.data &&
    running.data && [
      ...drafts.data.flat(),
      ...runningFirst(running.data.flat(), newest.data.flat()),
    ];
  const hasMore = [drafts, newest].some(({ data }) => (data?.[0]?.length ?? 0) >= limit);
  return {
    ...derived(rows, drafts, newest, running),
    showMore: hasMore ? () => setLimits({ ...limits, [filter]: limit + PAGE }) : undefined,
  };
}
