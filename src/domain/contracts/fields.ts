import { z } from 'zod';

import { limits } from '../limits';
import { formulaIds, operations, type DrillPlan } from '../model/question';
import { nameProblem, passwordProblem, tidyText } from '../text';

export const within = ({ min, max }: { min: number; max: number }) => z.int().min(min).max(max);

/** Turns a rule that the forms use into a schema check, so that each rule is written once. */
function createRefinement<T>(validateValue: (value: T) => string | null) {
  return (value: T, context: z.RefinementCtx) => {
    const message = validateValue(value);
    if (message) context.addIssue({ code: 'custom', message });
  };
}

export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/);
/** An id that a device picks. Those made by the server have an underscore, so none can be taken. */
export const newId = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);
export const millis = z.int().min(0).max(Date.UTC(2200, 0));
export const text = z.string().max(1000).transform(tidyText);
export const name = text.superRefine(createRefinement(nameProblem));
export const password = z.string().superRefine(createRefinement(passwordProblem));
export const formulas = z.array(z.enum(formulaIds)).max(formulaIds.length);

const msPerNumber = z.number().min(limits.msPerNumber.min).max(limits.msPerNumber.max);

const section = z.object({
  operations: z.array(z.enum(operations)).min(1).max(operations.length),
  digits: within(limits.digits),
  secondDigits: within(limits.digits),
  rows: within(limits.rows),
  questionCount: within(limits.questionCount),
  lesson: z.object({ taught: formulas, focus: formulas }).optional(),
  shortQuotient: z.boolean().optional(),
});

export const plan = z.object({
  sections: z.array(section).min(1).max(limits.sectionsInPaper),
  presentation: z.discriminatedUnion('style', [
    z.object({ style: z.literal('written') }),
    z.object({ style: z.literal('flash'), msPerNumber }),
    z.object({ style: z.literal('dictation'), msPerNumber }),
  ]),
  timeLimitSec: within(limits.timeLimitSec).nullable(),
  passPercent: z.int().min(1).max(100).optional(),
}) satisfies z.ZodType<DrillPlan>;
