import path from 'node:path';

import { loopback, portsFrom, projectId, type Ports } from '../ports';
import { Problem } from './problem';

export const root = path.resolve(__dirname, '../..');

const defaultBases = { dev: 4700, test: 4800 };

export function portsFor(use: keyof typeof defaultBases): Ports {
  const setting = process.env.SUMBEAM_PORT;
  const base = setting ? Number(setting) : defaultBases[use];
  if (!Number.isInteger(base) || base < 1024 || base > 65_000) {
    throw new Problem(`SUMBEAM_PORT must be a number from 1024 to 65000, not "${setting}".`);
  }
  return portsFrom(base);
}

/** Without this, the CLI and the Admin SDK look for Google Cloud's credentials on the network. */
export const noMetadataProbe = { METADATA_SERVER_DETECTION: 'none' };

/** Sends the Admin SDK, in this process and in those it starts, to the emulators. */
export function pointAtEmulators(ports: Ports): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${loopback}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${loopback}:${ports.firestore}`,
    ...noMetadataProbe,
  });
}

/** Whether tests should use what `npm run emulators` or `npm run dev` already has running. */
export const reusing = Boolean(process.env.SUMBEAM_REUSE);

export function isAnswering(port: number, route: string): Promise<boolean> {
  return fetch(`http://${loopback}:${port}${route}`).then(
    (response) => response.ok,
    () => false,
  );
}
