import { practiceReads } from '../../api/reads/practice';
import type { Work } from '../../domain/model/attempt';
import type { Award } from '../../domain/model/score';
import { markWork } from '../../domain/scoring/marking';
import { pendingAward } from '../../domain/scoring/points';
import { settingsKey } from '../../domain/scoring/settingsKey';
import { resultOf } from '../slices/reads';
import { selectWaiting } from '../slices/uploads';
import type { RootState } from '../store';
import { selectTaskResults } from './homework';

/** The most right answers under one `settingsKey`, among the server's record and these attempts. */
export function bestAmong(key: string, recorded: number | undefined, attempts: Work[]) {
  const scores = attempts
    .filter((attempt) => settingsKey(attempt) === key)
    .map((attempt) => markWork(attempt).correct)
    .concat(recorded ?? []);
  return scores.length > 0 ? Math.max(...scores) : null;
}

/** What a waiting attempt should earn, from all that this device knows. Null if it is not waiting. */
export function expectedAward(state: RootState, attemptId: string): Award | null {
  const { user, clockError } = state.account;
  const queue = selectWaiting(state).map(({ attempt }) => byServerClock(attempt, clockError));
  const place = queue.findIndex(({ id }) => id === attemptId);
  const work = queue[place];
  if (!work || user?.role !== 'student') return null;

  const key = settingsKey(work);
  const recorded = resultOf(state.reads.entries, practiceReads.best(user.id, key));
  const best = bestAmong(key, recorded?.correct, state.results.confirmed);
  const taskId = work.origin.mode === 'assigned' ? work.origin.taskId : null;
  const standing = {
    zone: user.zone,
    progress: user.progress,
    result: selectTaskResults(state)?.find((result) => result.taskId === taskId) ?? null,
    best: best === null ? null : { correct: best },
  };
  return pendingAward(work, standing, queue.slice(0, place));
}

export const byServerClock = (work: Work, clockError: number): Work => ({
  ...work,
  startedAt: work.startedAt + clockError,
  finishedAt: work.finishedAt + clockError,
});
