import { z } from 'zod';

import { limits } from '../limits';
import type { Attempt } from '../model/attempt';
import { operations } from '../model/question';
import { id, plan } from './fields';

const perQuestion = <T extends z.ZodType>(item: T) =>
  z.array(item).min(1).max(limits.questionsInPaper);

/** Any reading of a device's clock is taken, and bounded later: a refusal would lose the work. */
const clockReading = z.number().transform(Math.round);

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
      z.object({
        given: z.int().min(0).nullable(),
        ms: clockReading,
        cutOff: z.boolean().nullish(),
      }),
    ),
    /** These three are by the device's clock. `sentAt` reveals that clock's error. */
    startedAt: clockReading,
    finishedAt: clockReading,
    sentAt: clockReading,
    lastServerTime: clockReading,
  }),
};

export interface AttemptReplies {
  /** A repeated upload gets the attempt that the first one made. */
  submitAttempt: Attempt;
}
