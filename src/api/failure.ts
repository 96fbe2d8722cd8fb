import { refusalMessages } from '../domain/contracts/refusals';

const messages = {
  ...refusalMessages,
  offline: 'Offline',
  'wrong-password': 'Wrong password',
  'bad-address': 'Enter a valid e-mail address or username.',
  'address-taken': 'That e-mail address already has an account. Sign in instead.',
  'weak-password': 'Choose a longer or less common password.',
  'account-disabled': 'This account has been switched off.',
  'not-downloaded': 'This task is not on this device yet. Connect to the internet to get it.',
  'storage-full': 'This device is full. Free some space so that Sumbeam can save your work.',
  'storage-damaged': 'Some of what Sumbeam saved on this device could not be read.',
  'storage-closed': 'Sumbeam cannot open its storage on this device. Nothing has been erased.',
  'other-tab': 'Sumbeam runs in one tab at a time. For a second person, use a private window.',
  unexpected: 'Something went wrong. Please try again.',
} as const;

export type FailureReason = keyof typeof messages;

/** Anything that can go wrong outside the app, with words that can be shown as they are. */
export class Failure extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, options: { message?: string; cause?: unknown } = {}) {
    super(options.message ?? messages[reason], { cause: options.cause });
    this.reason = reason;
  }
}

export function asFailure(error: unknown): Failure {
  if (error instanceof Failure) return error;
  console.error(error);
  return new Failure('unexpected', { cause: error });
}

export const failedWith = (error: unknown, ...reasons: FailureReason[]) =>
  error instanceof Failure && reasons.includes(error.reason);

export const messageFor = (reason: FailureReason): string => messages[reason];
