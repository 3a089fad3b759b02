// Run once for each release, after a build: `npx tsx server/test/releases/write.ts`. It keeps a small backup
// and the answers that it gave, which every later release must still give.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { version } from '../../../package.json';
import { DEMO_EMPLOYEE } from '../../src/demo/seed';
import { Client } from '../support/client';
import { listening, runCommand, startCommand } from '../support/command';
import { fillWithSample } from '../support/sample';
import { readEverything } from './answers';

const stem = fileURLToPath(new URL(version, import.meta.url));
const env = {
  DATA_DIR: mkdtempSync(join(tmpdir(), 'plot-release-')),
  ADMIN_EMAIL: DEMO_EMPLOYEE.email,
  ADMIN_PASSWORD: DEMO_EMPLOYEE.password,
};
const server = await listening(startCommand(['serve'], env));
try {
  const employee = await new Client(server.url).signIn(DEMO_EMPLOYEE);
  await fillWithSample(employee);
  const { status, stderr } = await runCommand(['backup', `${stem}.tar.gz`], env);
  if (status !== 0) throw new Error(stderr);
  writeFileSync(`${stem}.json`, `${JSON.stringify(await readEverything(employee), null, 2)}\n`);
} finally {
  await server.stop();
  rmSync(env.DATA_DIR, { recursive: true });
}
