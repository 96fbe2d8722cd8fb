import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const sourceMap = z.object({ sources: z.array(z.string()) });

/** An export's source maps name every file that was bundled, from the project's root. */
export function releaseProblems(folder: string): string[] {
  const maps = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.map'),
  );
  const sourcesOf = (map: string) =>
    sourceMap.parse(JSON.parse(readFileSync(path.join(folder, map), 'utf8'))).sources;

  return ['android', 'ios', 'web'].flatMap((platform) => {
    const sources = maps.filter((map) => map.split(path.sep).includes(platform)).flatMap(sourcesOf);
    // Without this, a change in how Expo writes paths would let anything pass.
    if (!sources.includes('/index.ts')) return [`No ${platform} source map names /index.ts.`];
    return sources
      .filter((source) => /^\/(dev|test)\//.test(source))
      .map((source) => `The ${platform} release contains ${source}.`);
  });
}
