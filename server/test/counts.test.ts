import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { plotIn, VENTURE } from './support/client';
import { DATABASES, freezeClock, startServer } from './support/server';

const status = fc.constantFrom('available', 'blocked', 'sold');
// Few numbers and names, so that clashes, and so refusals, are common.
const number = fc.integer({ min: 1, max: 25 }).map(String);
const sectorName = fc.constantFrom('A', 'a', 'B', 'C', 'D');
const step = fc.record({
  kind: fc.constantFrom(
    ...['addPlot', 'addPlot', 'paste', 'paste', 'move', 'move', 'move', 'editPlot', 'deletePlot'],
    ...['addSector', 'deleteSector', 'replaceVenture'],
  ),
  venture: fc.nat(1),
  pick: fc.nat(),
  number,
  status,
  sectorName,
  flag: fc.boolean(),
  rows: fc.array(fc.tuple(number, sectorName, status), { minLength: 1, maxLength: 5 }),
});

async function take(employee, ids, step) {
  const ventureId = ids[step.venture];
  const { sectors = [], plots = [] } = (await employee.get(`/ventures/${ventureId}/plots`)).body;
  const nothing = { id: 'nothing', ventureId, updatedAt: '' };
  const sector = sectors[step.pick % sectors.length] ?? nothing;
  const plot = plots[step.pick % plots.length] ?? nothing;
  const lines = step.rows.map((row) => `${row},East,200`);
  return {
    addPlot: () => employee.post('/plots', plotIn(sector, { plotNumber: step.number, status: step.status })),
    paste: () => employee.paste(ventureId, ['Plot No,Sector,Status,Facing,Area', ...lines].join('\n')),
    move: () => employee.move(plot, step.status, step.flag),
    editPlot: () =>
      employee.patch(`/plots/${plot.id}`, {
        updatedAt: plot.updatedAt,
        plotNumber: step.number,
        sectorId: sector.id,
        status: step.flag ? step.status : undefined,
      }),
    deletePlot: () => employee.delete(`/plots/${plot.id}`),
    addSector: () => employee.post('/sectors', { ventureId, name: step.sectorName }),
    deleteSector: () => employee.delete(`/sectors/${sector.id}`),
    async replaceVenture() {
      ids[step.venture] = (await employee.addVenture()).venture.id;
      return employee.delete(`/ventures/${ventureId}?confirmName=${VENTURE.name}`);
    },
  }[step.kind]();
}

describe.each(DATABASES)('on %s', (database) => {
  test('after any writes, alone or at once, every count equals a recount', { timeout: 300_000 }, async () => {
    const { employee, store } = await startServer(database);
    const succeeded = new Set();
    const groups = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), { minLength: 5, maxLength: 20 });
    const property = fc.asyncProperty(groups, async (steps) => {
      const ids = [(await employee.addVenture()).venture.id, (await employee.addVenture()).venture.id];
      for (const together of steps) {
        const answers = await Promise.all(together.map((one) => take(employee, ids, one)));
        answers.forEach((answer, at) => answer.status < 300 && succeeded.add(together[at].kind));
        expect(answers.filter((answer) => answer.status >= 500)).toEqual([]);
        expect(await employee.miscounted()).toEqual([]);
      }
      const ventures = await employee.must('GET', '/ventures');
      const rows = await store.db.read.selectFrom('plots').select('id').execute();
      expect(ventures.reduce((sum, venture) => sum + venture.totalPlots, 0)).toBe(rows.length);
      for (const { id } of ventures)
        await employee.must('DELETE', `/ventures/${id}?confirmName=${VENTURE.name}`);
    });
    await fc.assert(property, { seed: 20, numRuns: 25, endOnFailure: true });
    expect(succeeded.size).toBe(8);
  });

  test.each(['running', 'frozen'])(
    'fifty sales of one plot at once give one success, with the clock %s',
    async (clock) => {
      if (clock === 'frozen') freezeClock();
      const { employee } = await startServer(database);
      const { venture, sector } = await employee.addVenture();
      const plot = await employee.addPlot(sector);
      const answers = await Promise.all(Array.from({ length: 50 }, () => employee.move(plot, 'sold')));
      expect(answers.map((answer) => answer.status).sort()).toEqual([200, ...Array(49).fill(409)]);
      expect((await employee.get(`/ventures/${venture.id}`)).body).toMatchObject({
        soldPlots: 1,
        availablePlots: 0,
      });
    },
  );

  test('with the clock frozen, a plot sold and reopened is not taken for unchanged', async () => {
    freezeClock();
    const { employee } = await startServer(database);
    const plot = await employee.addPlot((await employee.addVenture()).sector);
    await employee.move((await employee.move(plot, 'sold')).body, 'available', true);
    expect((await employee.move(plot, 'sold')).status).toBe(409);
  });

  test('twenty plots with one number at once give one plot', async () => {
    const { employee } = await startServer(database);
    const { sector } = await employee.addVenture();
    const answers = await Promise.all(
      Array.from({ length: 20 }, () => employee.post('/plots', plotIn(sector))),
    );
    expect(answers.map((answer) => answer.status).sort()).toEqual([201, ...Array(19).fill(422)]);
  });

  test('an answer read during sales is whole at its version, and never older than a sale already made', async () => {
    const { employee } = await startServer(database);
    const { venture } = await employee.addVenture();
    const rows = Array.from({ length: 1500 }, (_, at) => `${at + 1},East,200`);
    await employee.paste(venture.id, ['Plot No,Facing,Area', ...rows].join('\n'));
    const read = () => employee.must('GET', `/ventures/${venture.id}/plots`);
    const soldAt = new Map();
    const seen = [];
    let sold = 0;
    let selling = true;
    const readers = [1, 2, 3].map(async () => {
      while (selling) {
        const atLeast = sold;
        const { version, plots } = await read();
        seen.push({ version, atLeast, count: plots.filter((plot) => plot.status === 'sold').length });
      }
    });
    for (const plot of (await read()).plots.slice(-25)) {
      await employee.move(plot, 'sold');
      soldAt.set((await employee.must('GET', `/ventures/${venture.id}`)).version, (sold += 1));
    }
    selling = false;
    await Promise.all(readers);
    expect(
      seen.filter(({ version, atLeast, count }) => count < atLeast || count !== (soldAt.get(version) ?? 0)),
    ).toEqual([]);
  });
});
