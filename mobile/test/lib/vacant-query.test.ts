import { FACINGS } from '@plot/domain';
import * as fc from 'fast-check';
import { paramsFromQuery, queryFromParams, queryName } from '@/lib/vacant-query';

test('any query comes back from its route unchanged', () => {
  const maybe = (value) => fc.option(value, { nil: undefined });
  const text = maybe(fc.string({ minLength: 1 }));
  const area = maybe(fc.integer({ min: 100, max: 1e7 }).map((whole) => whole / 100));
  const query = fc.record({
    ventureId: text,
    sector: text,
    search: text,
    facings: fc.subarray([...FACINGS]),
    minArea: area,
    maxArea: area,
    order: fc.constantFrom('number', 'area'),
  });
  fc.assert(
    fc.property(query, (asked) => {
      expect(queryFromParams(paramsFromQuery(asked))).toEqual(asked);
    }),
    { seed: 7 },
  );
});

test('a mistyped route keeps what can be read, and filters by nothing else', () => {
  const params = {
    venture: ['a', 'b'],
    sector: '',
    facing: 'e,up,NE',
    min: 'big',
    max: '-4',
    order: 'price',
  };
  expect(queryFromParams(params)).toEqual({ facings: ['E', 'NE'], order: 'number' });
});

test('the order in which facings were tapped does not make a new question', () => {
  const name = (...facings) => queryName({ facings, order: 'number' });
  expect(name('W', 'E')).toBe(name('E', 'W'));
  expect(name('W')).not.toBe(name('E'));
});
