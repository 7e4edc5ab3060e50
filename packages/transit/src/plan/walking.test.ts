import fc from 'fast-check';
import { expect, test } from 'vitest';
import { doorToDoor, itineraryOf, legSpan, cellsBetween, findWalk, isClear } from './index.ts';

const at = (north, east) => ({ lat: 24 + north / 111_195, lon: 121 + east / 101_580 });
const river = (...reaches) =>
  new Set(reaches.flatMap(([west, east]) => cellsBetween(at(0, west), at(0, east))));
const [south, north] = [at(-300, 0), at(300, 0)];

test('a walk goes round by the bridge, and takes as long as that does', () => {
  const walk = findWalk(river([-5000, 700], [900, 5000]), south, north);
  expect(findWalk(new Set(), south, north)).toMatchObject({ minutes: 10, via: undefined });
  expect(walk.minutes).toBeGreaterThanOrEqual(24);
  expect(walk.minutes).toBeLessThanOrEqual(30);
  expect(walk.via[0].lon).toBeGreaterThan(at(0, 700).lon);
});

test('no walk slips through a river that has no bridge, whichever way it flows', () => {
  const bank = fc.tuple(fc.integer({ min: 150, max: 900 }), fc.integer({ min: -900, max: 900 }));
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), bank, bank, (degrees, near, far) => {
      const [sin, cos] = [Math.sin, Math.cos].map((of) => of((degrees * Math.PI) / 180));
      const turned = (out, along) => at(out * cos + along * sin, along * cos - out * sin);
      const barriers = new Set(cellsBetween(turned(0, -5000), turned(0, 5000)));
      const [from, across, beside] = [turned(...near), turned(-far[0], far[1]), turned(...far)];
      expect(findWalk(barriers, from, across)).toBeUndefined();
      expect(isClear(barriers, from, beside)).toBe(true);
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('a rider who has no way of their own to a ride goes by the stop that the relay was told', () => {
  const [door, told, boarding] = [at(-100, 0), at(-100, 2000), at(100, 2000)];
  const legs = [
    { mode: 'walk', ...legSpan(told, boarding, 0, 4) },
    { mode: 'bus', ...legSpan(boarding, north, 4 * 60_000, 5), waitMin: 0 },
  ];
  const walled = new Set([...river([-5000, 1900]), ...cellsBetween(at(0, 1900), at(5000, 1900))]);
  const approaches = { barriers: walled, first: {}, last: {} };
  const [walk] = doorToDoor(itineraryOf(legs), { from: door, to: north }, approaches).legs;
  const way = [door, ...walk.via, boarding];
  expect(way.slice(1).every((point, index) => isClear(walled, way[index], point))).toBe(true);
});
