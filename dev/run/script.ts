import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import path from 'node:path';

import { root } from './environment';
import { Problem } from './problem';

interface Options extends Pick<SpawnOptions, 'cwd' | 'stdio'> {
  /** Added to this process's own. */
  env?: Record<string, string>;
}

const patienceMs = 15_000;
const cleanUps: (() => unknown)[] = [];
let ending = false;

/** Registers work for when the script ends, however it ends. The last registered runs first. */
export function onEnd(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

async function end(exitCode: number): Promise<void> {
  if (ending) return;
  ending = true;
  while (cleanUps.length > 0) await Promise.resolve().then(cleanUps.pop()).catch(console.error);
  process.exit(exitCode);
}

function fail(error: unknown): void {
  // Work that is cut short by Ctrl-C fails too, which is no news.
  if (!ending) console.error(error instanceof Problem ? error.message : error);
  void end(1);
}

/** Runs a command's body, then stops all that it started: on return, on an error and on Ctrl-C. */
export function script(body: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void end(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', fail);
  body().then(() => end(0), fail);
}

/** Which of these flags the command was given. Any other is refused. */
export function flagsAmong<Flag extends string>(...known: Flag[]): Set<Flag> {
  const given = process.argv.slice(2);
  const unknown = given.find((flag) => !known.some((one) => one === flag));
  if (unknown) throw new Problem(`Unknown option ${unknown}: try ${known.join(' or ')}.`);
  return new Set(known.filter((flag) => given.includes(flag)));
}

export function untilInterrupted(): Promise<never> {
  return new Promise(() => {});
}

async function stop(child: ChildProcess): Promise<void> {
  if (!child.kill('SIGTERM')) return;
  const lastResort = setTimeout(() => child.kill('SIGKILL'), patienceMs);
  await once(child, 'exit');
  clearTimeout(lastResort);
}

function start(command: string, args: string[], options: Options): ChildProcess {
  const PATH = [path.join(root, 'node_modules/.bin'), process.env.PATH].join(path.delimiter);
  const child = spawn(command, args, {
    cwd: root,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, PATH, ...options.env },
  });
  onEnd(() => stop(child));
  return child;
}

/** Runs a program to its end, and throws if it fails. */
export async function run(command: string, args: string[], options: Options = {}) {
  const [exitCode] = await once(start(command, args, options), 'exit');
  if (exitCode !== 0) throw new Problem(`"${command}" failed.`);
}

/** Starts a program that must stay up. If it stops, the script does. */
export function keepRunning(command: string, args: string[], options: Options): ChildProcess {
  return start(command, args, options).on('close', () =>
    fail(new Problem(`"${command} ${args[0]}" stopped unexpectedly.`)),
  );
}
