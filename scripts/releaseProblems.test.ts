import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { releaseProblems } from './releaseProblems';

const clean = ['/index.ts', '/src/api/push.ts', '/node_modules/expo/dev/tools.js'];

function problemsOf(sourcesByPlatform) {
  const folder = mkdtempSync(path.join(tmpdir(), 'sumbeam-release-'));
  for (const [platform, sources] of Object.entries(sourcesByPlatform)) {
    mkdirSync(path.join(folder, platform));
    writeFileSync(path.join(folder, platform, 'index.map'), JSON.stringify({ sources }));
  }
  try {
    return releaseProblems(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

test('a release of only the app and its libraries passes', () => {
  expect(problemsOf({ android: clean, ios: clean, web: clean })).toEqual([]);
});

test('a file from dev/ is named with its platform', () => {
  expect(problemsOf({ android: clean, ios: [...clean, '/dev/ports.ts'], web: clean })).toEqual([
    'The ios release contains /dev/ports.ts.',
  ]);
});

test('a platform with no source map cannot pass', () => {
  expect(problemsOf({ android: clean, ios: clean })).toEqual([
    'No web source map names /index.ts.',
  ]);
});
