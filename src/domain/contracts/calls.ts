import type { z } from 'zod';

import { accountRequests, type AccountReplies } from './accounts';
import { attemptRequests, type AttemptReplies } from './attempts';
import { batchRequests, type BatchReplies } from './batches';
import { rosterRequests, type RosterReplies } from './rosters';
import { taskRequests, type TaskReplies } from './tasks';

/** The schemas run on the server. The app imports only the types, which keeps zod out of it. */
export const requestSchemas = {
  ...accountRequests,
  ...attemptRequests,
  ...batchRequests,
  ...rosterRequests,
  ...taskRequests,
};

type Replies = AccountReplies & AttemptReplies & BatchReplies & RosterReplies & TaskReplies;

export type CallName = keyof typeof requestSchemas;
export type CallRequest<Name extends CallName> = z.input<(typeof requestSchemas)[Name]>;
export type CheckedRequest<Name extends CallName> = z.output<(typeof requestSchemas)[Name]>;
export type CallReply<Name extends CallName> = Replies[Name];
