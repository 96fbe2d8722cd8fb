import { DAY } from '../../../src/domain/calendar';
import type { CheckedRequest } from '../../../src/domain/contracts/calls';
import type { TaskResult, UploadedOrigin, Work } from '../../../src/domain/model/attempt';
import type { Draft, QuestionSet, Task } from '../../../src/domain/model/task';
import type { Millis } from '../../../src/domain/model/time';
import type { Student } from '../../../src/domain/model/user';
import { answerTo, questionsFit } from '../../../src/domain/questions/fits';
import { planProblem } from '../../../src/domain/questions/problems';
import { questionTotal } from '../../../src/domain/questions/sections';
import { withinTimeLimit } from '../../../src/domain/scoring/marking';
import { Refused } from '../core/refused';
import { believedFinish } from './clock';
import { placesForPractice, placesForTask, type Place } from './placement';

export type Upload = CheckedRequest<'submitAttempt'>;
type FreeSource = Extract<Upload['source'], { mode: 'free' }>;

/** An upload that the server accepts, with its own questions and times in place of the device's. */
export interface Admitted {
  work: Work & { origin: UploadedOrigin };
  task: Task | null;
  places: Place[];
}

interface TaskDocuments {
  task: Task | Draft | undefined;
  set: QuestionSet | undefined;
  result: TaskResult | undefined;
}

/** Practice is downloaded ahead, so a fast clock opens it early. Earlier than this, it must wait. */
const EARLY_PRACTICE = DAY;

function workOf(
  upload: Upload,
  drill: Pick<Admitted['work'], 'origin' | 'title' | 'plan' | 'questions' | 'finishedAt'>,
): Admitted['work'] {
  if (upload.answers.length !== drill.questions.length) {
    throw new Refused('malformed', 'These answers do not match the questions.');
  }
  const bounded = (ms: number) => withinTimeLimit(ms, drill.plan);
  return {
    ...drill,
    id: upload.clientId,
    answers: upload.answers.map(({ given, ms, cutOff }) => ({
      given,
      ms: bounded(ms),
      ...(cutOff && { cutOff }),
    })),
    startedAt: drill.finishedAt - bounded(upload.finishedAt - upload.startedAt),
  };
}

export function admitPractice(
  upload: Upload,
  source: FreeSource,
  student: Student,
  now: Millis,
): Admitted {
  const { plan, sprint } = source;
  const complete = sprint
    ? plan.timeLimitSec !== null
    : source.questions.length === questionTotal(plan.sections);
  if (planProblem(plan) || !complete || !questionsFit(plan.sections, source.questions)) {
    throw new Refused('malformed', 'These questions do not match their settings.');
  }
  const work = workOf(upload, {
    origin: { mode: 'free', sprint },
    title: sprint ? 'Sprint' : 'Free practice',
    plan,
    questions: source.questions.map(({ operator, operands }, index) => ({
      index,
      operator,
      operands,
      answer: answerTo(operator, operands),
    })),
    finishedAt: believedFinish(upload, now),
  });
  return { work, task: null, places: placesForPractice(student, work.finishedAt) };
}

export function admitTask(
  upload: Upload,
  { task, set, result }: TaskDocuments,
  student: Student,
  now: Millis,
): Admitted {
  if (task?.status === 'draft') throw new Refused('not-your-task');
  // A withdrawn repeat is deleted, perhaps after it was downloaded.
  if (!task || !set) throw new Refused('task-closed');

  const earliest = task.opensAt - (task.kind === 'practice' ? EARLY_PRACTICE : 0);
  const finishedAt = Math.max(believedFinish(upload, now), earliest);
  const places = placesForTask(student, task, finishedAt);
  if (places.length === 0) throw new Refused('not-your-task');
  if (task.kind === 'test' && result) throw new Refused('test-taken');
  if (task.status === 'closed') throw new Refused('task-closed');
  if (now < earliest) throw new Refused('task-not-open');

  const work = workOf(upload, {
    origin: { mode: 'assigned', taskId: task.id, kind: task.kind, dueAt: task.dueAt },
    title: task.title,
    plan: task.plan,
    questions: set.questions,
    finishedAt,
  });
  return { work, task, places };
}
