import type { PushGateway, Reminder } from '../../src/api/push';

declare global {
  /** Set `denied` before the app starts to refuse permission. `sent` lists what was delivered. */
  var localPushLog: { denied?: boolean; sent?: Reminder[] } | undefined;
}

/** Past this, `setTimeout` overflows and fires at once. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

/** Delivers reminders from timers, so only while the app is open. */
export function localPush(): PushGateway {
  const log = (globalThis.localPushLog ??= {});
  const sent = (log.sent ??= []);
  const handlers = new Set<(reminder: Reminder) => void>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function deliver(reminder: Reminder) {
    timers.delete(reminder.id);
    sent.push(reminder);
    handlers.forEach((handler) => handler(reminder));
  }

  return {
    register: async () => (log.denied ? null : 'local-device'),
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async schedule(reminder) {
      const wait = Math.min(reminder.at - Date.now(), LONGEST_WAIT_MS);
      timers.set(
        reminder.id,
        setTimeout(() => deliver(reminder), Math.max(0, wait)),
      );
    },
    async cancel(reminderId) {
      clearTimeout(timers.get(reminderId));
      timers.delete(reminderId);
    },
  };
}
