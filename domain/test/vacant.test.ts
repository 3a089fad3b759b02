import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  areaBands,
  FACINGS,
  firstPages,
  matchVacant,
  orderRows,
  plotRows,
  sectorCounts,
  sortNaturally,
  STATUSES,
} from '../src';

const SECTORS = ['A', 'B', 'Phase 10', 'Phase 2'].map((name) => ({ id: `id-${name}`, name }));

const plots = fc.uniqueArray(
  fc.record({
    prefix: fc.constantFrom('', 'A-', 'B-'),
    number: fc.integer({ min: 1, max: 150 }),
    sector: fc.constantFrom(...SECTORS),
    facing: fc.constantFrom(...FACINGS),
    status: fc.constantFrom(...STATUSES),
    areaSqYd: fc.constantFrom(150, 179.99, 180, 202, 220, 300),
  }),
  { selector: ({ prefix, number }) => prefix + number, maxLength: 150, size: 'max' },
);
const maybe = (...values) => fc.constantFrom(undefined, ...values);
const filters = fc.record({
  sector: maybe('a', 'phase2', 'Nowhere'),
  facings: fc.subarray([...FACINGS]),
  minArea: maybe(180, 202),
  maxArea: maybe(202, 220),
  search: maybe('1', 'a-1', ' B 2', 'b2'),
});

const bare = (text) => text.toLowerCase().replaceAll(' ', '').replaceAll('-', '');

function naiveMatches(all, { sector, facings, minArea, maxArea, search }, order = 'number') {
  return all
    .filter((plot) => plot.status === 'available')
    .filter((plot) => !sector || bare(plot.sector.name) === bare(sector))
    .filter((plot) => facings.length === 0 || facings.includes(plot.facing))
    .filter((plot) => (!minArea || plot.areaSqYd >= minArea) && (!maxArea || plot.areaSqYd <= maxArea))
    .filter((plot) => !search || bare(plot.plotNumber).includes(bare(search)))
    .sort(
      (a, b) =>
        (order === 'area' && a.areaSqYd - b.areaSqYd) ||
        a.prefix.localeCompare(b.prefix) ||
        a.number - b.number,
    );
}

function stockOf(generated) {
  const all = generated.map((plot) => ({
    ...plot,
    plotNumber: plot.prefix + plot.number,
    sectorId: plot.sector.id,
  }));
  return {
    all,
    rows: plotRows(
      SECTORS,
      sortNaturally(all, (plot) => plot.plotNumber),
    ),
  };
}

test('filters, order, pages and facing counts agree with a naive version', () => {
  fc.assert(
    fc.property(
      plots,
      filters,
      fc.constantFrom('number', 'area'),
      fc.nat(3),
      (generated, chosen, order, pages) => {
        const { all, rows } = stockOf(generated);
        const found = matchVacant(orderRows(rows, order), chosen);
        const expected = naiveMatches(all, chosen, order);
        expect(found.rows.map((row) => row.plot)).toEqual(expected);
        expect(firstPages(found.rows, pages).map((row) => row.plot)).toEqual(
          expected.filter((_plot, at) => at < pages * 50),
        );
        for (const facing of FACINGS) {
          expect(found.facingCounts[facing]).toBe(naiveMatches(all, { ...chosen, facings: [facing] }).length);
        }
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});

test('a sector or an area band promises the number of plots that choosing it gives', () => {
  fc.assert(
    fc.property(plots, filters, (generated, chosen) => {
      const { all, rows } = stockOf(generated);
      for (const { name, count } of sectorCounts(
        rows,
        matchVacant(rows, { ...chosen, sector: undefined }).rows,
      )) {
        expect(count).toBe(naiveMatches(all, { ...chosen, sector: name }).length);
      }
      for (const { min, max, count } of areaBands(
        matchVacant(rows, { ...chosen, minArea: undefined, maxArea: undefined }).rows,
      )) {
        expect(count).toBe(naiveMatches(all, { ...chosen, minArea: min, maxArea: max }).length);
      }
    }),
    { seed: 11, numRuns: 200 },
  );
});
