import { parseArgs } from 'node:util';

import { startEmulators } from '../run/emulators';
import { portsFor } from '../run/environment';
import { script, untilInterrupted } from '../run/script';

script(async () => {
  const { values } = parseArgs({ options: { 'no-functions': { type: 'boolean' } } });
  const ports = portsFor('test');
  await startEmulators({ ports, functions: values['no-functions'] ? 'none' : 'watched' });
  console.log(`Emulators ready. Tests use them with SUMBEAM_PORT=${ports.app} SUMBEAM_REUSE=1.`);
  await untilInterrupted();
});
