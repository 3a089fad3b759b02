import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as domain from '../src';

describe('status moves', () => {
  test('only the listed moves are allowed, and a sold plot needs Reopen', () => {
    const allowed = (reopen) =>
      domain.STATUSES.flatMap((from) =>
        domain.STATUSES.filter((to) => !domain.refuseMove(from, to, reopen)).map((to) => `${from}>${to}`),
      );
    const plain = ['available>blocked', 'available>sold', 'blocked>available', 'blocked>sold'];
    expect(allowed(false)).toEqual(plain);
    expect(allowed(true)).toEqual([...plain, 'sold>available']);
  });

  test.each([
    [{ status: 'available', updatedAt: '1', updatedBy: 'me' }, 'not-made'],
    [{ status: 'sold', updatedAt: '2', updatedBy: 'me' }, 'made'],
    [{ status: 'sold', updatedAt: '2', updatedBy: 'other' }, 'conflict'],
    [{ status: 'blocked', updatedAt: '2', updatedBy: 'me' }, 'conflict'],
    [undefined, 'conflict'],
  ])('an unanswered sale that left %j is %s', (fresh, outcome) => {
    expect(domain.judgeUnansweredMove({ status: 'available', updatedAt: '1' }, fresh, 'sold', 'me')).toBe(
      outcome,
    );
  });
});

describe('plot numbers', () => {
  test('sort naturally from any order', () => {
    const sorted = ['2', '007', '7', '10', '10A', '43/2', '43/10', '100', 'A-2', 'a-9', 'A-10', 'B1'];
    fc.assert(
      fc.property(fc.shuffledSubarray(sorted, { minLength: sorted.length }), (mixed) => {
        expect(domain.sortNaturally(mixed, String)).toEqual(sorted);
      }),
      { seed: 3 },
    );
  });

  test('are the same whatever their case, spaces or kind of dash', () => {
    expect(new Set(['A-7b', ' a - 7B', 'A\u20137\u00a0b', 'Ａ-７b\u200b'].map(domain.sameKey)).size).toBe(1);
    expect(domain.sameKey('1-11')).not.toBe(domain.sameKey('11-1'));
  });
});

test('numbers are grouped as en-IN groups them', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e13 }), (paise) => {
      expect(domain.formatNumber(paise / 100)).toBe((paise / 100).toLocaleString('en-IN'));
    }),
    { seed: 5, numRuns: 500 },
  );
  expect([2_424_000, 999.5].map(domain.formatRupees)).toEqual(['₹24,24,000', '₹999.50']);
});

test('the summary line has "1 sector" for one', () => {
  const summary = (sectorCount) => domain.layoutSummary({ sectorCount, availablePlots: 62, totalPlots: 70 });
  expect([0, 1, 8].map(summary)).toEqual(
    ['0 sectors', '1 sector', '8 sectors'].map((sectors) => `${sectors} · 62 available / 70 total`),
  );
});

test("a search keeps Telugu's vowel signs, and takes words in any order", () => {
  const ventures = [
    { name: 'కోట', locationText: 'Kollur' },
    { name: 'కట', locationText: 'Shadnagar, Hyderabad' },
  ];
  const find = domain.ventureSearch(ventures);
  expect([find('కోట'), find('hyderabad, SHAD')]).toEqual([[ventures[0]], [ventures[1]]]);
});

test.each([
  ['17.0712, 78.2049', [17.0712, 78.2049]],
  ['(17.07,78.2)', [17.07, 78.2]],
  ['17.07 78.2', [17.07, 78.2]],
  ['33.9° S, 18.4° E', [-33.9, 18.4]],
  ['17, 78', [17, 78]],
  ['17,07', undefined],
  ['17,07, 78,2', undefined],
  ['17.07', undefined],
])('the coordinates %s are %j', (text, pair) => {
  expect(domain.splitCoordinatePair(text)?.map(domain.readDegrees)).toEqual(pair);
});

test.each([
  ['abcDEF12_-x', true],
  ['https://www.youtube.com/watch?feature=share&v=abcDEF12_-x&t=9s', true],
  ['youtu.be/abcDEF12_-x?si=1', true],
  ['https://m.youtube.com/shorts/abcDEF12_-x', true],
  ['https://example.com/abcDEF12_-x', false],
  ['example-com/watch', false],
  ['abcDEF12_-x"><b>', false],
])('%s names a video: %s', (text, named) => {
  expect(domain.videoIdSchema.safeParse(text).data).toBe(named ? 'abcDEF12_-x' : undefined);
});
