import { describe, expect, test } from 'vitest';
import { calendarDay, restsOn, tellingStops, variantsOf } from '../index.ts';
import {
  etaWith,
  patternThrough,
  serviceWith,
  stopNamed,
  tripWith,
  vehicleWith,
} from '../testing/network.ts';
import { etasAlong, isRidersCall, openingCall, openingVariant, vehiclesAlong } from './index.ts';

const patterns = [
  patternThrough('ABCD'),
  patternThrough('ABCD', 'partner'),
  patternThrough('ABXD', 'detour'),
  patternThrough('DCBA', 'back', 1),
];
const variants = variantsOf(patterns, 0);
const [main, detour] = variants;
const loop = patternThrough('ABCBA');

describe('variants', () => {
  test("merge two operators' copies of one way", () => {
    expect(variants.map((variant) => variant.patternIds)).toEqual([
      ['main', 'partner'],
      ['detour'],
    ]);
  });

  test('rest on a day only when their own timetable says so', () => {
    const sundays = tripWith({ patternId: 'detour', service: serviceWith({ weekdays: 1 }) });
    const resting = (date) =>
      variants.map((variant) =>
        restsOn(variant, { trips: [sundays], bands: [] }, calendarDay(date, new Set())),
      );
    expect(resting('2027-01-07')).toEqual([false, true]);
    expect(resting('2027-01-10')).toEqual([false, false]);
  });

  test('are told apart by the stops that only they serve', () => {
    expect(
      variants.map((variant) => tellingStops(variant, variants).map((stop) => stop.id)),
    ).toEqual([['C'], ['X']]);
  });
});

describe('opening a route', () => {
  test.each([
    [{}, 'main'],
    [{ direction: 1 }, 'back'],
    [{ patternId: 'partner' }, 'main'],
    [{ patternId: 'withdrawn', stop: stopNamed('X') }, 'detour'],
  ])('with %o shows %s', (wanted, id) => {
    expect(openingVariant(patterns, wanted).pattern.id).toBe(id);
  });

  test("starts at the rider's stop and visit, else at the nearest", () => {
    expect(openingCall(loop, { stop: stopNamed('B'), visit: 2 }, stopNamed('C')).order).toBe(4);
    expect(openingCall(loop, {}, stopNamed('F')).order).toBe(3);
    expect(openingCall(loop, {}, { lat: 23.5, lon: 119.5 })).toBeUndefined();
    expect(openingCall(loop, {}, undefined)).toBeUndefined();
  });

  test("the nearest stop is the rider's only within a walk", () => {
    const from = (letter) => isRidersCall(loop.calls[0], {}, stopNamed(letter));
    expect([from('F'), from('Z')]).toEqual([true, false]);
  });
});

describe('ETAs', () => {
  test("reach a variant through another pattern's pole, but not from the other direction", () => {
    const etas = [
      etaWith({ stopId: 'main-B', seconds: 60 }),
      etaWith({ stopId: 'back-A', direction: 1, seconds: 5 }),
    ];
    expect(etasAlong(detour, patterns, etas).map((eta) => eta?.seconds)).toEqual([
      undefined,
      60,
      undefined,
      undefined,
    ]);
  });

  test("differ between a loop's two visits", () => {
    const etas = [
      etaWith({ stopId: 'main-B', seconds: 60 }),
      etaWith({ stopId: 'main-B', visit: 2, seconds: 400 }),
    ];
    const along = etasAlong(variantsOf([loop], 0)[0], [loop], etas);
    expect([along[1].seconds, along[3].seconds]).toEqual([60, 400]);
  });
});

test("draws buses between stops, and another variant's only on the shared road", () => {
  const gaps = vehiclesAlong(main, patterns, [
    vehicleWith({ plate: 'entering', nearStopOrder: 3, atStop: true }),
    vehicleWith({ plate: 'left', nearStopOrder: 3, patternId: 'partner' }),
    vehicleWith({ plate: 'shared', nearStopOrder: 1, patternId: 'detour' }),
    vehicleWith({ plate: 'turned off', nearStopOrder: 2, patternId: 'detour' }),
    vehicleWith({ plate: 'opposite', nearStopOrder: 2, patternId: 'back', direction: 1 }),
  ]);
  expect([...gaps].map(([gap, buses]) => [gap, ...buses.map((bus) => bus.plate)])).toEqual([
    [2, 'entering'],
    [3, 'left'],
    [1, 'shared'],
  ]);
});
