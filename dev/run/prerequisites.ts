import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

import { Problem } from './problem';

export function requireFirebaseCli(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Problem('The Firebase CLI is not on PATH: run "npm install -g firebase-tools@14".');
  }
  // Run rather than looked up, because macOS ships a `java` that only says Java is missing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Problem('Java is not on PATH: the Firestore emulator needs Java 17 or newer.');
  }
}

export function findChromium(): string {
  const setting = process.env.CHROMIUM_PATH;
  const found = (setting ? [setting] : ['chromium', 'chromium-browser', 'google-chrome'])
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (found) return found;
  throw new Problem(
    setting
      ? `CHROMIUM_PATH names no program: "${setting}".`
      : 'Chromium is not on PATH: install it, or set CHROMIUM_PATH to Chromium or Chrome.',
  );
}

export async function requireFreePorts(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch {
      throw new Problem(
        `Port ${port} is in use: stop what holds it, or set SUMBEAM_PORT to the first of nine free ports.`,
      );
    }
    await once(server.close(), 'close');
  }
}
