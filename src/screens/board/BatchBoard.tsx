import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { useBoard, type BoardSpan } from '../shared/useBoard';
import { BoardView } from './BoardView';

/** A batch's leaderboard as its teacher sees it. */
export function BatchBoard({ batchId }: { batchId: string }) {
  const [span, setSpan] = useState<BoardSpan>('week');
  return (
    <BoardView
      board={useBoard(batchId, span)}
      span={span}
      onSpanChange={setSpan}
      atFirst={10}
      noPoints={
        <EmptyState
          compact
          icon="trophy-outline"
          hue="amber"
          title={span === 'week' ? 'No points yet this week' : 'No points yet'}
          hint="The board moves as soon as a student finishes a drill."
        />
      }
    />
  );
}
