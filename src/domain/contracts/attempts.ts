import { z } from 'zod';

import { limits } from '../limits';
import type { Attempt } from '../model/attempt';
import { operations } from '../model/question';
import { id, millis, plan } from './fields';

const perQuestion = <T extends z.ZodType>(item: T) =>
  z.array(item).min(1).max(limits.questionsInPaper);

export const attemptRequests = {
  submitAttempt: z.object({
    clientId: id,
    source: z.discriminatedUnion('mode', [
      z.object({ mode: z.literal('assigned'), taskId: id }),
      z.object({
        mode: z.literal('free'),
        sprint: z.boolean(),
        plan,
        questions: perQuestion(
          z.object({
            operator: z.enum(operations),
            operands: z.array(z.int()).min(2).max(limits.rows.max),
          }),
        ),
      }),
    ]),
    answers: perQuestion(
      z.object({ given: z.int().min(0).nullable(), ms: millis, cutOff: z.boolean().optional() }),
    ),
    /** These three are by the device's clock. `sentAt` reveals that clock's error. */
    startedAt: millis,
    finishedAt: millis,
    sentAt: millis,
    lastServerTime: millis,
  }),
};

export interface AttemptReplies {
  /** A repeated upload gets the attempt that the first one made. */
  submitAttempt: Attempt;
}
