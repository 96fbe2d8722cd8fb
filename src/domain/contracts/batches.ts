import { z } from 'zod';

import { limits } from '../limits';
import { freePracticeCaps, type JoinCode } from '../model/batch';
import { formulas, id, name, newId, password, within } from './fields';

const level = within(limits.level);
const timeZone = z.string().min(1).max(64);
const student = z.object({ batchId: id, studentId: id });

export const batchRequests = {
  /** The device picks `batchId`, so that a retry makes one batch. */
  createBatch: z.object({ batchId: newId, name, level, timeZone }),
  updateBatch: z.object({
    batchId: id,
    name: name.optional(),
    level: level.optional(),
    taught: formulas.optional(),
    timeZone: timeZone.optional(),
    freePracticeCap: within(freePracticeCaps).nullable().optional(),
    archived: z.boolean().optional(),
  }),
  /** Gives the code another 30 days; with `replace`, voids it and makes a new one. */
  renewJoinCode: z.object({ batchId: id, replace: z.boolean() }),
  renameStudent: student.extend({ displayName: name }),
  removeStudent: student,
  moveStudent: student.extend({ toBatchId: id }),
  /** Without `password`, the server picks one that a child can type. */
  resetStudentPassword: student.extend({ password: password.optional() }),
};

export interface BatchReplies {
  createBatch: JoinCode;
  updateBatch: null;
  renewJoinCode: JoinCode;
  renameStudent: null;
  removeStudent: null;
  moveStudent: null;
  resetStudentPassword: { username: string; password: string };
}
