import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMinutes, MINUTE } from '../time.ts';
import { listJourneys } from './journeys.ts';
import { ask, at, train } from './testing/railway.ts';

const trunk = train('4101', '1000 08:00, 7360 08:45, 7330 08:55, 7190 10:00');
const branch = train('4701', '7360 09:00, 7330 09:11, 7332 09:30');

const changes = (...trains) =>
  ask(trains, '1000', '7332').connections.map(
    ({ first, second }) => `${first.trainNo} ${first.destStation} ${second.trainNo}`,
  );

test('reaches a branch by changing where the two trains first meet', () => {
  expect(changes(trunk, branch)).toEqual(['4101 7360 4701']);
});

test('leaves a safe time to change', () => {
  expect(changes(trunk, train('4701', '7330 09:02, 7332 09:20'))).toEqual([]);
  expect(changes(trunk, train('4701', '7330 09:03, 7332 09:20'))).toEqual(['4101 7330 4701']);
});

test('offers a change beside a direct train only if it arrives well before', () => {
  expect(changes(trunk, branch, train('9', '1000 08:00, 7332 09:39'))).toEqual([]);
  expect(changes(trunk, branch, train('9', '1000 08:00, 7332 09:40'))).toHaveLength(1);
  expect(changes(trunk, branch, train('9', '1000 08:00 cancelled, 7332 09:00'))).toHaveLength(1);
});

test('uses no cancelled or chartered train', () => {
  expect(changes(trunk, train('4701', '7360 09:00, 7332 09:30 cancelled'))).toEqual([]);
  expect(changes(trunk, train('6001', '7360 09:00, 7332 09:30', { chartered: true }))).toEqual([]);
});

test('falls back on a slower change when a filter rules out the best', () => {
  const express = train('207', '1000 08:15, 7360 08:48', { type: 'taroko' });
  const answer = ask([trunk, express, branch], '1000', '7332');
  const firstTrains = (filters) =>
    listJourneys(answer, filters, at('07:00')).map((journey) => journey.train.trainNo);
  expect(firstTrains([])).toEqual(['207']);
  expect(firstTrains(['cards', 'local'])).toEqual(['4101']);
  expect(firstTrains(['bikes'])).toEqual([]);
});

test('a delay shortens the wait, and then puts the change at risk', () => {
  const changeWith = (delay) => {
    const reports = [{ trainNo: '4101', stationId: '1000', status: 'at', delay }];
    const answer = ask([trunk, branch], '1000', '7332', { time: '08:00', reports });
    return listJourneys(answer, [], at('08:00'))[0].change;
  };
  expect(changeWith(5)).toMatchObject({ waitMinutes: 10, atRisk: false });
  expect(changeWith(20)).toMatchObject({ waitMinutes: 0, atRisk: true });
});

test('finds the quickest change that trying every two trains finds', () => {
  const legs = fc.array(
    fc.tuple(fc.integer({ min: 360, max: 720 }), fc.integer({ min: 5, max: 90 })),
  );
  const trainsOf = (times, from, to) =>
    times.map(([start, length], index) =>
      train(
        from + index,
        `${from} ${formatMinutes(start)}, ${to} ${formatMinutes(start + length)}`,
      ),
    );
  fc.assert(
    fc.property(legs, legs, (firsts, seconds) => {
      const trains = [...trainsOf(firsts, '1000', '7360'), ...trainsOf(seconds, '7360', '7332')];
      const found = ask(trains, '1000', '7332').connections.map(
        ({ first, second }) =>
          (Date.parse(second.arrivesAt) - Date.parse(first.departsAt)) / MINUTE,
      );
      const possible = firsts.flatMap(([start, length]) =>
        seconds
          .filter(([onward]) => onward - start - length >= 8 && onward - start - length <= 120)
          .map(([onward, rest]) => onward + rest - start),
      );
      expect(Math.min(...found)).toBe(Math.min(...possible));
    }),
    { seed: 5 },
  );
});
