import { serveExport } from '../run/app';
import { provideEmulators, warmFunctions } from '../run/emulators';
import { isAnswering, portsFor, reusing } from '../run/environment';
import { findChromium } from '../run/prerequisites';
import { run, script } from '../run/script';

script(async () => {
  findChromium();
  const ports = portsFor('test');
  const appIsUp = reusing && (await isAnswering(ports.app, '/status'));
  await Promise.all([
    provideEmulators({ ports, functions: 'built' }),
    appIsUp || serveExport(ports),
  ]);
  // Journeys time the leaderboard, and should not be timing a cold start.
  await warmFunctions(ports, ['serverTime', 'submitAttempt']);
  await run('playwright', ['test', ...process.argv.slice(2)]);
});
