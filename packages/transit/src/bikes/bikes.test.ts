import { expect, test } from 'vitest';
import { MINUTE } from '../time.ts';
import { displayBikes } from './index.ts';

const counts = { bikes: 4, docks: 9, open: true, updatedAt: '2027-01-07T08:00:00+08:00' };
const NOW = Date.parse(counts.updatedAt);

test.each([
  [{}, 'ready'],
  [{ bikes: 0 }, 'empty'],
  [{ docks: 0 }, 'full'],
  [{ open: false }, 'closed'],
  [{ bikes: 0, docks: 0 }, 'closed'],
])('a station with %j is %s', (changes, state) => {
  expect(displayBikes({ ...counts, ...changes }, NOW).state).toBe(state);
});

test('counts go stale after five minutes', () => {
  expect(displayBikes(counts, NOW + 5 * MINUTE).staleMinutes).toBeNull();
  expect(displayBikes(counts, NOW + 7.5 * MINUTE).staleMinutes).toBe(7);
});

test('without counts nothing is claimed', () => {
  expect(displayBikes(undefined, NOW)).toEqual({ state: 'unknown', staleMinutes: null });
});
