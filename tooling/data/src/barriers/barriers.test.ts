import { distanceMetres } from '@lailo/transit';
import { findWalk } from '@lailo/transit/plan';
import { expect, test } from 'vitest';
import { findBarriers } from './barriers.ts';

const at = (north, east) => ({ lat: 24 + north / 111_195, lon: 121 + east / 101_580 });

function bus(...poles) {
  const legMetres = poles.map((pole, index) => distanceMetres(poles[index - 1] ?? pole, pole));
  const calls = poles.map((pole) => ({ pole }));
  return { mode: 'bus', patterns: [{ calls, course: { shape: poles, legMetres } }] };
}

const along = (north) => bus(...[-4000, -2000, 0, 2000, 4000].map((east) => at(north, east)));
const across = (east, reach = 300) => bus(at(-reach, east), at(reach, east));
const town = (north) => [
  at(0, -9000),
  at(0, 9000),
  at(north, 9000),
  at(north, -9000),
  at(0, -9000),
];

function minutesAcross(crossings, towns = [town(9000), town(-9000)]) {
  const barriers = new Set(findBarriers([along(300), along(-300), ...crossings], towns));
  return findWalk(barriers, at(-300, 0), at(300, 0))?.minutes;
}

test('a border between two roads is crossed only where a bus crosses it', () => {
  expect(minutesAcross([across(0)])).toBe(10);
  expect(minutesAcross([across(900)])).toBeGreaterThan(25);
  expect(minutesAcross([across(4000)])).toBeUndefined();
});

test('a freeway is no way across', () => {
  expect(minutesAcross([across(0, 3000)])).toBeUndefined();
});

test('the fields between two country roads of one town can be walked', () => {
  expect(minutesAcross([], [])).toBe(10);
});
