import { spawnSync } from 'node:child_process';

import { releaseProblems } from './releaseProblems';

// The Hermes compiler is not published for Linux on Arm.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

const { status } = spawnSync(
  'expo',
  ['export', '--platform', 'all', '--source-maps', ...(hasHermes ? [] : ['--no-bytecode'])],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);

const problems = status === 0 ? releaseProblems('dist') : ['The export failed.'];
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
