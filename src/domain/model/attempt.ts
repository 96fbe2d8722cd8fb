import type { DrillPlan, Question } from './question';
import type { Award, Score } from './score';
import type { TaskKind } from './task';
import type { DayKey, Millis } from './time';

export interface Answer {
  given: number | null;
  /** Time spent on the question; 0 if it was never shown. */
  ms: number;
  /** Set on the question that was on screen when time ran out, which was not skipped. */
  cutOff?: boolean;
}

export type UploadedOrigin =
  | { mode: 'assigned'; taskId: string; kind: TaskKind; dueAt: Millis }
  /** A sprint keeps only the questions reached, so it can have fewer than its plan. */
  | { mode: 'free'; sprint: boolean };

/** A rerun of mistakes stays on the device. */
export type DrillOrigin = UploadedOrigin | { mode: 'rerun' };

/** What a child was asked and what they answered: enough to draw a result. */
export interface Work {
  /** The spec's clientId: made on the device, and the attempt's document id. */
  id: string;
  origin: DrillOrigin;
  title: string;
  plan: DrillPlan;
  questions: Question[];
  /** One for each question. */
  answers: Answer[];
  startedAt: Millis;
  finishedAt: Millis;
}

/** A drill as it ends on the device. Its times are by the device's own clock. */
export interface FinishedAttempt extends Work {
  /** The latest server time that the device had seen when the drill began. */
  lastServerTime: Millis;
}

/** `attempts/{clientId}`: marked by the server, with its times corrected. */
export interface Attempt extends Work {
  origin: UploadedOrigin;
  studentId: string;
  teacherIds: string[];
  receivedAt: Millis;
  durationSec: number;
  correct: number;
  total: number;
  /** From 0 to 1. */
  accuracy: number;
  late: boolean;
  /** Answered faster than a person can type. */
  flagged: boolean;
  points: number;
  award: Award;
}

/** An attempt in brief, as the roll-ups hold it. */
export interface AttemptLine {
  attemptId: string;
  taskId: string | null;
  day: DayKey;
  finishedAt: Millis;
  correct: number;
  total: number;
  reached: number;
  durationMs: number;
  late: boolean;
}

export interface SectionScore extends Score {
  reached: number;
  ms: number;
}

/** `assignments/{id}/results/{uid}`: a student's best attempt, and the lock on a test. */
export interface TaskResult {
  taskId: string;
  studentId: string;
  teacherId: string;
  dueAt: Millis;
  attempts: number;
  /** No attempt was finished by the due date. */
  late: boolean;
  /** The improvement bonus, which a task pays once, has been paid. */
  improved: boolean;
  best: {
    attemptId: string;
    finishedAt: Millis;
    receivedAt: Millis;
    durationSec: number;
    correct: number;
    total: number;
    flagged: boolean;
    sections: SectionScore[];
    /** Indexes of the questions reached and not answered correctly. */
    missed: number[];
  };
}

/** The fields of a `TaskResult` that the student's device uses. */
export interface ResultSummary extends Pick<TaskResult, 'taskId' | 'dueAt' | 'late' | 'improved'> {
  best: Pick<TaskResult['best'], 'attemptId' | 'correct' | 'total'>;
}
