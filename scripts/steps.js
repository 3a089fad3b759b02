// Plain JavaScript with no imports from packages: in a fresh clone this runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const TOOL_ENV = {
  ...process.env,
  PATH: [join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(delimiter),
  EXPO_NO_TELEMETRY: '1',
};

/**
 * Runs a command line, and ends this process if it fails.
 * @param {string} command
 * @param {{ cwd?: string, env?: Record<string, string | undefined> }} [options]
 */
export function run(command, { cwd = '.', env } = {}) {
  const options = { cwd: join(ROOT, cwd), env: { ...TOOL_ENV, ...env }, shell: true, stdio: 'inherit' };
  const { status } = spawnSync(command, options);
  if (status !== 0) process.exit(status ?? 1);
}

/** @param {string} path @returns {string[]} */
export function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/**
 * Does `work` unless `stamp` shows that it was done for these very inputs.
 * @param {string} stamp @param {string[]} inputs @param {() => void | Promise<void>} work
 */
export async function whenChanged(stamp, inputs, work) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input)))) {
    hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const path = join(ROOT, stamp);
  if (existsSync(path) && readFileSync(path, 'utf8') === digest) return;
  rmSync(path, { force: true });
  await work();
  writeFileSync(path, digest);
}
