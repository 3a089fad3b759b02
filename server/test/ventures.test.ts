import { layoutSummary, REFUSALS } from '@plot/domain';
import { describe, expect, test } from 'vitest';
import { plotIn, VENTURE } from './support/client';
import { picture, storedFiles } from './support/files';
import { DATABASES, startServer } from './support/server';

describe.each(DATABASES)('ventures on %s', (database) => {
  test('the list is in natural order, with counts, and a new venture is private', async () => {
    const { employee, guest } = await startServer(database);
    expect((await employee.get('/ventures')).body).toEqual([]);
    const { venture, sector } = await employee.addVenture({ name: 'Phase 10' });
    await employee.post('/sectors', { ventureId: venture.id, name: 'B' });
    for (const plotNumber of '123') await employee.addPlot(sector, { plotNumber });
    await employee.post('/ventures', { ...VENTURE, name: 'phase 2', isPublic: undefined });
    const { body } = await employee.get('/ventures');
    expect(body.map((one) => [one.name, one.isPublic, layoutSummary(one)])).toEqual([
      ['phase 2', false, '0 sectors · 0 available / 0 total'],
      ['Phase 10', true, '2 sectors · 3 available / 3 total'],
    ]);
    expect((await guest.get('/ventures')).body).toMatchObject([{ name: 'Phase 10' }]);
  });

  test('text and coordinates come back as they were sent', async () => {
    const { employee, guest } = await startServer(database);
    const fields = {
      name: `శ్రీ "Nagar" <b>'s</b> 100% 🌳`,
      description: 'One\nTwo \\ $1 ?',
      latitude: -17.123456789,
    };
    await employee.addVenture(fields);
    expect((await guest.get('/ventures')).body).toMatchObject([fields]);
  });

  test.each([
    [{ name: 'ab' }, 'name', 'Name must be 3 to 80 characters'],
    [{ name: 'a\0bc' }, 'name', 'Name has a character that cannot be saved'],
    [{ latitude: 91 }, 'latitude', 'Latitude must be between -90 and 90'],
  ])('%j is refused at its field', async (fields, field, message) => {
    const { employee } = await startServer(database);
    const answer = await employee.post('/ventures', { ...VENTURE, ...fields });
    expect([answer.status, answer.body]).toEqual([422, { code: 'invalid', field, message }]);
  });

  test('an edit changes only what it names, and loses only to another edit', async () => {
    const { employee } = await startServer(database);
    const { venture, sector } = await employee.addVenture({ description: 'Kept' });
    await employee.move(await employee.addPlot(sector), 'sold');
    const edit = (name) =>
      employee.patch(`/ventures/${venture.id}`, { name, updatedAt: venture.updatedAt, soldPlots: 9 });
    expect((await edit('First')).body).toMatchObject({
      name: 'First',
      description: 'Kept',
      isPublic: true,
      soldPlots: 1,
    });
    expect(await edit('Second')).toMatchObject({ status: 409, body: { message: REFUSALS.conflict } });
  });

  test('deleting takes the typed name, and removes sectors, plots, media and files', async () => {
    const { employee, store, place } = await startServer(database);
    const { venture, sector } = await employee.addVenture({ name: 'A & B Estates' });
    await employee.addPlot(sector);
    await employee.addMedia({ kind: 'cover', ventureId: venture.id }, await picture().png().toBuffer());
    await employee.post('/share-events', { ventureId: venture.id, channel: 'pdf' });
    const path = `/ventures/${venture.id}`;
    for (const query of ['', '?confirmName=A'])
      expect((await employee.delete(path + query)).status).toBe(422);
    expect(
      (await employee.delete(`${path}?confirmName=${encodeURIComponent(' A & B  Estates')}`)).status,
    ).toBe(204);
    for (const table of ['ventures', 'sectors', 'plots', 'media'] as const) {
      expect(await store.db.read.selectFrom(table).selectAll().execute()).toEqual([]);
    }
    expect(storedFiles(place.DATA_DIR)).toEqual([]);
    expect((await employee.get('/share-events')).body).toHaveLength(1);
  });
});

describe.each(DATABASES)('versions on %s', (database) => {
  test('an unchanged answer is a 304, and a sale moves only its own venture', async () => {
    const { employee } = await startServer(database);
    const [one, two] = [await employee.addVenture(), await employee.addVenture()];
    const plot = await employee.addPlot(one.sector);
    const paths = ['/ventures', `/ventures/${one.venture.id}/plots`, `/ventures/${two.venture.id}/plots`];
    const tags = await Promise.all(paths.map(async (path) => (await employee.get(path)).headers.get('etag')));
    const refresh = () =>
      Promise.all(
        paths.map(async (path, at) => (await employee.get(path, { 'if-none-match': tags[at] })).status),
      );
    expect(await refresh()).toEqual([304, 304, 304]);
    expect((await employee.move(plot, 'available')).status).toBe(422);
    expect(await refresh()).toEqual([304, 304, 304]);
    await employee.move(plot, 'sold');
    expect(await refresh()).toEqual([200, 200, 304]);
  });

  test("neither a kept answer nor an ETag carries an employee's view to a guest", async () => {
    const { employee, guest } = await startServer(database);
    const { venture, sector } = await employee.addVenture();
    await employee.addPlot(sector, { price: 5 });
    const path = `/ventures/${venture.id}/plots`;
    const answer = await guest.get(path, { 'if-none-match': (await employee.get(path)).headers.get('etag') });
    expect(answer.status).toBe(200);
    expect(answer.body.plots[0]).not.toHaveProperty('price');

    await employee.patch(`/ventures/${venture.id}`, { isPublic: false, updatedAt: venture.updatedAt });
    expect((await guest.get(path, { 'if-none-match': answer.headers.get('etag') })).status).toBe(404);
    expect((await guest.get('/ventures')).body).toEqual([]);
  });

  test('answers are gzipped only for clients that take it', async () => {
    const { employee } = await startServer(database);
    await employee.addVenture();
    for (const [accepted, used] of [
      ['br, gzip', 'gzip'],
      ['identity', null],
      ['gzip;q=0', null],
      ['gzip;q=0.5', 'gzip'],
    ]) {
      const { headers, body } = await employee.get('/ventures', { 'accept-encoding': accepted });
      expect([headers.get('content-encoding'), body.length]).toEqual([used, 1]);
    }
  });
});

