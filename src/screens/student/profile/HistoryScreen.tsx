import { useMemo, useState } from 'react';

import { historyReads } from '../../../api/reads/history';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListPage } from '../../../components/layout/ListPage';
import { Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import { useAppSelector, useStudent } from '../../../store/hooks';
import { selectUploads } from '../../../store/slices/uploads';
import { historyOf } from '../../../store/student/history';
import type { StudentProps } from '../../navigation/routes';
import { AttemptCard } from '../../shared/AttemptCard';
import { useLive } from '../../shared/useLive';
import { useNow } from '../../shared/useNow';

const PAGE = 24;

const unsentNotes = {
  waiting: { icon: 'cloud-upload-outline', text: 'Waiting to send', tone: 'warning' },
  refused: { icon: 'alert-circle-outline', text: 'Not handed in', tone: 'bad' },
} as const;

function useHistory(count: number) {
  const { id, progress } = useStudent();
  const uploads = useAppSelector(selectUploads);
  const confirmed = useAppSelector((state) => state.results.confirmed);
  const clockError = useAppSelector((state) => state.account.clockError);
  const source = useLive(historyReads.ownAttempts(id, count));
  const known = useMemo(() => {
    const attempts = [...confirmed, ...(source.data ?? [])];
    return historyOf({ recent: progress.recent, uploads, attempts, clockError });
  }, [progress.recent, uploads, confirmed, source.data, clockError]);

  const loading = source.status === 'loading';
  const connected = loading || source.status === 'live';
  const moreOnServer = connected && progress.drills > (source.data?.length ?? Infinity);
  return {
    ...source,
    connected,
    // The brief lines have no titles, so they stand in only once the server is known to be away.
    drills: loading && !source.data ? undefined : known.slice(0, count),
    hasOlder: known.length > count || moreOnServer,
  };
}

export function HistoryScreen({ navigation }: StudentProps<'History'>) {
  const now = useNow();
  const [count, setCount] = useState(PAGE);
  const { drills, hasOlder, connected, status, retry } = useHistory(count);

  return (
    <ListPage
      title="History"
      onBack={navigation.goBack}
      items={drills}
      keyOf={({ id }) => id}
      renderItem={(drill) => (
        <AttemptCard
          attempt={drill}
          note={drill.unsent && unsentNotes[drill.unsent]}
          now={now}
          onPress={() => navigation.navigate('Result', { attemptId: drill.id })}
        />
      )}
      empty={
        <EmptyState
          icon="time-outline"
          title="No drills yet"
          hint="Every drill that you finish is kept here."
          action={{
            label: 'Practise now',
            icon: 'play',
            onPress: () => navigation.popTo('Tabs', { screen: 'Practice' }),
          }}
        />
      }
      after={
        drills ? (
          hasOlder && (
            <Button
              variant="secondary"
              label="Show older drills"
              busy={status === 'loading'}
              onPress={() => setCount(count + PAGE)}
            />
          )
        ) : (
          <Skeleton />
        )
      }
    >
      {!connected && (
        <Notice
          kind="warning"
          icon="cloud-offline-outline"
          message={`${status === 'offline' ? 'Offline' : 'Couldn’t refresh'}. These are the drills saved on this device.`}
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
    </ListPage>
  );
}
