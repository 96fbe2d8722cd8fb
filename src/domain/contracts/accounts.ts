import { z } from 'zod';

import type { Millis } from '../model/time';
import { tidyJoinCode } from '../text';
import { id, name, password } from './fields';

const code = z.string().max(100).transform(tidyJoinCode);

export const accountRequests = {
  registerTeacher: z.object({ displayName: name }),
  /** `requestId` stays the same across retries, so that they make one account. */
  joinBatch: z.object({ code, displayName: name, password, requestId: id.optional() }),
  joinAnotherBatch: z.object({ code }),
  renameTeacher: z.object({ displayName: name }),
  /** After a change of password: refuses every sign-in older than the caller's. */
  endOtherSignIns: z.object({}),
  /** Needs a sign-in from the last few minutes, which proves that the password was given. */
  deleteAccount: z.object({}),
  serverTime: z.object({}),
};

export interface AccountReplies {
  registerTeacher: null;
  joinBatch: { studentId: string; username: string; batchName: string };
  joinAnotherBatch: { batchId: string; batchName: string };
  renameTeacher: null;
  endOtherSignIns: null;
  deleteAccount: null;
  serverTime: { now: Millis };
}
