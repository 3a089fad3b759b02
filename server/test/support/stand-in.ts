import { REFUSALS } from '@plot/domain';
import type { FastifyRequest } from 'fastify';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildApp } from '../../src/app';
import { IN_MEMORY } from '../../src/db/sqlite';
import { DEMO_EMPLOYEE, seedDemo } from '../../src/demo/seed';
import { Refusal } from '../../src/refusal';
import { openStore } from '../../src/store';
import { addUser } from '../../src/users/service';

/** They act on API requests only, never on the web build's files. */
export interface Switches {
  /** Holds each answer back, after its work is done. */
  latencyMs: number;
  /** Drops the connection, with no work done. */
  offline: boolean;
  /** 401 for any request with a token. */
  unauthenticated: boolean;
  /** 403 for writes other than those under /auth. */
  forbidden: boolean;
  /** 409 for the same writes. */
  conflict: boolean;
  /** 413 for uploads. */
  tooLarge: boolean;
}

const isApi = (request: FastifyRequest) => request.routeOptions.config.access !== undefined;

function refusalBy(switches: Switches, request: FastifyRequest) {
  const { method, headers } = request;
  const route = request.routeOptions.url ?? '';
  // Asking for a media link is a POST, but changes nothing.
  const isWrite = method !== 'GET' && method !== 'HEAD' && !/^\/auth\/|\/link$/.test(route);
  if (switches.unauthenticated && headers.authorization)
    return new Refusal('unauthenticated', 'Sign in again.');
  if (switches.forbidden && isWrite) return new Refusal('forbidden', REFUSALS.forbidden);
  if (switches.conflict && isWrite) return new Refusal('conflict', REFUSALS.conflict);
  if (switches.tooLarge && isWrite && route === '/media')
    return new Refusal('too_large', REFUSALS.pdfTooLarge);
}

/** The real server on in-memory SQLite and a free port, behind six switches for the failures of a network. */
export async function startStandIn({ webRoot, demo = false }: { webRoot?: string; demo?: boolean } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'plot-stand-in-'));
  const store = await openStore(folder, { path: IN_MEMORY });
  if (demo) await seedDemo(store);
  else await addUser(store.db, DEMO_EMPLOYEE);

  const switches: Switches = {
    latencyMs: 0,
    offline: false,
    unauthenticated: false,
    forbidden: false,
    conflict: false,
    tooLarge: false,
  };
  const app = buildApp(store, { webRoot });
  app.addHook('onRequest', async (request, reply) => {
    if (!isApi(request)) return;
    if (switches.offline) return void reply.hijack().raw.destroy();
    const refusal = refusalBy(switches, request);
    if (refusal) throw refusal;
  });
  app.addHook('onSend', async (request) => {
    const delay = isApi(request) ? switches.latencyMs : 0;
    if (delay > 0) await sleep(delay, undefined, { ref: false });
  });

  return {
    url: await app.listen({ port: 0, host: '127.0.0.1' }),
    employee: { email: DEMO_EMPLOYEE.email, password: DEMO_EMPLOYEE.password },
    switches,
    addAssociate: (associate: { email: string; displayName: string; code?: string }) =>
      addUser(store.db, { ...associate, role: 'associate' }),
    async addEmployee(email: string) {
      await addUser(store.db, { ...DEMO_EMPLOYEE, email, displayName: 'Second Employee' });
      return { email, password: DEMO_EMPLOYEE.password };
    },
    async close() {
      const closed = app.close();
      const dropping = setInterval(() => app.server.closeAllConnections(), 10);
      await closed.finally(() => clearInterval(dropping));
      await store.db.close();
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
