import type { ReactNode } from 'react';

import { formatTime, formatWeekday, localDay } from '../domain/format';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

export interface Loading<T> {
  data: T | undefined;
  status: 'loading' | 'live' | 'offline' | 'refused' | 'failed';
  updatedAt: number | null;
  retry: () => void;
}

const TROUBLES = {
  offline: {
    icon: 'cloud-offline-outline',
    hue: 'warning',
    title: 'Offline',
    hint: 'This is not on your device yet. Connect to the internet to see it.',
  },
  refused: {
    icon: 'lock-closed-outline',
    hue: 'neutral',
    title: 'You can’t see this',
    hint: 'It belongs to someone else, or your access to it has ended.',
  },
  failed: {
    icon: 'alert-circle-outline',
    hue: 'bad',
    title: 'Couldn’t load this',
    hint: 'Something went wrong on the way. Nothing has been lost.',
  },
} as const;

/** The data that may be shown, which is none once the server has refused it. */
export function shownData<T>({ data, status }: Loading<T>) {
  return status === 'refused' ? undefined : data;
}

interface StateProps {
  source: Loading<unknown>;
  skeleton?: ReactNode;
  /** Leaves out "Last updated", where the page already says it once. */
  quiet?: boolean;
}

/** What stands in for missing data, or above data that may be out of date. */
export function LoadState({ source, skeleton = <Skeleton />, quiet }: StateProps) {
  const { status, updatedAt, retry } = source;
  const missing = shownData(source) === undefined;
  if (status === 'loading' || status === 'live') return missing ? skeleton : null;
  if (status === 'refused') return <EmptyState {...TROUBLES.refused} compact={quiet} />;
  if (missing)
    return (
      <EmptyState
        {...TROUBLES[status]}
        compact={quiet}
        action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
      />
    );
  if (quiet) return null;

  const cause = status === 'offline' ? 'Offline' : 'Couldn’t refresh';
  const age =
    updatedAt === null
      ? ''
      : ` Last updated ${formatWeekday(localDay(updatedAt))}, ${formatTime(updatedAt)}.`;
  return (
    <Notice
      kind="warning"
      icon={TROUBLES[status].icon}
      message={`${cause}.${age}`}
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}

interface Props<T> extends StateProps {
  source: Loading<T>;
  children: (data: T) => ReactNode;
}

export function Loadable<T>({ children, ...state }: Props<T>) {
  const data = shownData(state.source);
  return (
    <>
      <LoadState {...state} />
      {data !== undefined && children(data)}
    </>
  );
}
