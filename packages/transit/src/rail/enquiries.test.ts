import { expect, test } from 'vitest';
import { expectedCalls, stationBoard, trainDetail, whereaboutsOf } from './index.ts';
import { ask, at, railway, train } from './testing/railway.ts';

const west = train('111', '1000 08:00, 1210 09:00, 3300 10:00, 4400 12:00', { type: 'puyuma' });
const east = train('411', '1000 09:00, 7000 11:00, 6000 13:00, 4400 15:00', { type: 'emu3000' });
const tariff = (type, way, price) => ({
  type,
  way,
  fares: [{ cabin: 'standard', passenger: 'adult', price }],
});
const fares = (answer) => answer.trains.map((each) => each.fare);

test('a fare is for the train’s own way round, or left out', () => {
  const tariffs = [
    tariff('tzeChiang', 'anticlockwise', 994),
    tariff('tzeChiang', 'clockwise', 1286),
  ];
  expect(fares(ask([west, east], '1000', '4400', { tariffs }))).toEqual([994, 1286]);
  tariffs.pop();
  expect(fares(ask([west, east], '1000', '4400', { tariffs }))).toEqual([994, undefined]);
});

test('a ride up a branch is never charged as going round the island', () => {
  const tariffs = [tariff('local', 'anticlockwise', 1360), tariff('local', 'clockwise', 22)];
  const trains = [train('4701', '7330 09:00, 7332 09:15')];
  expect(fares(ask(trains, '7330', '7332', { tariffs }))).toEqual([22]);
});

test('names the line only where there is a choice of two', () => {
  const coast = train('2501', '1000 08:30, 1210 09:40, 2200 10:30, 4400 14:00');
  const lines = (to) => ask([west, coast, east], '1000', to).trains.map((each) => each.line);
  expect(lines('4400')).toEqual(['mountain', 'coast', undefined]);
  expect(lines('1210')).toEqual([undefined, undefined]);
});

test('a round-island train serves Taipei at both its ends', () => {
  const round = train('1', '1000 06:00, 3300 08:00, 6000 14:00, 7000 16:00, 1000 19:00');
  expect(ask([round], '1000', '7000').trains).toMatchObject([{ dep: '06:00', arr: '16:00' }]);
  expect(ask([round], '7000', '1000').trains).toMatchObject([{ dep: '16:00', arr: '19:00' }]);
});

test('a ride is as full as its fullest leg', () => {
  const byLeg = new Map([
    ['1000', { standard: 'few', business: 'available' }],
    ['1210', { standard: 'available', business: 'available' }],
    ['3300', { standard: 'full' }],
  ]);
  const seatsTo = (to) =>
    ask([west], '1000', to, { seats: new Map([['111', byLeg]]) }).trains[0].seats;
  expect(seatsTo('3300')).toEqual({ standard: 'few', business: 'available' });
  expect(seatsTo('4400')).toEqual({ standard: 'full', business: undefined });
});

test('gives disruptions, but no all-clear, ended or distant minor notice', () => {
  const notice = (id, severity, stationIds, until = Infinity) => ({
    alert: { id },
    severity,
    stationIds,
    until,
  });
  const notices = [
    notice('all clear', 'normal', []),
    notice('ended', 'major', [], at('06:00')),
    notice('distant minor', 'minor', ['7332']),
    notice('distant major', 'major', ['7332']),
    notice('on the way', 'minor', ['1210']),
  ];
  const { alerts } = ask([west], '1000', '3300', { notices });
  expect(alerts.map(({ id }) => id)).toEqual(['distant major', 'on the way']);
});

test('a board sorts trains by the station’s own signs, without those that end there', () => {
  const platforms = new Map([['111', [{ stationId: '1000', platform: '3A', cancelled: true }]]]);
  const boardAt = (id) => stationBoard(railway([west, east], { platforms }), id);
  expect(boardAt('1000')).toMatchObject({
    north: [{ trainNo: '411', platform: undefined }],
    south: [{ trainNo: '111', platform: '3A', cancelled: true }],
  });
  expect(boardAt('7000')).toMatchObject({ north: [], south: [{ trainNo: '411' }] });
  expect(boardAt('4400')).toMatchObject({ north: [], south: [] });
});

test('a ride is cancelled once the board at its destination says so', () => {
  const platforms = new Map([['111', [{ stationId: '3300', cancelled: true }]]]);
  const isCancelled = (to) => ask([west], '1000', to, { platforms }).trains[0].cancelled;
  expect(['1210', '3300'].map(isCancelled)).toEqual([false, true]);
});

test('a train is placed by its report, or else by the timetable', () => {
  const detailAt = (time, reports) =>
    trainDetail(railway([west], { time, reports }), west, undefined, []);
  const where = (time) => whereaboutsOf(detailAt(time), at(time));
  expect(['07:59', '09:30', '12:00'].map(where)).toEqual([
    { stage: 'waiting' },
    { stage: 'running', position: 1.5, delay: undefined },
    { stage: 'arrived' },
  ]);

  const late = detailAt('09:30', [
    { trainNo: '111', stationId: '1210', status: 'approaching', delay: 31 },
  ]);
  const whereabouts = whereaboutsOf(late, at('09:30'));
  expect(whereabouts).toEqual({ stage: 'running', position: 0.5, delay: 31 });
  expect(expectedCalls(late, whereabouts).map((call) => call.departure)).toEqual(
    ['08:00', '09:31', '10:31', '12:31'].map((time) => at(time)),
  );
});
