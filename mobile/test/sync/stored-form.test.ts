import { FACINGS, STATUSES } from '@plot/domain';
import * as fc from 'fast-check';
import { disk } from '@/lib/storage/disk';
import { readPieces, writePieces } from '@/lib/storage/pieces';
import { openShelf } from '@/lib/storage/shelf';
import { packCopy, unpackCopy } from '@/lib/sync/plot-copy';
import { asyncStorage, storage, STORES } from '../support/storage';

const SEEDED = { seed: 20_270_106 };
const text = fc.string({ unit: 'binary', maxLength: 12 });
const number = fc.nat(1e9).map((whole) => whole / 100);

beforeEach(() => storage.reset());
afterEach(() => jest.restoreAllMocks());

test('any copy, of a guest or of staff, unpacks to what was packed', () => {
  const sectors = ['A', 'B'].map((name, sortOrder) => ({
    id: `sector${name}`,
    ventureId: 'v',
    name,
    sortOrder,
  }));
  const guest = fc.record({
    id: text,
    ventureId: fc.constant('v'),
    sectorId: fc.constantFrom('sectorA', 'sectorB'),
    plotNumber: text,
    facing: fc.constantFrom(...FACINGS),
    areaSqYd: number,
    status: fc.constantFrom(...STATUSES),
    hotspotX: fc.option(number),
    hotspotY: fc.option(number),
    updatedAt: fc.constantFrom('2027-01-01T00:00:00.000Z', '2027-01-01T00:00:00.001Z'),
  });
  const staff = fc
    .tuple(guest, fc.option(number), fc.option(text), fc.nat(2))
    .map(([plot, price, notes, user]) => ({
      ...plot,
      price,
      notes,
      updatedBy: `${user}`,
      updatedByName: `User ${user}`,
    }));
  fc.assert(
    fc.property(fc.oneof(fc.array(guest), fc.array(staff)), text, fc.nat(), (plots, version, confirmedAt) => {
      const copy = { version, sectors, plots, etag: `W/"${version}"`, confirmedAt };
      expect(unpackCopy('v', packCopy(copy))).toEqual(copy);
    }),
    SEEDED,
  );
});

test.each([null, '{"format":1,"rows":[[', '{"format":2}'])(
  'an unreadable copy counts as absent (%p)',
  (packed) => {
    expect(unpackCopy('v', packed)).toBeUndefined();
  },
);

test('each value written over another reads back whole on Android, and leaves no spare piece', async () => {
  // Lengths lie around the joins between pieces, where a character of two halves could be cut.
  const value = fc
    .tuple(
      fc.nat(3),
      fc.constantFrom('x', 'స', '🌳', '#1|'),
      fc.integer({ min: 1, max: 3 }),
      fc.integer({ min: 1, max: 3 }),
    )
    .map(
      ([pieces, unit, lead, tail]) =>
        '-'.repeat(lead) + unit.repeat(Math.floor((pieces * 400_000) / unit.length)) + unit.repeat(tail),
    );
  await fc.assert(
    fc.asyncProperty(value, async (written) => {
      await writePieces('key', written);
      expect((await readPieces('key')) === written).toBe(true);
      expect(storage.size()).toBeLessThan(Buffer.byteLength(written) + 200);
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test.each([0, 1, 2])('a write cut short after %i pieces never reads as a mixture', async (pieces) => {
  await writePieces('key', 'a'.repeat(1_000_000));
  const { setItem } = asyncStorage;
  let left = pieces;
  jest
    .spyOn(asyncStorage, 'setItem')
    .mockImplementation((...args) => (left-- > 0 ? setItem(...args) : Promise.reject(new Error('Killed'))));
  await expect(writePieces('key', 'b'.repeat(1_000_000))).rejects.toThrow('Killed');
  expect(await readPieces('key')).toBeNull();
});

describe('in a full store', () => {
  const IDS = ['first', 'second', 'third'];
  let shelf;
  const kept = async () =>
    (await Promise.all(IDS.map(async (id) => ((await shelf.hasPlots(id)) ? id : [])))).flat();

  beforeEach(async () => {
    storage.reset({ ...STORES.Android, total: 3_500 });
    shelf = await openShelf('user');
    for (const id of IDS) await shelf.writePlots(id, 'x'.repeat(1_000));
    for (const id of ['third', 'second', 'first']) shelf.markUsed(id);
  });

  test('whatever else is written takes the room of the venture used longest ago', async () => {
    expect(await disk.write('shares:user', 'x'.repeat(1_000))).toBe(true);
    expect(await kept()).toEqual(['first', 'second']);
  });

  test('newer plots that cannot fit take the older ones with them, since those may show a sold plot', async () => {
    expect(await shelf.writePlots('third', 'x'.repeat(2_000))).toBe(false);
    expect(await kept()).toEqual(['first', 'second']);
  });

  test('a venture too large for any store evicts no other', async () => {
    shelf.markUsed('huge');
    expect(await shelf.writePlots('huge', 'x'.repeat(7_000_000))).toBe(false);
    expect(await kept()).toEqual(IDS);
  });
});
