import { SECOND } from '../../domain/calendar';
import type { Attempt, AttemptLine } from '../../domain/model/attempt';
import type { Score } from '../../domain/model/score';
import { markWork } from '../../domain/scoring/marking';
import { accuracyOf } from '../../domain/scoring/sums';
import type { Upload } from '../slices/uploads';

interface PastDrill
  extends
    Score,
    Pick<Attempt, 'id' | 'title' | 'finishedAt' | 'accuracy' | 'durationSec'>,
    Partial<Pick<Attempt, 'points' | 'late'>> {
  unsent?: Upload['state'];
}

interface Sources {
  /** The brief lines on the student's own document, which is always stored. */
  recent: readonly AttemptLine[];
  uploads: readonly Upload[];
  attempts: readonly Attempt[];
  clockError: number;
}

const scoreOf = ({ correct, total, durationMs }: Score & { durationMs: number }) => ({
  correct,
  total,
  accuracy: accuracyOf({ correct, total }) ?? 0,
  durationSec: durationMs / SECOND,
});

/** Every drill that is known of, newest first, each from the source that knows it best. */
export function historyOf({ recent, uploads, attempts, clockError }: Sources): PastDrill[] {
  const drills: PastDrill[] = [
    ...recent.map((line) => ({
      ...scoreOf(line),
      id: line.attemptId,
      title: line.taskId ? 'Task' : 'Free practice',
      finishedAt: line.finishedAt,
      late: line.late,
    })),
    ...uploads.map(({ state, attempt }) => ({
      ...scoreOf(markWork(attempt)),
      id: attempt.id,
      title: attempt.title,
      finishedAt: attempt.finishedAt + clockError,
      unsent: state,
    })),
    ...attempts,
  ];
  const byId = new Map(drills.map((drill) => [drill.id, drill]));
  return [...byId.values()].sort((a, b) => b.finishedAt - a.finishedAt);
}
