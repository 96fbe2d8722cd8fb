import { limits } from '../limits';

/** Every reason for which the server refuses a call, with the words shown when it gives no better. */
export const refusalMessages = {
  malformed: 'Something in that request was not right.',
  'signed-out': 'Please sign in again.',
  'password-needed': 'Please enter your password again.',
  'not-allowed': 'This account cannot do that.',
  'not-found': 'That is no longer there.',
  'already-registered': 'This account is already registered.',
  'being-deleted': 'This account is being deleted.',
  'code-not-found': 'Code not found',
  'too-many-tries': 'Too many tries. Wait a few minutes and try again.',
  'batch-full': `A batch holds up to ${limits.studentsInBatch} students.`,
  'batch-archived': 'This batch is archived. Restore it first.',
  'too-many-batches': 'That is too many batches.',
  'impossible-settings': 'No question fits these settings.',
  'already-published': 'This task was already published, without your latest changes.',
  'task-closed': 'Your teacher closed this task before your answers arrived.',
  'task-not-open': 'This task has not opened yet.',
  'test-taken': 'This test was already handed in, so the first try counts.',
  'not-your-task': 'This task was not set for you.',
  'file-too-large': 'That file is larger than 1 MB.',
  'not-a-list': 'No list of names was found.',
} as const;

export type Refusal = keyof typeof refusalMessages;

/** What a callable's error carries in `details` when our own handler refused it. */
export interface RefusalDetails {
  refusal: Refusal;
  message: string;
}
