import type { CarriedBoard, CommitTime, PointEvent, Tally } from '../model/score';
import type { WeekKey } from '../model/time';
import { accuracyOf, addScores } from './sums';

export const FORMER_STUDENT = 'Former student';

export interface BoardRow {
  studentId: string;
  name: string;
  points: number;
  /** From 0 to 1; null with no attempt behind it. */
  accuracy: number | null;
  /** Equal points and equal accuracy share a rank: 1, 2, 2, 4. */
  rank: number;
}

type Unranked = Omit<BoardRow, 'rank'>;

export function isAfter(a: CommitTime, b: CommitTime): boolean {
  return (a.seconds - b.seconds || a.nanoseconds - b.nanoseconds) > 0;
}

const withEvent = (tally: Tally | undefined, event: PointEvent): Tally => ({
  points: (tally?.points ?? 0) + event.amount,
  ...addScores(tally, event),
});

export function addEvents(totals: CarriedBoard['totals'], events: readonly PointEvent[]) {
  const sums = { ...totals };
  for (const event of events) {
    const own = sums[event.studentId];
    sums[event.studentId] = {
      allTime: withEvent(own?.allTime, event),
      weeks: { ...own?.weeks, [event.week]: withEvent(own?.weeks[event.week], event) },
    };
  }
  return sums;
}

const byMerit = (a: Unranked, b: Unranked) =>
  b.points - a.points || (b.accuracy ?? 0) - (a.accuracy ?? 0);

// Not localeCompare, whose order differs from one device to the next.
const byText = (a: string, b: string) => Number(a > b) - Number(a < b);

/**
 * The ranking for a week or, with `week` null, for all time. Events that the carried totals already
 * hold are ignored, so the events' listener may lag behind `through`.
 */
export function rankBoard(
  carried: CarriedBoard,
  events: readonly PointEvent[],
  week: WeekKey | null,
): BoardRow[] {
  const later = events.filter(({ createdAt }) => isAfter(createdAt, carried.through));
  const totals = addEvents(carried.totals, later);
  const sorted = Object.entries(carried.names)
    .map(([studentId, name]): Unranked => {
      const tally = week === null ? totals[studentId]?.allTime : totals[studentId]?.weeks[week];
      const accuracy = tally ? accuracyOf(tally) : null;
      return { studentId, name, points: tally?.points ?? 0, accuracy };
    })
    .sort((a, b) => byMerit(a, b) || byText(a.name, b.name) || byText(a.studentId, b.studentId));

  const rows: BoardRow[] = [];
  for (const row of sorted) {
    const above = rows.at(-1);
    rows.push({ ...row, rank: above && byMerit(above, row) === 0 ? above.rank : rows.length + 1 });
  }
  return rows;
}
