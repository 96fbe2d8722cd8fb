import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sirv from 'sirv';

import { loopback, type Ports } from '../ports';
import { isAnswering, root } from './environment';
import { requireFreePorts } from './prerequisites';
import { keepRunning, run } from './script';

const expoOptions = {
  cwd: path.join(root, 'dev'),
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Headless, Expo neither announces itself on the network nor installs a debugger's window.
    EXPO_UNSTABLE_HEADLESS: '1',
    // Headless also skips a check of the web packages, with a warning on every start.
    EXPO_NO_WEB_SETUP: '0',
  },
};

/** Serves the dev entry from Metro, to browsers and to Expo Go, and reloads it on every edit. */
export async function startMetro(ports: Ports, reach: 'localhost' | 'lan'): Promise<void> {
  const metro = keepRunning('expo', ['start', '--host', reach, '--port', String(ports.app)], {
    ...expoOptions,
    // Bundled on demand, the Firebase SDK would make the first sign-in wait long enough to time out.
    env: { ...expoOptions.env, EXPO_NO_METRO_LAZY: '1' },
    // Given the terminal, Expo would take Ctrl-C for itself and print over the logins.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  metro.stdout?.pipe(process.stdout);
  while (!(await isAnswering(ports.app, '/status'))) await sleep(250);

  // Metro bundles on the first request. Make it now, so that the printed address opens at once.
  const origin = `http://${loopback}:${ports.app}`;
  const page = await (await fetch(origin)).text();
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
  if (bundle) await isAnswering(ports.app, bundle);
}

/** Everything that shapes the export. */
const sources = [
  'App.tsx',
  'app.json',
  'assets',
  'package-lock.json',
  'scripts/metroConfig.js',
  'src',
  'dev/app',
  'dev/app.config.js',
  'dev/index.ts',
  'dev/metro.config.js',
  'dev/ports.ts',
  'dev/run/app.ts',
];

function filesAt(place: string): string[] {
  if (!statSync(place).isDirectory()) return place.includes('.test.') ? [] : [place];
  return readdirSync(place).flatMap((name) => filesAt(path.join(place, name)));
}

function fingerprint(): string {
  const hash = createHash('sha1');
  for (const file of sources.flatMap((source) => filesAt(path.join(root, source)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

interface ExportOptions {
  projectDirectory: string;
  outputDirectory: string;
  args: string[];
  env?: Record<string, string>;
}

/** Runs `expo export` with `args` in `projectDirectory`. */
export function exportProject({ projectDirectory, outputDirectory, args, env }: ExportOptions) {
  return run('expo', ['export', ...args, '--output-dir', outputDirectory], {
    cwd: projectDirectory,
    env: { ...expoOptions.env, ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves a web export as a single-page app on the loopback interface. */
export async function serveDirectory(directory: string, port: number): Promise<Server> {
  const server = createServer(sirv(directory, { single: true, etag: true }));
  await once(server.listen(port, loopback), 'listening');
  return server;
}

/** Serves a minified web export of the dev entry, made afresh only when a source has changed. */
export async function serveExport(ports: Ports): Promise<void> {
  await requireFreePorts(loopback, [ports.app]);
  const outputDirectory = path.join(root, 'dev/dist', String(ports.app));
  const stamp = path.join(outputDirectory, `.${fingerprint()}`);
  if (!existsSync(stamp)) {
    console.log('Exporting the app…');
    const args = ['--platform', 'web'];
    await exportProject({ projectDirectory: expoOptions.cwd, outputDirectory, args });
    writeFileSync(stamp, '');
  }
  await serveDirectory(outputDirectory, ports.app);
}
