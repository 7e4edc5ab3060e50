import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bearingDegrees, boundsAround, distanceMetres, headingOf } from './index.ts';

test('measures a degree of latitude as 111.2 km', () => {
  expect(distanceMetres({ lat: 24, lon: 121 }, { lat: 25, lon: 121 })).toBeCloseTo(111_195, -1);
});

test('names the way from Taipei to Kaohsiung', () => {
  expect(headingOf(bearingDegrees({ lat: 25.05, lon: 121.52 }, { lat: 22.64, lon: 120.3 }))).toBe(
    'SW',
  );
  expect(headingOf(350)).toBe('N');
});

test('draws a box that holds the whole circle', () => {
  const step = fc.integer({ min: -9000, max: 9000 });
  fc.assert(
    fc.property(step, step, (north, east) => {
      const centre = { lat: 26.16, lon: 119.95 };
      const point = { lat: centre.lat + north / 1e6, lon: centre.lon + east / 1e6 };
      const box = boundsAround(centre, distanceMetres(centre, point) + 0.001);
      expect(box.south <= point.lat && point.lat <= box.north).toBe(true);
      expect(box.west <= point.lon && point.lon <= box.east).toBe(true);
    }),
    { seed: 1 },
  );
});
