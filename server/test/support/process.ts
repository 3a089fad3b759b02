import { onTestFinished } from 'vitest';
import { DEMO_EMPLOYEE } from '../../src/demo/seed';
import { Client } from './client';
import { listening, startCommand, type Environment } from './command';

export const ADMIN = { ADMIN_EMAIL: DEMO_EMPLOYEE.email, ADMIN_PASSWORD: DEMO_EMPLOYEE.password };

/** The built server in a process of its own, ended with the test. */
export async function serveProcess(env: Environment, args = ['serve'], program?: string[]) {
  const started = startCommand(args, env, program);
  onTestFinished(async () => void (started.child.kill('SIGKILL'), await started.exited));
  const server = await listening(started);
  return { ...server, guest: new Client(server.url) };
}

/** The same, with its first employee signed in. */
export async function serveSignedIn(env: Environment, program?: string[]) {
  const server = await serveProcess({ ...ADMIN, ...env }, ['serve'], program);
  return { ...server, employee: await server.guest.signIn(DEMO_EMPLOYEE) };
}
