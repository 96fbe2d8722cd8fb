import { SECOND } from '../calendar';
import type { Answer, FinishedAttempt, Work } from '../model/attempt';
import type { Millis } from '../model/time';

export const LEAD_IN_MS = 3 * SECOND;

/** Phones nudge their own clocks by this much. More is somebody setting it. */
const CLOCK_NUDGE_MS = 5 * SECOND;

/** Both clocks at one moment. The steady one cannot be set, but stops while a phone sleeps. */
export interface Moment {
  wall: Millis;
  steady: number;
}

export type DrillSetup = Pick<Work, 'origin' | 'title' | 'plan' | 'questions'>;

/** A drill under way. Typed digits go straight into `answers`, so they count at zero. */
export interface Run extends DrillSetup {
  id: string;
  answers: Answer[];
  current: number;
  /** Negative during the lead-in. */
  elapsedMs: number;
  seenAt: Moment;
  /** Taken at the start: one seen on reopening could be later than the drill's end. */
  lastServerTime: Millis;
  /** The questions whose flash or dictation has begun. */
  played: number[];
  /** By the device's clock. A finished run stays until its attempt is safely stored. */
  finishedAt: Millis | null;
}

export const isTest = ({ origin }: Pick<Work, 'origin'>) =>
  origin.mode === 'assigned' && origin.kind === 'test';

export const isSprint = ({ origin }: Pick<Work, 'origin'>) =>
  origin.mode === 'free' && origin.sprint;

export function beginRun(id: string, setup: DrillSetup, at: Moment, lastServerTime: Millis): Run {
  return {
    ...setup,
    id,
    answers: setup.questions.map(() => ({ given: null, ms: 0 })),
    current: 0,
    elapsedMs: -LEAD_IN_MS,
    seenAt: at,
    lastServerTime,
    played: [],
    finishedAt: null,
  };
}

/** Infinity in an untimed drill. */
export function remainingMs({ plan, elapsedMs }: Pick<Run, 'plan' | 'elapsedMs'>): number {
  return (plan.timeLimitSec ?? Infinity) * SECOND - Math.max(0, elapsedMs);
}

function spend(run: Run, ms: number, at: Moment): Run {
  if (run.finishedAt !== null) return run;
  const limit = (run.plan.timeLimitSec ?? Infinity) * SECOND;
  const elapsedMs = Math.min(limit, run.elapsedMs + ms);
  const thought = Math.max(0, elapsedMs) - Math.max(0, run.elapsedMs);
  const overrun = run.elapsedMs + ms - limit;
  return {
    ...run,
    elapsedMs,
    seenAt: at,
    answers: run.answers.map((answer, index) =>
      index === run.current
        ? { ...answer, ms: answer.ms + thought, ...(overrun >= 0 && { cutOff: true }) }
        : answer,
    ),
    finishedAt: overrun >= 0 ? at.wall - overrun : null,
  };
}

/** Counts the time since the run last looked. Setting the clock back buys none. */
export function advance(run: Run, at: Moment): Run {
  const byWall = at.wall - run.seenAt.wall;
  const bySteady = Math.round(at.steady - run.seenAt.steady);
  const wasSetBack = byWall < 0 || bySteady - byWall > 50;
  return spend(run, wasSetBack ? bySteady : byWall, at);
}

/** Takes a run up again after the app was closed, when only the wall clock has kept going. */
export function reopen(run: Run, at: Moment): Run {
  if (run.plan.timeLimitSec === null) return spend(run, 0, at);
  const away = at.wall - run.seenAt.wall;
  // With the clock set back nothing tells how long the app was closed, so the time is up.
  const rest = run.plan.timeLimitSec * SECOND - run.elapsedMs;
  return spend(run, away < -CLOCK_NUDGE_MS ? rest : Math.max(0, away), at);
}

/** Null for practice in which nothing was answered, which is not worth a place in the record. */
export function attemptOf(run: Run, finishedAt: Millis): FinishedAttempt | null {
  const { id, origin, title, plan, lastServerTime } = run;
  const answered = run.answers.findLastIndex(({ given }) => given !== null) + 1;
  if (answered === 0 && !isTest(run)) return null;

  const count = isSprint(run) ? answered : run.questions.length;
  return {
    id,
    origin,
    title,
    plan,
    questions: run.questions.slice(0, count),
    answers: run.answers.slice(0, count),
    startedAt: finishedAt - Math.max(0, run.elapsedMs),
    finishedAt,
    lastServerTime,
  };
}
