import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { COMMAND } from '../../../scripts/setup.js';

export type Environment = Record<string, string>;

// Whatever this shell has set, a test or a benchmark must not touch real data.
const NO_SETTINGS = Object.fromEntries(
  [
    'BIND_ADDRESS',
    'DATA_DIR',
    'DATABASE_URL',
    'PUBLIC_URL',
    'TRUST_PROXY',
    'ADMIN_EMAIL',
    'ADMIN_PASSWORD',
  ].map((name) => [name, '']),
);

export interface Started {
  child: ChildProcess;
  output: { stdout: string; stderr: string };
  exited: Promise<number | null>;
}

/** Starts the built command, or another `program` that takes its arguments. */
export function startCommand(
  args: string[],
  env: Environment,
  program = [process.execPath, COMMAND],
): Started {
  const [file = '', ...leading] = program;
  const child = spawn(file, [...leading, ...args], {
    env: { ...process.env, ...NO_SETTINGS, PORT: '0', ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  return { child, output, exited: once(child, 'close').then(([status]) => status) };
}

export async function runCommand(...how: Parameters<typeof startCommand>) {
  const { output, exited } = startCommand(...how);
  return { status: await exited, ...output };
}

/** Waits until a started server says where it listens. */
export async function listening(started: Started) {
  const { child, output, exited } = started;
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout?.on('data', () => {
      const address = /running at (\S+)\n/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error(`The server did not start: ${output.stderr}`)), reject);
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited);
  return { ...started, url, stop };
}
