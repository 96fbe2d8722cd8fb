import { context } from 'esbuild';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import deployed from '../../firebase.json';
import { bundleOptions } from '../../functions/bundle';
import type { CallName } from '../../src/domain/contracts/calls';
import { loopback, projectId, type Ports } from '../ports';
import { isAnswering, noMetadataProbe, reusing, root } from './environment';
import { requireFirebaseCli, requireFreePorts } from './prerequisites';
import { Problem } from './problem';
import { keepRunning, onEnd } from './script';

interface Options {
  ports: Ports;
  host?: string;
  /** `watched` rebuilds and reloads the functions whenever their source changes. */
  functions: 'none' | 'built' | 'watched';
}

const region = 'us-central1';

/** The CLI logs three lines for every call. Show only faults, and what a function itself prints. */
const worthShowing = /(?<!not a fatal )error|exception|failed|^>(?!.*"severity":"DEBUG")/i;

function configFor(ports: Ports, host: string) {
  return {
    firestore: { rules: path.join(root, deployed.firestore.rules) },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: loopback, port: ports.hub },
      logging: { host: loopback, port: ports.logging },
      eventarc: { host: loopback, port: ports.eventarc },
      tasks: { host: loopback, port: ports.tasks },
      ui: { enabled: false },
    },
  };
}

async function bundleFunctions(folder: string, watch: boolean): Promise<void> {
  await cp(path.join(root, 'functions/package.json'), path.join(folder, 'package.json'));
  // The CLI asks for a parameter that no file sets, even one with a default.
  await writeFile(path.join(folder, '.env.local'), `SUMBEAM_REGION=${region}\n`);
  const bundler = await context(bundleOptions(folder));
  onEnd(() => bundler.dispose());
  await bundler.rebuild().catch(() => {
    throw new Problem('The functions do not build.');
  });
  if (watch) await bundler.watch();
}

/** Starts the emulators, with no data, until the script ends. */
export async function startEmulators({ ports, host = loopback, functions }: Options) {
  const { app, ...emulatorPorts } = ports;
  requireFirebaseCli();
  await requireFreePorts(host, Object.values(emulatorPorts));

  // Each copy has its own config, bundle and logs. The CLI watches no path with a leading dot in it.
  const folder = path.join(root, 'tmp', `emulators-${app}`);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(configFor(ports, host)));
  if (functions !== 'none') {
    await bundleFunctions(path.join(folder, 'functions'), functions === 'watched');
  }

  // The CLI finds its hub through a temporary file that is named after the project alone.
  const ownTemp = await mkdtemp(path.join(tmpdir(), 'sumbeam-'));
  onEnd(() => rm(ownTemp, { recursive: true, force: true }));

  const only = functions === 'none' ? 'auth,firestore' : 'auth,firestore,functions';
  const cli = keepRunning('firebase', ['emulators:start', '--only', only, '--project', projectId], {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...noMetadataProbe,
      TMPDIR: ownTemp,
      // Empty settings, so that a developer's `firebase login` is never handed to the functions.
      XDG_CONFIG_HOME: ownTemp,
      // Unbounded, a burst of calls starts 50 processes and takes 6 GB.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      // In seconds. A busy machine can need more than the usual 10 to load the functions.
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // These two skip checks for newer versions, which wait 10 s when there is no network.
      CI: 'true',
      npm_config_offline: 'true',
    },
  });

  await new Promise<void>((resolve, reject) => {
    for (const input of [cli.stdout, cli.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on('line', (line) => {
        if (worthShowing.test(line)) console.error(line);
        if (line.includes('Failed to load function definition')) {
          reject(new Problem('The emulator could not load the functions.'));
        }
        if (line.includes('All emulators ready')) resolve();
      });
    }
  });
}

/** Starts emulators for a test run or, with SUMBEAM_REUSE set, takes those already running. */
export async function provideEmulators(options: Options): Promise<void> {
  if (!reusing) return startEmulators(options);
  const { ports } = options;
  if (!(await isAnswering(ports.hub, '/emulators'))) {
    throw new Problem(`Nothing to reuse: start "SUMBEAM_PORT=${ports.app} npm run emulators".`);
  }
}

export const getCallableUrl = (ports: Ports, name: CallName) =>
  `http://${loopback}:${ports.functions}/${projectId}/${region}/${name}`;

/** A function's first call starts its process, which takes seconds. An empty call is only refused. */
export async function warmFunctions(ports: Ports, names: CallName[]): Promise<void> {
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"data":{}}',
  };
  await Promise.all(names.map((name) => fetch(getCallableUrl(ports, name), request)));
}
