import { randomUUID } from 'node:crypto';

import { runCall } from '../functions/src/calls';
import type { Backend, CallContext } from '../functions/src/core/context';
import { read, refs } from '../functions/src/core/refs';
import { runSchedule } from '../functions/src/schedule';
import { DAY, SECOND } from '../src/domain/calendar';
import type { CallName, CallRequest } from '../src/domain/contracts/calls';
import { createBatchId } from '../src/domain/model/batch';
import type { DrillPlan, QuestionSettings } from '../src/domain/model/question';
import type { TaskForm } from '../src/domain/model/task';
import type { Millis } from '../src/domain/model/time';

interface Somebody {
  uid: string;
}

interface Circumstances {
  at?: Millis;
  /** In seconds. By default the caller has only just signed in. */
  authTime?: number;
  address?: string;
}

/** Ten written sums of 2 digits and 3 rows in a minute, but for what is given. */
export function planWith(settings: Partial<QuestionSettings> = {}, timeLimitSec = 60): DrillPlan {
  return {
    sections: [
      { operations: ['add'], digits: 2, secondDigits: 1, rows: 3, questionCount: 10, ...settings },
    ],
    presentation: { style: 'written' },
    timeLimitSec,
  };
}

/** A practice task that opens now and is due in a day, but for what is given. */
export function formWith({ opensAt = Date.now(), ...given }: Partial<TaskForm>): TaskForm {
  return {
    title: 'Speed sums',
    kind: 'practice',
    batchIds: [],
    studentIds: null,
    difficulty: 'medium',
    plan: planWith(),
    batchPlans: {},
    opensAt,
    dueAt: opensAt + DAY,
    repeat: 'none',
    repeatUntil: null,
    reteach: null,
    ...given,
  };
}

/** Makes people, batches and tasks through the real handlers, for the demo school and the tests. */
export function buildersFor(backend: Backend) {
  function context(who: Somebody | null, circumstances: Circumstances = {}): CallContext {
    const { at = Date.now(), address = randomUUID() } = circumstances;
    const { authTime = Math.floor(Math.max(at, Date.now()) / SECOND) } = circumstances;
    return { ...backend, now: at, caller: { uid: who?.uid ?? null, authTime, address } };
  }

  function call<Name extends CallName>(
    who: Somebody | null,
    name: Name,
    request: CallRequest<Name>,
    circumstances?: Circumstances,
  ) {
    return runCall(name, context(who, circumstances), request);
  }

  return {
    context,
    call,
    schedule: (now = Date.now()) => runSchedule({ ...backend, now }),

    async teacher({
      displayName = 'Meera Nair',
      email = `teacher-${randomUUID()}@example.com`,
      password = 'beads-and-rods',
      at = Date.now(),
    } = {}) {
      const { uid } = await backend.auth.createUser({ email, password });
      await call({ uid }, 'registerTeacher', { displayName }, { at });
      return { uid, displayName, email, password };
    },

    async batch(
      teacher: Somebody,
      { name = 'Level 2', level = 2, timeZone = 'Asia/Kolkata', at = Date.now() } = {},
    ) {
      const id = createBatchId(randomUUID());
      const request = { batchId: id, name, level, timeZone };
      const { code } = await call(teacher, 'createBatch', request, { at });
      return { id, name, code };
    },

    async student(
      { code }: { code: string },
      { displayName = 'Riya Shah', password = 'mango42', at = Date.now() } = {},
    ) {
      const request = { code, displayName, password, requestId: randomUUID() };
      const { studentId, username } = await call(null, 'joinBatch', request, { at });
      return { uid: studentId, displayName, username, password };
    },

    async publish(
      teacher: Somebody,
      batches: { id: string }[],
      { at = Date.now(), ...given }: Partial<TaskForm> & { at?: Millis } = {},
    ) {
      const seriesId: string = randomUUID();
      const form = formWith({ batchIds: batches.map(({ id }) => id), opensAt: at, ...given });
      const { taskIds } = await call(teacher, 'publishTask', { seriesId, form }, { at });
      const [taskId] = taskIds;
      if (!taskId) throw new Error('Publishing made no task.');
      return { seriesId, taskId, taskIds, form };
    },

    async questions(taskId: string) {
      const set = await read(refs(backend.db).questionSet(taskId));
      if (!set) throw new Error(`Task ${taskId} has no questions.`);
      return set.questions;
    },
  };
}
