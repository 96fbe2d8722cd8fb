import type { BrowserContext, ConsoleMessage } from '@playwright/test';

import { ports } from '../emulators';

const whileOffline = /ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore backend/;

/** Chromium logs every refused request, even a wrong password that the app handles. */
function isRefusal(message: ConsoleMessage): boolean {
  return (
    /responded with a status of 4\d\d/.test(message.text()) &&
    !message.location().url.includes(`:${ports.app}/`)
  );
}

/** Firestore requests this image to test connectivity. The host-resolver rule blocks it. */
const isConnectionProbe = (message: ConsoleMessage) =>
  message.location().url.includes('/images/cleardot.gif');

/** Reports each uncaught error, and each console error that a healthy app does not cause. */
export function watchFaults(context: BrowserContext, report: (fault: string) => void): void {
  context.on('weberror', (event) => report(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (message.type() !== 'error' || whileOffline.test(message.text())) return;
    if (isRefusal(message) || isConnectionProbe(message)) return;
    report(`${message.text()} (${message.location().url})`);
  });
}
