import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { COMMAND } from '../../scripts/setup.js';
import { Client, sheetOf, VENTURE } from './support/client';
import { pdfOf, storedFiles } from './support/files';
import { runSql } from './support/postgres';
import { serveProcess, serveSignedIn } from './support/process';
import { DATABASES, emptyPlace, HAS_POSTGRES } from './support/server';

const PASTED = 600;

describe.each(DATABASES)('on %s', (database) => {
  test(
    'twenty SIGKILLs lose no acknowledged write, and leave none half made',
    { timeout: 600_000 },
    async () => {
      const place = await emptyPlace(database);
      const first = await serveSignedIn(place);
      const { venture: shop } = await first.employee.addVenture();
      await first.employee.paste(shop.id, sheetOf(300));
      const acknowledged = { moves: new Map(), pastes: new Set(), uploads: new Set() };
      const brochure = pdfOf(200_000);
      let server = first;

      for (let kill = 0; kill < 20; kill += 1) {
        const employee = new Client(server.url, first.employee.token);
        const { plots } = await employee.must('GET', `/ventures/${shop.id}/plots`);
        const sell = (at) => async () => {
          const { status, updatedAt, id } = plots[at];
          const move = { status: status === 'sold' ? 'available' : 'sold', updatedAt, reopen: true };
          plots[at] = await employee.must('POST', `/plots/${id}/status`, move);
          acknowledged.moves.set(id, plots[at]);
        };
        const paste = async () => {
          const { venture } = await employee.addVenture({ name: 'Pasted' });
          await employee.must('POST', `/ventures/${venture.id}/plots/import`, { text: sheetOf(PASTED) });
          acknowledged.pastes.add(venture.id);
        };
        const upload = async () =>
          acknowledged.uploads.add(
            (await employee.addMedia({ kind: 'brochure', ventureId: shop.id }, brochure)).id,
          );

        // Each kind of write has succeeded once, and is under way again, when the kill comes.
        const writers = [sell(kill), sell(kill + 20), sell(kill + 40), paste, upload];
        await Promise.all(writers.map((write) => write()));
        const failures = writers.map(async (write) => {
          try {
            for (;;) await write();
          } catch (error) {
            return error;
          }
        });
        await sleep(5 + 7 * kill);
        await server.stop('SIGKILL');
        for (const failure of await Promise.all(failures)) expect(failure).toBeInstanceOf(TypeError);

        server = await serveProcess(place);
        const after = await new Client(server.url, employee.token).must('GET', `/ventures/${shop.id}/plots`);
        for (const plot of after.plots.filter(({ id }) => acknowledged.moves.has(id))) {
          const told = acknowledged.moves.get(plot.id);
          // A later move may have been saved without its answer getting out.
          if (plot.updatedAt <= told.updatedAt) expect(plot).toEqual(told);
        }
      }

      const employee = new Client(server.url, first.employee.token);
      expect(await employee.miscounted()).toEqual([]);
      const pasted = (await employee.must('GET', '/ventures')).filter(({ name }) => name === 'Pasted');
      expect(pasted.filter(({ totalPlots }) => totalPlots === PASTED).map(({ id }) => id)).toEqual(
        expect.arrayContaining([...acknowledged.pastes]),
      );
      expect(
        pasted.filter(
          ({ totalPlots, sectorCount }) => totalPlots !== PASTED && (totalPlots > 0 || sectorCount > 1),
        ),
      ).toEqual([]);
      const media = (await employee.must('GET', '/media')).map(({ id }) => id);
      expect(media).toEqual(expect.arrayContaining([...acknowledged.uploads]));
      for (const id of media)
        expect((await employee.get(`/media/${id}/file`)).bytes.equals(brochure)).toBe(true);
    },
  );
});

test.skipIf(process.platform === 'win32')(
  'a write that the disk refuses gives an error and harms nothing',
  async () => {
    const place = await emptyPlace();
    // No file may grow past 1 or 2 MB, depending on the shell's block size.
    const limited = ['sh', '-c', 'ulimit -f 2048; exec "$@"', 'sh', process.execPath, COMMAND];
    const { employee, stop } = await serveSignedIn(place, limited);
    const { venture, sector } = await employee.addVenture();
    const plot = await employee.addPlot(sector, { plotNumber: 'First' });
    const before = (await employee.get(`/ventures/${venture.id}/plots`)).body;

    const failed = { status: 500, body: { code: 'server_error' } };
    expect(
      await employee.upload({ kind: 'brochure', ventureId: venture.id }, pdfOf(5_000_000)),
    ).toMatchObject(failed);
    expect(await employee.paste(venture.id, sheetOf(19_000))).toMatchObject(failed);
    expect((await employee.get(`/ventures/${venture.id}/plots`)).body).toEqual(before);
    expect(storedFiles(place.DATA_DIR)).toEqual([]);
    expect((await employee.move(plot, 'sold')).status).toBe(200);
    await stop('SIGKILL');

    const restarted = await serveSignedIn(place);
    expect((await restarted.employee.get('/ventures')).body).toMatchObject([
      { totalPlots: 1, soldPlots: 1, sectorCount: 1 },
    ]);
    expect((await restarted.employee.paste(venture.id, sheetOf(19_000))).status).toBe(200);
  },
);

describe.skipIf(!HAS_POSTGRES)('on PostgreSQL', () => {
  test('two servers sell a plot once, and each shows what the other did on the next request', async () => {
    const place = await emptyPlace('PostgreSQL');
    const [one, two] = await Promise.all([serveSignedIn(place), serveSignedIn(place)]);
    const { venture, sector } = await one.employee.addVenture({ isPublic: false });
    const plot = await two.employee.addPlot(sector);
    const statuses = () =>
      Promise.all(
        [one, two].map(async ({ employee }) => [
          (await employee.must('GET', '/ventures'))[0].soldPlots,
          (await employee.must('GET', `/ventures/${venture.id}/plots`)).plots[0].status,
        ]),
      );
    expect(await statuses()).toEqual(Array(2).fill([0, 'available']));
    const sales = await Promise.all(
      Array.from({ length: 50 }, (_, at) => [one, two][at % 2].employee.move(plot, 'sold')),
    );
    expect(sales.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);
    expect(await statuses()).toEqual(Array(2).fill([1, 'sold']));

    const { user, client } = await one.employee.invite('a@example.com');
    const media = await one.employee.addMedia({ kind: 'brochure', ventureId: venture.id }, pdfOf());
    const { fileUrl } = await client.must('POST', `/media/${media.id}/link`);
    const throughTwo = async () => [
      (await new Client(two.url, client.token).get('/ventures')).status,
      (await two.guest.get(fileUrl)).status,
    ];
    expect(await throughTwo()).toEqual([200, 200]);
    await one.employee.must('PATCH', `/associates/${user.id}`, { active: false });
    expect(await throughTwo()).toEqual([403, 403]);

    const guess = ({ guest }) => guest.post('/auth/login', { email: user.email, password: 'a guess' });
    for (let tries = 0; tries < 10; tries += 1) await guess(one);
    expect((await guess(two)).status).toBe(429);
  });

  test('the server outlives the loss of its connections', async () => {
    const place = await emptyPlace('PostgreSQL');
    const { employee } = await serveSignedIn(place);
    await runSql(
      place.DATABASE_URL,
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
    await expect
      .poll(async () => (await employee.post('/ventures', VENTURE)).status, { timeout: 30_000 })
      .toBe(201);
  });
});
