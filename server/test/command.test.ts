import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { DEMO_ASSOCIATE, DEMO_EMPLOYEE } from '../src/demo/seed';
import { runCommand } from './support/command';
import { pdfOf, startUpload, storedFiles } from './support/files';
import { freePort } from './support/postgres';
import { serveProcess, serveSignedIn } from './support/process';
import { DATABASES, emptyPlace, storeAt } from './support/server';

const passwordIn = (output) => /this once: (\S+)/.exec(output)?.[1];

async function expectOneLine(args, env, text) {
  const { status, stderr } = await runCommand(args, env);
  expect([status, stderr.split('\n')]).toEqual([1, [expect.stringContaining(text), '']]);
  return stderr;
}

test('--help names every command', async () => {
  const { status, stdout } = await runCommand(['--help'], {});
  expect(status).toBe(0);
  for (const name of ['serve', 'backup', 'restore', 'add-employee', 'reset-password', 'deactivate']) {
    expect(stdout).toContain(`\n  ${name} `);
  }
});

test.each([
  [['serve'], { PORT: 'eighty' }, 'PORT is not valid'],
  [['serve'], { BIND_ADDRESS: 'every where' }, 'BIND_ADDRESS is not valid'],
  [['serve'], { PUBLIC_URL: 'plots.example.com' }, 'PUBLIC_URL is not valid'],
  [['serve'], { DATABASE_URL: 'mysql://example' }, 'DATABASE_URL is not valid'],
  [['serve'], { TRUST_PROXY: 'maybe' }, 'TRUST_PROXY is not valid'],
  [['serve'], { ADMIN_PASSWORD: 'short' }, 'at least 8 characters'],
  [['serve', '--dmeo'], {}, 'Usage: real-estate-plot serve'],
  [['launch'], {}, 'There is no command "launch"'],
  [['backup'], {}, 'Usage: real-estate-plot backup <file>'],
  [['backup', 'never-written.tar.gz'], {}, 'There is no data in'],
  [['add-employee', 'nobody'], {}, 'Enter a valid e-mail address'],
])('%j with %j gives one clear line, and makes nothing', async (args, env, text) => {
  const place = await emptyPlace();
  await expectOneLine(args, { ...place, ...env }, text);
  expect(readdirSync(place.DATA_DIR)).toEqual([]);
});

test('a busy port, a database that is down, and a damaged one each give one clear line', async () => {
  const place = await emptyPlace();
  const { url } = await serveProcess(await emptyPlace());
  await expectOneLine(['serve'], { ...place, PORT: new URL(url).port }, 'is in use');
  const DATABASE_URL = `postgres://user:hush@127.0.0.1:${await freePort()}/plots`;
  expect(
    await expectOneLine(['serve'], { ...place, DATABASE_URL }, 'Cannot open the database'),
  ).not.toContain('hush');
  writeFileSync(join(place.DATA_DIR, 'plots.db'), 'not a database');
  await expectOneLine(['serve'], place, 'Cannot open');
  await expectOneLine(
    ['serve'],
    { DATA_DIR: join(place.DATA_DIR, 'plots.db') },
    'Cannot use the data folder',
  );
});

test('the demo keeps to its own folder, whatever DATABASE_URL says', async () => {
  const place = { ...(await emptyPlace()), DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/real` };
  const { guest, stop, output } = await serveProcess(place, ['serve', '--demo']);
  expect((await (await guest.signIn(DEMO_ASSOCIATE)).get('/me')).body.associateCode).toBe('K7Q2MX');
  await stop();
  expect(output.stdout).toContain(`employee@example.com   password ${DEMO_ASSOCIATE.password}`);
  expect([readdirSync(place.DATA_DIR), existsSync(join(place.DATA_DIR, 'demo-data/plots.db'))]).toEqual([
    ['demo-data'],
    true,
  ]);
});

describe.each(DATABASES)('on %s', (database) => {
  test('the first employee gets a random password, printed once', async () => {
    const place = await emptyPlace(database);
    const first = await serveProcess(place);
    const password = passwordIn(first.output.stdout);
    await first.stop();
    const second = await serveProcess(place);
    expect(second.output.stdout).not.toContain('Password');
    expect((await second.guest.post('/auth/login', { email: 'admin@example.com', password })).status).toBe(
      200,
    );
  });

  test('account commands take effect on a running server', async () => {
    const place = await emptyPlace(database);
    const { guest } = await serveProcess(place);
    const email = 'new@example.com';
    const run = async (...args) => passwordIn((await runCommand(args, place)).stdout);

    const first = await guest.signIn({ email, password: await run('add-employee', email, 'Demo', 'Clerk') });
    expect((await first.get('/me')).body).toMatchObject({ role: 'employee', displayName: 'Demo Clerk' });
    await expectOneLine(['add-employee', email], place, 'already has that e-mail');

    const password = await run('reset-password', 'NEW@example.com');
    expect((await first.get('/me')).status).toBe(401);
    const second = await guest.signIn({ email, password });
    await run('deactivate', email);
    expect((await second.get('/me')).body.code).toBe('account_inactive');
    await run('reactivate', email);
    expect((await guest.post('/auth/login', { email, password })).status).toBe(200);
    await expectOneLine(['deactivate', 'nobody@example.com'], place, 'No account has');
  });

  test('data from a newer release is refused', async () => {
    const place = await emptyPlace(database);
    const { db } = await storeAt(place);
    await db.write((tx) =>
      tx.insertInto('kysely_migration').values({ name: '999-later', timestamp: '2999-01-01' }).execute(),
    );
    await expectOneLine(['serve'], place, 'written by a newer release');
  });

  test('SIGTERM finishes a request in flight', async () => {
    const place = await emptyPlace(database);
    const { employee, guest, stop } = await serveSignedIn(place);
    const upload = await startUpload(employee, pdfOf(2_000_000));
    await vi.waitUntil(() => storedFiles(place.DATA_DIR).length > 0, { timeout: 30_000 });
    const stopped = stop();
    await vi.waitUntil(
      () =>
        guest.get('/health').then(
          () => false,
          () => true,
        ),
      { timeout: 20_000 },
    );
    expect([await upload.finish(), await stopped]).toEqual([201, 0]);
  });

  test('the log of a fault holds no token, password or link', async () => {
    const place = await emptyPlace(database);
    const { employee, guest, stop, output } = await serveSignedIn(place);
    const media = await employee.addMedia({ kind: 'brochure' }, pdfOf());
    const { fileUrl } = await employee.must('POST', `/media/${media.id}/link`);
    const { db } = await storeAt(place);
    await db.write((tx) => tx.schema.dropTable('sessions').execute());

    const answers = [
      await guest.get(fileUrl),
      await employee.get('/me'),
      await guest.post('/auth/login', DEMO_EMPLOYEE),
    ];
    expect(answers.map(({ body }) => body.code)).toEqual(Array(3).fill('server_error'));
    await stop();
    expect(output.stderr).toContain('GET /media/:id/file');
    for (const secret of [employee.token, DEMO_EMPLOYEE.password, fileUrl.split('.').at(-1)]) {
      expect(output.stdout + output.stderr).not.toContain(secret);
    }
  });
});
