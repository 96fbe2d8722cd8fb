import { startEmulators } from '../run/emulators';
import { portsFor } from '../run/environment';
import { flagsAmong, script, untilInterrupted } from '../run/script';

script(async () => {
  const flags = flagsAmong('--no-functions');
  const ports = portsFor('test');
  await startEmulators({ ports, functions: flags.has('--no-functions') ? 'none' : 'watched' });
  console.log(`Emulators ready. Tests use them with SUMBEAM_PORT=${ports.app} SUMBEAM_REUSE=1.`);
  await untilInterrupted();
});
