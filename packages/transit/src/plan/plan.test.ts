import { describe, expect, test } from 'vitest';
import { MINUTE, formatClock, instantAt } from '../index.ts';
import { UPDATED_AT, etaWith, stopNamed } from '../testing/network.ts';
import {
  busToCatch,
  doorToDoor,
  firstBus,
  itineraryOf,
  legSpan,
  meritsOf,
  railwaysBetween,
  stretchOf,
  waitsForMorning,
  walkLeg,
  worthOffering,
} from './index.ts';

const EIGHT = Date.parse(UPDATED_AT);
const at = (minutes) => EIGHT + minutes * MINUTE;
const [A, B, D, X, Z] = [...'ABDXZ'].map(stopNamed);
const door = ({ id: _id, ...place }) => place;
const ride = { mode: 'bus', options: [{ mode: 'bus' }], ...legSpan(D, X, at(10), 20), waitMin: 2 };
const planned = itineraryOf([walkLeg(A, D, at(2)), ride]);

describe('doorToDoor', () => {
  const inTheOpen = { barriers: new Set(), first: {}, last: {} };

  test('walks straight to the ride, not by the stop that the relay was told', () => {
    const whole = doorToDoor(planned, { from: door(B), to: door(Z), departAt: EIGHT }, inTheOpen);
    expect(whole.legs.map((leg) => [leg.fromStop, leg.toStop, leg.durationMin])).toEqual([
      ['', 'D', 4],
      ['D', 'X', 20],
      ['X', '', 4],
    ]);
    expect([formatClock(Date.parse(whole.depTime)), whole.totalMin]).toEqual(['08:04', 30]);
  });

  test('adds no walk at a stop', () => {
    expect(doorToDoor(planned, { from: D, to: X, departAt: EIGHT }, inTheOpen).legs).toEqual([
      ride,
    ]);
  });
});

test('a merit goes to one itinerary, and to none where all are alike', () => {
  const all = [planned, { ...planned, walkMin: 1 }, { ...planned, walkMin: 1, transfers: 1 }];
  expect(all.map((each) => meritsOf(each, all))).toEqual([
    ['fewestTransfers'],
    ['leastWalking'],
    [],
  ]);
});

test('the first to arrive is not called fastest beside a shorter trip', () => {
  const later = itineraryOf([{ ...ride, ...legSpan(D, X, at(30), 10) }]);
  expect(meritsOf(planned, [planned, later])).toEqual(['arrivesFirst']);
});

describe('worthOffering', () => {
  const by = (routeId, start, minutes, mode = 'bus') => ({
    ...{ mode, routeId, options: [{ routeId }], waitMin: 0 },
    ...legSpan(A, Z, at(start), minutes),
  });
  const onFoot = (minutes) => itineraryOf([walkLeg(A, Z, EIGHT, { minutes })]);
  const direct = itineraryOf([by('1', 5, 10)]);

  test.each([
    [8, 'walk'],
    [11, 'walk 1'],
    [18, '1 walk'],
    [40, '1'],
  ])('beside a bus that gets there in 15 minutes, a walk of %i gives: %s', (minutes, order) => {
    const offered = worthOffering([direct], onFoot(minutes));
    expect(offered.map(({ legs }) => legs[0].routeId ?? 'walk').join(' ')).toBe(order);
  });

  test.each([
    ['a change of bus to save a minute', false, [by('2', 0, 5), by('3', 9, 5)]],
    ['a change of bus to save five', true, [by('2', 0, 3), by('3', 5, 5)]],
    ['a change of metro', true, [by('R', 0, 5, 'metro'), by('G', 9, 5, 'metro')]],
    ['the next bus of the same route', false, [by('1', 10, 10)]],
    ['another route soon after', true, [by('2', 10, 10)]],
    ['another route long after', false, [by('2', 30, 10)]],
  ])('%s: %s', (_, isOffered, legs) => {
    expect(worthOffering([direct, itineraryOf(legs)])).toHaveLength(isOffered ? 2 : 1);
  });
});

test.each([
  ['2027-01-06', 23 * 60, true],
  ['2027-01-07', 2 * 60, true],
  ['2027-01-07', 5 * 60, false],
])('asked on %s at minute %i, a ride at 08:10 waits for the morning: %s', (date, minute, waits) => {
  expect(waitsForMorning(planned, instantAt(date, minute))).toBe(waits);
});

describe('the first bus', () => {
  const etas = [
    etaWith({ routeId: '307', seconds: 70, following: { seconds: 500 } }),
    etaWith({ routeId: '262', seconds: 250 }),
    etaWith({ routeId: 'forecast', seconds: 200, status: 'notDeparted' }),
  ];

  test('is followed only when it is boarded soon', () => {
    expect([firstBus(planned, EIGHT), firstBus(planned, at(-60))]).toEqual([ride, undefined]);
  });

  test('is not a ferry, which has no live times', () => {
    const ferry = { ...ride, options: [{ mode: 'ferry' }] };
    expect(firstBus({ legs: [ferry, ride] }, EIGHT)).toBe(ride);
  });

  test.each([
    [0, '307', 1],
    [3, '262', 4],
    [6, '307', 8],
    [20, '307', 8],
  ])('%i minutes away is %s in %i', (away, routeId, minutes) => {
    expect(busToCatch(etas, away, EIGHT)).toEqual({ routeId, minutes });
  });

  test('is not called live once its estimate is stale', () => {
    expect(busToCatch(etas, 0, at(2))).toBeUndefined();
  });
});

test('rail is offered for a long trip with a station near each end', () => {
  const station = (kind, id, lat, grade = 0) => ({ kind, id, lat, lon: 121, grade });
  const stations = [
    station('tra', 'halt', 25, 5),
    station('tra', 'north', 25.01),
    station('tra', 'suburb', 24.9),
    station('tra', 'south', 24),
    station('thsr', 'north', 25.01),
    station('thsr', 'south', 23.95),
  ];
  const offers = (lat) =>
    railwaysBetween({ lat: 25, lon: 121 }, { lat, lon: 121 }, stations).map(
      ({ kind, from, to }) => `${kind} ${from.id} ${to.id}`,
    );
  expect(offers(24)).toEqual(['thsr north south', 'tra north south']);
  expect([offers(24.9), offers(24.4)]).toEqual([[], []]);
});

test('a ride is drawn along its own pass of a road that the route takes twice', () => {
  const point = (lat, lon) => ({ lat, lon });
  const loop = [
    point(0, 0),
    point(4, 0),
    point(4, 4),
    point(0, 0.01),
    point(3, 0.01),
    point(3, -2),
  ];
  const stretch = stretchOf(loop, point(1, 0), point(3, -1));
  expect(stretch).toContainEqual(point(3, 0.01));
  expect(stretch).not.toContainEqual(point(4, 4));
});