describe.each(DATABASES)('sectors and plots on %s', (database) => {
  async function start() {
    const { employee } = await startServer(database);
    const { venture, sector } = await employee.addVenture();
    return { employee, venture, sector, list: () => employee.must('GET', `/ventures/${venture.id}/plots`) };
  }

  test('sectors keep their order, and names differ by more than case or spaces', async () => {
    const { employee, venture, sector, list } = await start();
    const add = (name) => employee.post('/sectors', { ventureId: venture.id, name });
    const second = (await add('Phase 2')).body;
    const refused = { status: 422, body: { field: 'name' } };
    expect(await add('phase2')).toMatchObject(refused);
    expect(await employee.patch(`/sectors/${second.id}`, { ...second, name: 'a' })).toMatchObject(refused);
    await employee.must('PATCH', `/sectors/${sector.id}`, { ...sector, name: 'a', sortOrder: 5 });
    expect((await employee.patch(`/sectors/${sector.id}`, sector)).status).toBe(409);
    await add('Last');
    expect((await list()).sectors.map(({ name }) => name)).toEqual(['Phase 2', 'a', 'Last']);
  });

  test('a sector with plots is not deleted', async () => {
    const { employee, sector } = await start();
    for (const plotNumber of '12') await employee.addPlot(sector, { plotNumber });
    expect((await employee.delete(`/sectors/${sector.id}`)).body.message).toContain('has 2 plots');
  });

  test('plots are in natural order, and a write answers with the plot as it is then listed', async () => {
    const { employee, sector, list } = await start();
    for (const plotNumber of ['A-10', '10A', 'A-2', '10']) await employee.addPlot(sector, { plotNumber });
    const plot = await employee.addPlot(sector, {
      plotNumber: '2',
      price: 99_999_999_999.99,
      hotspotX: 0.123456,
      hotspotY: 1,
    });
    const { plots } = await list();
    expect(plots.map(({ plotNumber }) => plotNumber)).toEqual(['2', '10', '10A', 'A-2', 'A-10']);
    expect(plots[0]).toEqual({ ...plot, price: 99_999_999_999.99, hotspotX: 0.1235 });
  });

  test('a plot is refused for a number in use, a foreign sector, half a hotspot or a bad area', async () => {
    const { employee, sector } = await start();
    await employee.addPlot(sector, { plotNumber: '7a' });
    const plot = await employee.addPlot(sector, { plotNumber: '8' });
    const foreign = (await employee.addVenture()).sector;
    for (const [fields, body] of [
      [{ plotNumber: '7 A' }, { field: 'plotNumber', message: REFUSALS.duplicatePlotNumber }],
      [{ sectorId: foreign.id }, { field: 'sectorId' }],
      [{ hotspotX: 0.5 }, { field: 'hotspotY' }],
      [{ areaSqYd: 100_001 }, { field: 'areaSqYd' }],
    ]) {
      expect(await employee.post('/plots', plotIn(sector, fields))).toMatchObject({ status: 422, body });
      expect(await employee.patch(`/plots/${plot.id}`, { ...plot, ...fields })).toMatchObject({
        status: 422,
        body,
      });
    }
    expect((await employee.post('/plots', plotIn(foreign, { plotNumber: '7a' }))).status).toBe(201);
  });

  test('an edit keeps what it leaves out, clears what is null, and cannot move a status', async () => {
    const { employee, sector, list } = await start();
    const { id, updatedAt } = await employee.addPlot(sector, { status: 'sold', price: 5, notes: 'Kept' });
    expect((await employee.patch(`/plots/${id}`, { updatedAt, status: 'available' })).status).toBe(422);
    const { body } = await employee.patch(`/plots/${id}`, { updatedAt, price: null });
    expect(body).toMatchObject({ status: 'sold', price: null, notes: 'Kept' });
    expect((await list()).plots).toEqual([body]);
  });

  test('statuses move only as the rules allow, and a stale move is a conflict before it is a broken rule', async () => {
    const { employee, sector } = await start();
    const allowed = [];
    for (const from of ['available', 'blocked', 'sold']) {
      for (const to of ['available', 'blocked', 'sold', 'reopen']) {
        const plot = await employee.addPlot(sector, { plotNumber: from + to, status: from });
        const move = [to === 'reopen' ? 'available' : to, to === 'reopen'];
        expect((await employee.move({ ...plot, updatedAt: 'earlier' }, ...move)).status).toBe(409);
        const { status } = await employee.move(plot, ...move);
        if (status !== 422) allowed.push(`${from} ${to} ${status}`);
      }
    }
    expect(allowed).toEqual([
      'available blocked 200',
      'available sold 200',
      'blocked available 200',
      'blocked sold 200',
      'blocked reopen 200',
      'sold reopen 200',
    ]);
  });
});
