import { z } from 'zod';

import { id, name } from './fields';

export const rosterRequests = {
  importStudents: z.object({ batchId: id, students: z.array(z.object({ displayName: name })) }),
};

export interface RosterReplies {
  importStudents: { cards: { displayName: string; username: string; password: string }[] };
}
