import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { FilterPills } from '../../../components/forms/FilterPills';
import { Page } from '../../../components/layout/Page';
import { Loadable, shownData } from '../../../components/Loadable';
import { RowGroup } from '../../../components/RowGroup';
import { useLayout } from '../../../components/theme/useLayout';
import { spokenRow } from '../../../components/TopPerformers';
import type { BoardRow } from '../../../domain/scoring/board';
import { nextGoal } from '../../../domain/scoring/boardWords';
import { useAppDispatch, useSession } from '../../../store/hooks';
import { preferencesChanged } from '../../../store/slices/preferences';
import { BoardView } from '../../board/BoardView';
import { RankRow } from '../../board/RankRow';
import type { StudentTabProps } from '../../navigation/routes';
import { useAction } from '../../shared/useAction';
import { useBoard, type BoardSpan } from '../../shared/useBoard';
import { JoinBatchSheet } from '../JoinBatchSheet';
import { PointsGuide, WaysToEarn } from '../PointsGuide';
import { useOwnBatches } from '../useOwnBatches';

export function LeaderboardScreen({ navigation }: StudentTabProps<'Leaderboard'>) {
  const dispatch = useAppDispatch();
  const { uid } = useSession();
  const { isTablet } = useLayout();
  const { source, batches, chosen } = useOwnBatches();
  const [span, setSpan] = useState<BoardSpan>('week');
  const [sheet, setSheet] = useState<'points' | 'join' | null>(null);
  const board = useBoard(chosen?.id, span);
  const refresh = useAction(board.retry);
  const rows = shownData(board) ?? [];
  const own = rows.find(({ studentId }) => studentId === uid);

  return (
    <Page
      title="Leaderboard"
      subtitle={chosen?.name}
      actions={[{ icon: 'help', label: 'How to earn points', onPress: () => setSheet('points') }]}
      footer={own && <OwnRow rows={rows} own={own} />}
      onRefresh={refresh.run}
      refreshing={refresh.busy}
    >
      {batches.length > 1 && (
        <FilterPills
          label="Batch"
          options={batches.map(({ id, name }) => ({ value: id, label: name, icon: 'people' }))}
          value={chosen?.id}
          onChange={(boardBatchId) => dispatch(preferencesChanged({ boardBatchId }))}
        />
      )}
      {chosen ? (
        <BoardView
          key={chosen.id}
          board={board}
          span={span}
          onSpanChange={setSpan}
          ownId={uid}
          atFirst={30}
          underPodium={
            isTablet && (
              <RowGroup title="How to earn points">
                <WaysToEarn />
              </RowGroup>
            )
          }
          noPoints={
            <EmptyState
              compact
              icon="trophy-outline"
              hue="amber"
              title="First place is free!"
              hint={`Nobody has scored ${span === 'week' ? 'this week' : 'yet'}.`}
              action={{
                label: 'Practise now',
                icon: 'play',
                onPress: () => navigation.navigate('Practice'),
              }}
            />
          }
        />
      ) : (
        <Loadable source={source}>
          {() => (
            <EmptyState
              icon="people-outline"
              title="You are not in a batch"
              hint="Ask your teacher for a code, and climb the board with your class."
              action={{ label: 'Join a batch', icon: 'add', onPress: () => setSheet('join') }}
            />
          )}
        </Loadable>
      )}
      {sheet === 'points' && <PointsGuide onClose={() => setSheet(null)} />}
      {sheet === 'join' && <JoinBatchSheet onClose={() => setSheet(null)} />}
    </Page>
  );
}

function OwnRow({ rows, own }: { rows: BoardRow[]; own: BoardRow }) {
  const row = { ...own, isYou: true, detail: nextGoal(rows, own) };
  return (
    <View {...spokenRow(row)} role="group" testID="own-row">
      <RankRow {...row} />
    </View>
  );
}
