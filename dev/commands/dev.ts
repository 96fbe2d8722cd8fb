import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '../../src/domain/calendar';
import { buildersFor } from '../builders';
import { loopback } from '../ports';
import { startMetro } from '../run/app';
import { emulatedBackend } from '../run/backend';
import { startEmulators } from '../run/emulators';
import { portsFor } from '../run/environment';
import { requireFirebaseCli, requireFreePorts } from '../run/prerequisites';
import { Problem } from '../run/problem';
import { flagsAmong, script } from '../run/script';
import { featured } from '../school/classes';
import { demoPassword, loadSchool } from '../school/load';

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new Problem('--lan needs a local network, and this computer is on none.');
  return found.address;
}

function printLogins({ teacher, batches }: Awaited<ReturnType<typeof loadSchool>>): void {
  const print = (login: string, who: string) => console.log(`  ${login.padEnd(21)}${who}`);
  console.log(`\nDemo logins, all with the password ${demoPassword}:`);
  print(teacher.email, `${teacher.displayName}: the teacher`);
  for (const { username, displayName } of batches.flatMap(({ students }) => students)) {
    if (featured[displayName]) print(username, `${displayName}: ${featured[displayName]}`);
  }
}

script(async () => {
  const flags = flagsAmong('--lan', '--empty');
  const ports = portsFor('dev');
  const lan = flags.has('--lan') ? lanAddress() : null;
  const host = lan ? '0.0.0.0' : loopback;
  requireFirebaseCli();
  await requireFreePorts(host, Object.values(ports));

  console.log('Starting the emulators and the app…');
  const backend = emulatedBackend(ports);
  const [school] = await Promise.all([
    startEmulators({ ports, host, functions: 'watched' }).then(() => {
      if (flags.has('--empty')) return null;
      console.log('Loading the demo school…');
      return loadSchool(backend, 'teacher@example.com');
    }),
    startMetro(ports, lan ? 'lan' : 'localhost'),
  ]);

  console.log(`\nSumbeam is ready at http://${loopback}:${ports.app}`);
  if (lan) {
    console.log(`On a phone, open exp://${lan}:${ports.app} in Expo Go.`);
    console.log('Anyone on this network can read and change what the emulators hold.');
  }
  if (school) printLogins(school);
  console.log('\nCtrl-C stops everything. Nothing is kept.\n');

  // The emulator loads the scheduled function but never fires it.
  for (;;) {
    await sleep(MINUTE);
    await buildersFor(backend).schedule().catch(console.error);
  }
});
