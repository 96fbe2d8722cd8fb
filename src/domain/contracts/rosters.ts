import { z } from 'zod';

import { STUDENTS_PER_CALL, type LoginCard } from '../enrolling';
import { limits } from '../limits';
import type { ClassList } from '../model/classList';
import { id, name } from './fields';

const index = z.int().min(0);

export const rosterRequests = {
  previewRoster: z.object({
    batchId: id,
    source: z.union([
      z.object({ text: z.string() }),
      z.object({ fileName: z.string().max(1000), base64: z.string() }),
    ]),
    choice: z.object({ sheet: index.optional(), reading: index.optional() }).optional(),
  }),
  importStudents: z.object({
    batchId: id,
    students: z
      .array(z.object({ displayName: name, namesake: index }))
      .min(1)
      .max(STUDENTS_PER_CALL),
  }),
  /** The teacher has seen these children's cards, so no later import changes their passwords. */
  confirmCards: z.object({ batchId: id, usernames: z.array(id).max(limits.studentsInBatch) }),
};

export interface RosterReplies {
  previewRoster: ClassList;
  /** A card for each child who is new or was still without one. */
  importStudents: { cards: LoginCard[] };
  confirmCards: null;
}
