import { formatRank, plural } from '../format';
import type { BoardRow } from './board';

/** What a child has to aim for: always the next place up, however far off the leader is. */
export function nextGoal(rows: readonly BoardRow[], own: BoardRow): string {
  if (own.points === 0) return 'Earn a point to get a rank';
  const above = rows.findLast(({ rank }) => rank < own.rank);
  if (!above) return rows[1]?.rank === 1 ? 'You share the lead!' : 'You are in the lead!';
  // One point more than that student passes everyone who has as many.
  const rank = rows.findIndex(({ points }) => points === above.points) + 1;
  return `${plural(above.points - own.points + 1, 'more point')} to be ${formatRank(rank)}`;
}
