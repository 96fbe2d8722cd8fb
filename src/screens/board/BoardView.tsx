import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { FilterPills } from '../../components/forms/FilterPills';
import { Columns } from '../../components/layout/Columns';
import { Stack } from '../../components/layout/Stack';
import { Details } from '../../components/ListCard';
import { Loadable } from '../../components/Loadable';
import { MovingRow, Reordering } from '../../components/Reordering';
import { ShowMore } from '../../components/ShowMore';
import { useLayout } from '../../components/theme/useLayout';
import { spokenRow, TopPerformers, type Performer } from '../../components/TopPerformers';
import { space } from '../../config/tokens';
import { formatPercent, formatWhen } from '../../domain/format';
import type { BoardRow } from '../../domain/scoring/board';
import type { BoardSpan } from '../shared/useBoard';
import type { Live } from '../shared/useLive';
import { useNow } from '../shared/useNow';
import { MIN_ROW_HEIGHT, RankRow } from './RankRow';

const spans = [
  { value: 'week', label: 'This week' },
  { value: 'allTime', label: 'All time' },
] as const;

const PODIUM = 3;

/** The part of the window's height that the header, filter, footer and tab bar take. */
const MIN_CHROME_HEIGHT = 300;

interface RankingProps {
  /** The student who is looking. */
  ownId?: string;
  /** How many students are listed until more are asked for. */
  atFirst: number;
  /** Stands in for the top three until somebody has scored. */
  noPoints: ReactNode;
  underPodium?: ReactNode;
}

interface Props extends RankingProps {
  board: Live<BoardRow[]>;
  span: BoardSpan;
  onSpanChange(span: BoardSpan): void;
}

export function BoardView({ board, span, onSpanChange, ...ranking }: Props) {
  return (
    <Stack>
      <FilterPills label="Period" options={spans} value={span} onChange={onSpanChange} />
      <Loadable source={board}>
        {(rows) => (
          <>
            <LastUpdated {...board} />
            <Ranking rows={rows} {...ranking} />
          </>
        )}
      </Loadable>
    </Stack>
  );
}

/** With no connection, `Loadable` gives the time instead. */
function LastUpdated({ status, updatedAt }: Live<unknown>) {
  const now = useNow();
  if (updatedAt === null || status === 'offline' || status === 'failed') return null;
  const live = { icon: 'radio-outline', text: 'Live', tone: 'good' } as const;
  return (
    <Details
      details={[
        { icon: 'time-outline', text: `Last updated ${formatWhen(updatedAt, now)}` },
        ...(status === 'live' ? [live] : []),
      ]}
    />
  );
}

function Ranking({
  rows,
  ownId,
  atFirst,
  noPoints,
  underPodium,
}: RankingProps & { rows: BoardRow[] }) {
  const { height, isTablet } = useLayout();
  const rowsPerColumn = Math.ceil((height - MIN_CHROME_HEIGHT) / MIN_ROW_HEIGHT);
  const visibleRowCount = isTablet ? PODIUM + rowsPerColumn : rowsPerColumn;
  // The rows below the window follow in a background render.
  const rowLimit = useDeferredValue(Infinity, Math.max(PODIUM, visibleRowCount));
  const ranked = rows.map(({ studentId, accuracy, ...row }): Performer => ({
    ...row,
    id: studentId,
    isYou: studentId === ownId,
    detail: accuracy === null ? undefined : `${formatPercent(accuracy)} right`,
  }));
  const top = ranked.slice(0, PODIUM).filter(({ points }) => points > 0);
  const podium = top.length > 0 ? <TopPerformers performers={top} /> : <Card>{noPoints}</Card>;
  const others = ranked.length > top.length && (
    <Card gap="xs" style={styles.list}>
      <ShowMore items={ranked} atFirst={atFirst} of="the leaderboard">
        {(shown) => (
          <View role="list" aria-label="Ranking">
            {shown.slice(top.length, rowLimit).map((row, index) => (
              <RankingItem key={row.id} index={top.length + index} {...row} />
            ))}
          </View>
        )}
      </ShowMore>
    </Card>
  );
  return (
    <Reordering ids={ranked.map(({ id }) => id)}>
      {others ? (
        <Columns
          left={
            <>
              {podium}
              {underPodium}
            </>
          }
          right={others}
        />
      ) : (
        podium
      )}
    </Reordering>
  );
}

/** Memoized, so that a live update re-renders only the rows that changed or moved. */
const RankingItem = memo(function RankingItem({
  id,
  index,
  ...row
}: Performer & { index: number }) {
  return (
    <MovingRow id={id} index={index} {...spokenRow(row)}>
      <RankRow {...row} />
    </MovingRow>
  );
});

const styles = StyleSheet.create({ list: { padding: space.xs } });
