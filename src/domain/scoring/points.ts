import { dayOf } from '../calendar';
import type { AttemptLine, TaskResult, Work } from '../model/attempt';
import type { Award, Best } from '../model/score';
import type { Zone } from '../model/time';
import type { Progress } from '../model/user';
import { sumOf } from '../questions/numbers';
import { badgesDue } from './badges';
import { markWork, type Marks } from './marking';
import { withLine } from './rollups';
import { settingsKey } from './settingsKey';
import { streakBonuses, withActiveDay } from './streak';

export const bonusPoints = { completion: 10, improvement: 5, streak: 20 } as const;

const RECENT_ATTEMPTS = 30;

/** What came before an attempt, as far as its points depend on it. */
export interface Standing {
  /** The student's own zone, which the streak follows. */
  zone: Zone;
  progress: Progress;
  /** The student's `TaskResult` on the attempt's task. */
  result: (Pick<TaskResult, 'late' | 'improved'> & { best: Best }) | null;
  /** The student's best under the attempt's `settingsKey`. */
  best: Best | null;
}

export interface Scored {
  marks: Marks;
  line: AttemptLine;
  award: Award;
  after: Standing;
}

export const pointsOf = ({ lines }: Pick<Award, 'lines'>) =>
  sumOf(lines.map(({ amount }) => amount));

function lineOf({ id, origin, finishedAt }: Work, marks: Marks, zone: Zone): AttemptLine {
  const { correct, total, reached, durationMs } = marks;
  const task = origin.mode === 'assigned' ? origin : null;
  return {
    attemptId: id,
    taskId: task?.taskId ?? null,
    day: dayOf(finishedAt, zone),
    finishedAt,
    correct,
    total,
    reached,
    durationMs,
    late: task !== null && finishedAt > task.dueAt,
  };
}

function pointLines(line: AttemptLine, newBest: boolean, { progress, result }: Standing) {
  const assigned = line.taskId !== null;
  // Only the gain pays, because only a task's best attempt counts.
  const gain = line.correct - (result?.best.correct ?? 0);
  const firstOnTime = assigned && !line.late && (result?.late ?? true);
  const streaks =
    streakBonuses(withActiveDay(progress.activeDays, line.day)) -
    streakBonuses(progress.activeDays);
  const lines: Award['lines'] = [
    { reason: 'correct', amount: assigned ? gain : Math.floor(line.correct / 2) },
    { reason: 'completion', amount: firstOnTime ? bonusPoints.completion : 0 },
    { reason: 'improvement', amount: newBest && !result?.improved ? bonusPoints.improvement : 0 },
    { reason: 'streak', amount: streaks * bonusPoints.streak },
  ];
  return lines.filter(({ amount }) => amount > 0);
}

/** Marks an attempt and works out what it earns. The server pays with this, and the app predicts. */
export function scoreAttempt(work: Work, before: Standing): Scored {
  const { origin } = work;
  const marks = markWork(work);
  const line = lineOf(work, marks, before.zone);
  if (origin.mode === 'rerun') {
    return { marks, line, award: { lines: [], badges: [], newBest: false }, after: before };
  }

  const newBest = before.best !== null && marks.correct > before.best.correct;
  const lines = pointLines(line, newBest, before);
  const progress: Progress = {
    points: before.progress.points + pointsOf({ lines }),
    drills: before.progress.drills + 1,
    activeDays: withActiveDay(before.progress.activeDays, line.day),
    badges: { ...before.progress.badges },
    bestAccuracy: Math.max(before.progress.bestAccuracy ?? 0, marks.accuracy),
    recent: withLine(before.progress.recent, line, RECENT_ATTEMPTS),
  };
  const badges = badgesDue(progress, origin.mode === 'assigned' && origin.kind === 'test');
  for (const code of badges) progress.badges[code] = work.finishedAt;

  const raised = (best?: Best | null) => ({ correct: Math.max(best?.correct ?? 0, marks.correct) });
  const result =
    origin.mode === 'assigned'
      ? {
          late: line.late && (before.result?.late ?? true),
          improved: before.result?.improved || lines.some(({ reason }) => reason === 'improvement'),
          best: raised(before.result?.best),
        }
      : null;
  const after = { zone: before.zone, progress, result, best: raised(before.best) };
  return { marks, line, award: { lines, badges, newBest }, after };
}

/**
 * What an attempt should earn once it is uploaded. `confirmed` is what the server last said, and
 * `waiting` holds the attempts that will be uploaded before this one, oldest first.
 */
export function pendingAward(work: Work, confirmed: Standing, waiting: Work[]): Award {
  const taskOf = ({ origin }: Work) => (origin.mode === 'assigned' ? origin.taskId : null);
  const standing = waiting.reduce((before, earlier): Standing => {
    const sameTask = taskOf(earlier) === taskOf(work);
    const sameSettings = settingsKey(earlier) === settingsKey(work);
    const { after } = scoreAttempt(earlier, {
      ...before,
      result: sameTask ? before.result : null,
      best: sameSettings ? before.best : null,
    });
    return {
      ...after,
      result: (sameTask ? after : before).result,
      best: (sameSettings ? after : before).best,
    };
  }, confirmed);
  return scoreAttempt(work, standing).award;
}
