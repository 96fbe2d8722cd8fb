import { randomUUID } from 'node:crypto';

import type { CallRequest } from '../src/domain/contracts/calls';
import type { DrillPlan, Question } from '../src/domain/model/question';
import type { Millis } from '../src/domain/model/time';
import { generatePaper } from '../src/domain/questions/generate';
import { planWith, type buildersFor } from './builders';

type Upload = CallRequest<'submitAttempt'>;

interface Effort {
  /** The first so many answers are right and the rest wrong. By default, all are right. */
  right?: number;
  given?: (question: Question) => number | null;
  msEach?: number;
  /** When the drill ended. */
  at?: Millis;
  /** When it reached the server. By default, at once. */
  receivedAt?: Millis;
  clientId?: string;
}

type Practice = Effort & { plan?: DrillPlan; seed?: number; sprint?: boolean };

function uploadOf(source: Upload['source'], questions: Question[], effort: Effort): Upload {
  const { right = questions.length, msEach = 3000, at = Date.now(), receivedAt = at } = effort;
  const { given = ({ index, answer }) => (index < right ? answer : answer + 1) } = effort;
  return {
    clientId: effort.clientId ?? randomUUID(),
    source,
    answers: questions.map((question) => ({ given: given(question), ms: msEach })),
    startedAt: at - msEach * questions.length,
    finishedAt: at,
    sentAt: receivedAt,
    lastServerTime: 0,
  };
}

export function taskUpload(taskId: string, questions: Question[], effort: Effort = {}): Upload {
  return uploadOf({ mode: 'assigned', taskId }, questions, effort);
}

export function practiceUpload({
  plan = planWith(),
  seed = 1,
  sprint = false,
  ...effort
}: Practice = {}): Upload {
  const questions = generatePaper(plan.sections, seed);
  return uploadOf({ mode: 'free', sprint, plan, questions }, questions, effort);
}

/** Hands in drills through the real handler, for the demo school and the tests. */
export function drillsFor(make: ReturnType<typeof buildersFor>) {
  const send = (student: { uid: string }, upload: Upload, at = upload.sentAt) =>
    make.call(student, 'submitAttempt', upload, { at });
  return {
    send,
    practice: (student: { uid: string }, practice?: Practice) =>
      send(student, practiceUpload(practice)),
    task: async (student: { uid: string }, taskId: string, effort?: Effort) =>
      send(student, taskUpload(taskId, await make.questions(taskId), effort)),
  };
}
