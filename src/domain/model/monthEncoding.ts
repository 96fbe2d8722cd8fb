import type { AttemptLine } from './attempt';
import type { StudentMonth, TaskScore } from './rollup';
import type { DayKey, Millis } from './time';

// A month document stores each attempt and task score as a JSON tuple in one string. The Firestore
// SDK's cost grows with the number of values, and as maps a batch's year holds about 85,000.

type LineTuple = [
  attemptId: string,
  taskId: string | null,
  day: DayKey,
  finishedAt: Millis,
  correct: number,
  total: number,
  reached: number,
  durationMs: number,
  late: boolean,
];

type TaskScoreTuple = [correct: number, total: number, late: boolean];

interface DecodedMonth {
  lines: AttemptLine[];
  done: Record<string, TaskScore>;
}

export function encodeLine(line: AttemptLine): string {
  return JSON.stringify([
    line.attemptId,
    line.taskId,
    line.day,
    line.finishedAt,
    line.correct,
    line.total,
    line.reached,
    line.durationMs,
    line.late,
  ] satisfies LineTuple);
}

/** One `JSON.parse` for all of `encodedLines` is faster than one for each. */
function decodeLines(encodedLines: string[]): AttemptLine[] {
  const tuples: LineTuple[] = JSON.parse(`[${encodedLines.join(',')}]`);
  return tuples.map((tuple) => {
    const [attemptId, taskId, day, finishedAt, correct, total, reached, durationMs, late] = tuple;
    return { attemptId, taskId, day, finishedAt, correct, total, reached, durationMs, late };
  });
}

export function encodeTaskScore({ correct, total, late }: TaskScore): string {
  return JSON.stringify([correct, total, late] satisfies TaskScoreTuple);
}

function decodeTaskScore(encoded: string): TaskScore {
  const [correct, total, late]: TaskScoreTuple = JSON.parse(encoded);
  return { correct, total, late };
}

/** A live update replaces only the documents that changed, so the others are not decoded again. */
const decodedMonths = new WeakMap<StudentMonth, DecodedMonth>();

/** The result is cached and shared, so callers must not modify it. */
export function decodeMonth(month: StudentMonth): DecodedMonth {
  const cached = decodedMonths.get(month);
  if (cached) return cached;

  const decoded: DecodedMonth = { lines: decodeLines(month.lines ?? []), done: {} };
  for (const [taskId, score] of Object.entries(month.done ?? {})) {
    decoded.done[taskId] = decodeTaskScore(score);
  }
  decodedMonths.set(month, decoded);
  return decoded;
}
