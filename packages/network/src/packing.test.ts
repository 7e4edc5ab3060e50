import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  packDeltas,
  packOffsets,
  packShape,
  unpackDeltas,
  unpackOffsets,
  unpackShape,
} from './packing.ts';

test('any 31-bit integers come back as they went in', () => {
  const values = fc.array(fc.integer({ min: -(2 ** 30), max: 2 ** 30 - 1 }));
  const roundTrips = fc.property(values, fc.integer({ min: 1, max: 3 }), (list, stride) => {
    expect(unpackDeltas(packDeltas(list, stride), stride)).toEqual(list);
  });
  fc.assert(roundTrips, { seed: 1 });
});

test('small steps take a byte each', () => {
  expect(packDeltas([50, 100, 90, 150])).toHaveLength(4);
});

test('a shape keeps five decimals', () => {
  const packed = packShape([
    { lat: 25.046812, lon: 121.517149 },
    { lat: 24.4, lon: 118.3 },
  ]);
  expect(unpackShape(packed)).toEqual([
    { lat: 25.04681, lon: 121.51715 },
    { lat: 24.4, lon: 118.3 },
  ]);
});

test('offsets keep their gaps', () => {
  expect(unpackOffsets(packOffsets([null, 0, null, 12]))).toEqual([null, 0, null, 12]);
});
