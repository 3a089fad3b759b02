import { formatMoment, staleness } from '@/lib/freshness';

const NOW = new Date(2027, 0, 6, 14, 30).getTime();

test.each([
  [{ age: 300_000 }, null],
  [{ age: 300_001 }, 'old'],
  [{ age: -4_000 }, null],
  [{ age: -3_600_000 }, 'old'],
  [{ failed: true }, 'unreachable'],
  [{ failed: true, online: false }, 'offline'],
  [{ online: false }, 'offline'],
])('%j is %p', ({ age = 0, failed = false, online = true }, expected) => {
  expect(staleness({ asOf: NOW - age, failed }, online, NOW)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 6, 9, 12), '9:12 am'],
  [new Date(2027, 0, 5, 23, 59), '5 Jan, 11:59 pm'],
  [new Date(2026, 0, 6, 14, 30), '6 Jan 2026, 2:30 pm'],
])('a moment names its day and year unless they are the present ones (%#)', (moment, expected) => {
  expect(formatMoment(moment.getTime(), NOW)).toBe(expected);
});
