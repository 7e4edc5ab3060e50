import { toTaipeiIso } from '@lailo/transit';
import { expect, test } from 'vitest';
import { noticesQuery, PLATFORM_REPORTS, timetableQuery } from './index.ts';

const stop = (StationID, ArrivalTime, DepartureTime, more) => ({
  StationID,
  ArrivalTime,
  DepartureTime,
  ...more,
});
const STOPS = [stop('3360', '08:00', '08:01'), stop('2200', '08:30', '08:31')];

function read(info, stops = STOPS) {
  return timetableQuery('tra', '2027-01-07').row.parse({
    TrainInfo: { TrainNo: '1', ...info },
    StopTimes: stops.map((each, index) => ({ StopSequence: index + 1, ...each })),
  });
}

test('times that wrap fall on the next day, also within one call', () => {
  const { calls } = read({}, [
    stop('7000', undefined, '23:00'),
    stop('0990', '23:59', '00:01'),
    stop('1001', '00:08', '00:08'),
  ]);
  const times = calls.map((call) =>
    [call.arrival, call.departure].map((time) => toTaipeiIso(time).slice(8, 16)).join(),
  );
  expect(times).toEqual(['07T23:00,07T23:00', '07T23:59,08T00:01', '08T00:08,08T00:08']);
  expect(calls[2].stationId).toBe('1000');
});

test.each([
  ['自強(3000)(EMU3000 型電車)', { type: 'emu3000', chartered: false }],
  ['自強(DMU2800、2900、3000 型柴聯及 EMU 型電車)', { type: 'tzeChiang' }],
  ['自強(推拉式自強號且有自行車車廂)', { facilities: ['bikes'] }],
  ['自強(推拉式自強號且無自行車車廂)', { facilities: [] }],
  ['莒光(郵輪式列車)', { type: 'chuKuang', chartered: true }],
  ['區間快', { type: 'fastLocal' }],
  ['磁浮', { type: 'other' }],
])('reads %s from its name alone', (Zh_tw, summary) => {
  expect(read({ TrainTypeName: { Zh_tw } }).summary).toMatchObject(summary);
});

test('takes line and direction from the calls unless they are given', () => {
  expect(read({})).toMatchObject({ line: 'coast', way: 'clockwise' });
  expect(read({ TripLine: 3, Direction: 1 })).toMatchObject({
    line: 'chengzhui',
    way: 'anticlockwise',
  });
});

test('cancels a whole train, or only the calls that say so', () => {
  const stops = [STOPS[0], { ...STOPS[1], SuspendedFlag: 1 }];
  const cancelled = (SuspendedFlag) =>
    read({ SuspendedFlag }, stops).calls.map((call) => call.cancelled);
  expect(cancelled(1)).toEqual([true, true]);
  expect(cancelled(2)).toEqual([false, true]);
});

test('an undecided platform is left out', () => {
  const platformOf = (Platform) =>
    PLATFORM_REPORTS.row.parse({ TrainNo: '1', StationID: '1000', Platform }).platform;
  expect(['', '00', '2A'].map(platformOf)).toEqual([undefined, undefined, '2A']);
});

test('tells the daily all-clear from a disruption', () => {
  const severityOf = (Status) => noticesQuery('tra').row.parse({ Title: '公告', Status }).severity;
  expect([1, '', 0, 2, '▲', 'X'].map(severityOf).join()).toBe(
    'normal,normal,major,major,major,major',
  );
});
