import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Client, VENTURE } from './support/client';
import { pdfOf } from './support/files';
import { tempFolder } from './support/server';
import { startStandIn } from './support/stand-in';

async function start(options = {}) {
  const standIn = await startStandIn(options);
  onTestFinished(standIn.close);
  const guest = new Client(standIn.url);
  return { ...standIn, guest, signIn: standIn.employee, employee: await guest.signIn(standIn.employee) };
}

test('offline drops API requests, does no work, and still serves the web build', async () => {
  const webRoot = tempFolder();
  writeFileSync(join(webRoot, 'index.html'), 'the app');
  const { switches, employee, guest } = await start({ webRoot });
  switches.offline = true;
  await expect(employee.post('/ventures', VENTURE)).rejects.toThrow('fetch failed');
  expect((await guest.get('/vacant', { accept: 'text/html' })).text).toBe('the app');
  switches.offline = false;
  expect((await employee.get('/ventures')).body).toEqual([]);
});

test('latency holds the answer back after the work is done', async () => {
  const { switches, employee } = await start();
  const answered = vi.fn();
  // Applies to the first answer only, so that the list can be read while that one is held.
  const delays = [600_000];
  Object.defineProperty(switches, 'latencyMs', { get: () => delays.pop() ?? 0 });
  employee.post('/ventures', VENTURE).then(answered, () => undefined);
  await vi.waitUntil(() => delays.length === 0, { timeout: 30_000 });
  expect((await employee.get('/ventures')).body).toHaveLength(1);
  expect(answered).not.toHaveBeenCalled();
});

test('latency leaves each kind of answer whole', async () => {
  const { switches, employee } = await start();
  const { venture } = await employee.addVenture();
  const { id } = await employee.addMedia({ kind: 'brochure' }, pdfOf());
  switches.latencyMs = 20;
  const list = await employee.get('/ventures');
  expect(list.body).toMatchObject([{ id: venture.id }]);
  expect((await employee.get('/ventures', { 'if-none-match': list.headers.get('etag') })).status).toBe(304);
  expect((await employee.get(`/media/${id}/file`)).bytes).toEqual(pdfOf());
  expect((await employee.get('/ventures/nothing')).body.code).toBe('not_found');
  expect((await employee.delete(`/media/${id}`)).status).toBe(204);
});

test('401 meets any token, and leaves guests alone', async () => {
  const { switches, employee, guest } = await start();
  switches.unauthenticated = true;
  expect([(await employee.get('/ventures')).status, (await guest.get('/ventures')).status]).toEqual([
    401, 200,
  ]);
});

test.each([
  ['forbidden', 403],
  ['conflict', 409],
] as const)('%s refuses writes, but neither reads nor signing in', async (name, status) => {
  const { switches, employee, guest, signIn } = await start();
  switches[name] = true;
  expect(await employee.post('/ventures', VENTURE)).toMatchObject({ status, body: { code: name } });
  expect((await employee.get('/ventures')).body).toEqual([]);
  expect((await guest.post('/auth/login', signIn)).status).toBe(200);
});

test('413 refuses uploads only', async () => {
  const { switches, employee } = await start();
  switches.tooLarge = true;
  expect((await employee.upload({ kind: 'brochure' }, pdfOf(2_000_000))).status).toBe(413);
  expect((await employee.post('/ventures', VENTURE)).status).toBe(201);
});

test('an associate can be given a chosen code', async () => {
  const { addAssociate, guest } = await start();
  const { user, password } = await addAssociate({
    email: 'a@example.com',
    displayName: 'Demo',
    code: 'K7Q2MX',
  });
  const associate = await guest.signIn({ email: user.email, password });
  expect((await associate.get('/me')).body).toMatchObject({ role: 'associate', associateCode: 'K7Q2MX' });
});

test('the demo has true counts, and covers that load', async () => {
  const { employee, guest } = await start({ demo: true });
  expect((await employee.get('/ventures')).body.length).toBeGreaterThanOrEqual(10);
  expect(await employee.miscounted()).toEqual([]);
  const { coverMediaId } = (await guest.get('/ventures')).body.find((venture) => venture.coverMediaId);
  expect((await guest.get(`/media/${coverMediaId}/file?size=small`)).headers.get('content-type')).toBe(
    'image/webp',
  );
});
