import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { backUp } from '../src/backup/backup';
import { restore } from '../src/backup/restore';
import { DEMO_EMPLOYEE } from '../src/demo/seed';
import { sheetOf } from './support/client';
import { runCommand } from './support/command';
import { pdfOf, storedFiles } from './support/files';
import { fillWithSample } from './support/sample';
import { DATABASES, emptyPlace, startServer, storeAt, tempFolder } from './support/server';

const NOT_CARRIED = ['sessions', 'signInFailures', 'ventureList'];

/** Every row of every table that the database itself lists, and every file. */
async function contents(place) {
  const { db } = await storeAt(place);
  const tables = {};
  for (const { name } of await db.read.introspection.getTables()) {
    if (NOT_CARRIED.includes(name)) continue;
    const rows = await db.read.selectFrom(name).selectAll().execute();
    tables[name] = rows.map(({ version: _version, ...row }) => JSON.stringify(row)).sort();
  }
  const files = storedFiles(place.DATA_DIR).map((name) => [
    name,
    readFileSync(join(place.DATA_DIR, name), 'base64'),
  ]);
  return { tables, files: Object.fromEntries(files) };
}

async function backedUp(database) {
  const server = await startServer(database);
  const sample = await fillWithSample(server.employee);
  const file = join(tempFolder(), 'backup.tar.gz');
  return { ...server, ...sample, file, backUp: () => backUp(server.store, file) };
}

test.each(DATABASES.flatMap((from) => DATABASES.map((to) => [from, to])))(
  'a backup of a running %s restores into %s, row for row and file for file',
  async (from, to) => {
    const { place, employee, venture, file } = await backedUp(from);
    await employee.paste(venture.id, sheetOf(1200, 100));
    expect(await runCommand(['backup', file], place)).toMatchObject({ status: 0, stderr: '' });
    expect((await runCommand(['backup', file], place)).stderr).toContain('exists already');
    const target = await emptyPlace(to);
    expect(await runCommand(['restore', file], target)).toMatchObject({ status: 0, stderr: '' });
    const original = await contents(place);
    expect(Object.entries(original.tables).filter(([, rows]) => rows.length === 0)).toEqual([]);
    expect(await contents(target)).toEqual(original);
  },
);

describe.each(DATABASES)('on %s', (database) => {
  test('restore replaces data only when told to, and no version or session comes back', async () => {
    const { place, employee, guest, venture, file, backUp } = await backedUp(database);
    await backUp();
    const [atBackup, seen] = [await contents(place), await guest.get(`/ventures/${venture.id}/plots`)];
    await employee.addMedia({ kind: 'flyer' }, pdfOf());
    await employee.paste(venture.id, sheetOf(5, 100));
    const later = await contents(place);

    expect(await runCommand(['restore', file], place)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('--overwrite'),
    });
    expect(await contents(place)).toEqual(later);
    expect((await runCommand(['restore', file, '--overwrite'], place)).status).toBe(0);
    expect(await contents(place)).toEqual(atBackup);

    const now = await guest.get(`/ventures/${venture.id}/plots`, {
      'if-none-match': seen.headers.get('etag'),
    });
    expect(now.body).toEqual({ ...seen.body, version: expect.not.stringMatching(seen.body.version) });
    expect((await employee.get('/me')).status).toBe(401);
    expect(await (await guest.signIn(DEMO_EMPLOYEE)).miscounted()).toEqual([]);
  });

  test('a restore that fails, early or at its last step, leaves the old data whole', async () => {
    const { file, backUp } = await backedUp('SQLite');
    await backUp();
    const { place, store } = await backedUp(database);
    const before = await contents(place);

    const whole = readFileSync(file);
    const flipped = Buffer.from(whole);
    flipped[whole.length - 40] ^= 1;
    for (const bytes of [
      whole.subarray(0, whole.length / 2),
      whole.subarray(0, -4),
      flipped,
      Buffer.alloc(0),
      pdfOf(),
    ]) {
      writeFileSync(`${file}.bad`, bytes);
      const { status, stderr } = await runCommand(['restore', `${file}.bad`, '--overwrite'], place);
      expect([status, stderr]).toEqual([1, expect.stringContaining('is damaged, or is not a backup')]);
    }

    const failAtCommit = (work) =>
      store.db.write((tx) => work(tx).then(() => Promise.reject(new Error('Disk gone'))));
    await expect(restore({ ...store, db: { ...store.db, write: failAtCommit } }, file, true)).rejects.toThrow(
      'Disk gone',
    );
    expect(await contents(place)).toEqual(before);
  });

  test('a backup taken during writes is of one moment', async () => {
    const { employee, venture, store, file } = await backedUp(database);
    const doomed = await employee.addMedia({ kind: 'flyer' }, pdfOf());
    // A file goes just after the rows have been copied.
    const snapshot = vi.fn(store.db.snapshot).mockImplementationOnce(async (work) => {
      await store.db.snapshot(work);
      await employee.must('DELETE', `/media/${doomed.id}`);
    });
    let writing = true;
    const writer = (async () => {
      for (let first = 100; writing; first += 5)
        await employee.must('POST', `/ventures/${venture.id}/plots/import`, { text: sheetOf(5, first) });
    })();
    const lost = await backUp({ ...store, db: { ...store.db, snapshot } }, file).finally(
      () => (writing = false),
    );
    await writer;
    expect([lost, snapshot.mock.calls.length]).toEqual([[], 2]);

    const copy = await startServer();
    await restore(copy.store, file, true);
    const restored = await copy.guest.signIn(DEMO_EMPLOYEE);
    expect(await restored.miscounted()).toEqual([]);
    for (const { id } of (await restored.must('GET', '/media')).filter(({ storageKey }) => storageKey)) {
      expect((await restored.get(`/media/${id}/file`)).status).toBe(200);
    }
  });
});

test('a file lost from the disk is reported, and the rest is still backed up', async () => {
  const { place, file } = await backedUp('SQLite');
  const [lost] = readdirSync(join(place.DATA_DIR, 'files'));
  rmSync(join(place.DATA_DIR, 'files', lost));
  expect(await runCommand(['backup', file], place)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(lost),
  });
  const target = await emptyPlace();
  await runCommand(['restore', file], target);
  expect(await contents(target)).toEqual(await contents(place));
});
