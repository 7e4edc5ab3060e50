import { expect, test } from 'vitest';
import { isInTaiwan, leadingServices, pointsWithin, spreadOut } from './index.ts';

const north = (metres) => ({ lat: 25 + metres / 111_195, lon: 121.5 });

test.each([
  ['Fugui Cape', 25.298, 121.537, true],
  ['Eluanbi', 21.902, 120.853, true],
  ['Orchid Island', 22.05, 121.53, true],
  ['Qimei', 23.2, 119.43, true],
  ['Lieyu', 24.43, 118.24, true],
  ['Dongyin', 26.367, 120.49, true],
  ['Xiamen', 24.48, 118.18, false],
  ['Pingtan', 25.5, 119.79, false],
  ['Fuzhou', 26.07, 119.3, false],
  ['Yonaguni', 24.46, 123, false],
])('%s (%d, %d) in Taiwan: %s', (_place, lat, lon, expected) => {
  expect(isInTaiwan({ lat, lon })).toBe(expected);
});

test('points within a radius come nearest first, without the corners of the box', () => {
  const corner = { ...north(450), lon: 121.5045 };
  const found = pointsWithin([north(499), corner, north(501), north(-20)], north(0), 500);
  expect(found.map(({ metres }) => Math.round(metres))).toEqual([20, 499]);
});

test('spreading out prefers earlier points', () => {
  expect(spreadOut([0, 60, 120, 130].map(north), 100)).toEqual([0, 120].map(north));
});

test('routes that cannot be boarded stand for a stop only when there is room', () => {
  const services = [
    { id: 'ends', terminates: true, boarding: 'both' },
    { id: 'soon', terminates: false, boarding: 'both' },
    { id: 'drops', terminates: false, boarding: 'alightOnly' },
    { id: 'later', terminates: false, boarding: 'boardOnly' },
  ];
  expect(leadingServices(services, 3).map(({ id }) => id)).toEqual(['soon', 'later', 'ends']);
});
