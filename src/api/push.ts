import type { ReminderKind } from '../domain/homework/reminders';
import type { Millis } from '../domain/model/time';

export interface Reminder {
  /** The same for the same student, task and kind. */
  id: string;
  studentId: string;
  taskId: string;
  kind: ReminderKind;
  title: string;
  body: string;
  /** When to deliver it, by the device's clock. A time in the past means now. */
  at: Millis;
}

/** How reminders reach a device. An entry point may hand one in; the app works without. */
export interface PushGateway {
  /** Asks for permission. Gives this device's token, or null when permission is denied. */
  register(): Promise<string | null>;
  /** Calls `handler` for each reminder delivered while the app is open. Returns the way to stop. */
  onReceive(handler: (reminder: Reminder) => void): () => void;
  schedule(reminder: Reminder): Promise<void>;
  /** Withdraws a reminder that has not been delivered, because the work is done or gone. */
  cancel(reminderId: string): Promise<void>;
}
