import { z } from 'zod';

import { limits } from '../limits';
import { difficulties, formulaIds } from '../model/question';
import { repeats, taskKinds, type TaskForm } from '../model/task';
import { id, millis, newId, plan, text } from './fields';

const form = z.object({
  title: text,
  kind: z.enum(taskKinds),
  batchIds: z.array(id).max(limits.batchesPerTask),
  studentIds: z.array(id).max(limits.studentsInBatch).nullable(),
  difficulty: z.enum(difficulties),
  plan,
  batchPlans: z.record(id, plan),
  opensAt: millis,
  dueAt: millis,
  repeat: z.enum(repeats),
  repeatUntil: z.iso.date().nullable(),
  reteach: z.enum(formulaIds).nullable(),
}) satisfies z.ZodType<TaskForm>;

function withoutUnusedPlans(filled: TaskForm): TaskForm {
  const used = Object.entries(filled.batchPlans).filter(([key]) => filled.batchIds.includes(key));
  return { ...filled, batchPlans: Object.fromEntries(used) };
}

export const taskRequests = {
  /** The device picks `seriesId`, so that a retry publishes once. A draft of that id is removed. */
  publishTask: z.object({ seriesId: newId, form: form.transform(withoutUnusedPlans) }),
  /** Closes one task of the series, or without `taskId` all of it. */
  closeTask: z.object({ seriesId: id, taskId: id.optional() }),
};

export interface TaskReplies {
  publishTask: { taskIds: string[] };
  closeTask: null;
}
