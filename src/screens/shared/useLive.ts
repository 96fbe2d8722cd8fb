import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';

import type { Read } from '../../api/reads/read';
import type { Millis } from '../../domain/model/time';
import { useAppSelector, useSession } from '../../store/hooks';
import { resultOf, type ReadStatus } from '../../store/slices/reads';

export interface Live<Data> {
  /** The server's last answer, which may come from storage. Undefined when there has been none. */
  data: Data | undefined;
  status: ReadStatus;
  updatedAt: Millis | null;
  retry(): Promise<void>;
}

const worstFirst: ReadStatus[] = ['refused', 'failed', 'offline', 'loading'];
const worstOf = (statuses: ReadStatus[]) =>
  worstFirst.find((status) => statuses.includes(status)) ?? 'live';

/** Live data dates from its newest snapshot. Cached data is only as fresh as its oldest source. */
function combineUpdateTimes(
  status: ReadStatus,
  times: (Millis | null | undefined)[],
): Millis | null {
  const knownTimes = times.filter((time) => typeof time === 'number');
  if (knownTimes.length === 0) return null;
  return status === 'live' ? Math.max(...knownTimes) : Math.min(...knownTimes);
}

/** How a set of reads stands, without listening to them. */
export function useReadState(reads: Read<unknown>[]): Omit<Live<unknown>, 'data'> {
  const status = useAppSelector((state) =>
    worstOf(reads.map(({ key }) => state.reads.statuses[key] ?? 'loading')),
  );
  const updatedAt = useAppSelector((state) =>
    combineUpdateTimes(
      status,
      reads.map(({ key }) => state.reads.entries[key]?.updatedAt),
    ),
  );
  return { status, updatedAt, retry: useSession().refresh };
}

/** Returns the cached results of `reads` without listening, or undefined if any is missing. */
export function useCachedResults<Data>(reads: Read<Data>[]): Data[] | undefined {
  return useAppSelector((state) => {
    const results = reads.map((read) => resultOf(state.reads.entries, read));
    return results.every((result) => result !== undefined) ? results : undefined;
  }, shallowEqual);
}

interface LiveOptions {
  /** Returns the cached data without listening. */
  isPaused?: boolean;
}

/** Listens to reads of one kind while the screen is in view. `data` waits for all of them. */
export function useLiveEach<Data>(reads: Read<Data>[], options?: LiveOptions): Live<Data[]> {
  const { hold } = useSession();
  const serializedReads = JSON.stringify(options?.isPaused ? [] : reads);

  useFocusEffect(
    useCallback(() => {
      const releases = (JSON.parse(serializedReads) as Read<unknown>[]).map(hold);
      return () => releases.forEach((release) => release());
    }, [hold, serializedReads]),
  );

  const data = useCachedResults(reads);
  return { ...useReadState(reads), data };
}

/** Listens to one read while the screen is in view. With null it reads nothing. */
export function useLive<Data>(read: Read<Data> | null, options?: LiveOptions): Live<Data> {
  const each = useLiveEach(read ? [read] : [], options);
  return { ...each, data: each.data?.[0] };
}

/** Something worked out from several reads, in the state of the worst of them. */
export function derived<Data>(
  data: Data | undefined,
  first: Live<unknown>,
  ...others: Live<unknown>[]
): Live<Data> {
  const sources = [first, ...others];
  const status = worstOf(sources.map((source) => source.status));
  return {
    data,
    status,
    updatedAt: combineUpdateTimes(
      status,
      sources.map(({ updatedAt }) => updatedAt),
    ),
    retry: first.retry,
  };
}
