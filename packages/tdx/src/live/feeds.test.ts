import { describe, expect, it } from 'vitest';
import { ESTIMATES, POSITIONS, STOP_EVENTS, alertsQuery, wholeIsCheaper } from './index.ts';

const time = (clock, day = '07') => `2027-01-${day}T${clock}:00+08:00`;
const instant = (clock, day) => Date.parse(time(clock, day));

describe('an N1 row', () => {
  const read = (fields) =>
    ESTIMATES.row.parse({ RouteUID: 'R', StopUID: 'A', UpdateTime: time('23:50'), ...fields });

  it("is as old as the source's time, and never DataTime", () => {
    const [DataTime, SrcTransTime, SrcUpdateTime] = ['23:10', '23:48', '23:49'].map((t) => time(t));
    expect(read({ DataTime, SrcTransTime, SrcUpdateTime }).at).toBe(instant('23:48'));
    expect(read({ DataTime, SrcUpdateTime }).at).toBe(instant('23:49'));
    expect(read({ DataTime, SrcUpdateTime: 'soon' }).at).toBe(instant('23:50'));
  });

  it.each(['-1', '', null, undefined])('has no plate when it says %o', (PlateNumb) => {
    expect(read({ PlateNumb, EstimateTime: 0 }).buses).toEqual([{ seconds: 0, last: false }]);
  });

  it.each([-1, null, 'x'])('has no bus when its estimate is %o', (EstimateTime) => {
    expect(read({ EstimateTime }).buses).toEqual([]);
  });

  it('reads loops as outbound, and 255 as unknown', () => {
    const directions = [0, 1, 2, 10, 255].map((Direction) => read({ Direction }).direction);
    expect(directions).toEqual([0, 1, 0, 0, undefined]);
  });

  it('puts a scheduled time just after midnight on the next day', () => {
    expect(read({ ScheduledTime: '00:10' }).nextDeparture).toBe(instant('00:10', '08'));
    expect(read({ ScheduledTime: '23:45' }).nextDeparture).toBe(instant('23:45'));
  });
});

describe('a vehicle row', () => {
  const bus = { RouteUID: 'R', PlateNumb: 'X', StopUID: 'A', GPSTime: time('08:00') };

  it.each([
    [{ DutyStatus: 0 }, true],
    [{ DutyStatus: 1, BusStatus: 3 }, true],
    [{ DutyStatus: 2 }, false],
    [{ BusStatus: 99 }, false],
  ])('with %o is on duty: %s', (fields, onDuty) => {
    expect(STOP_EVENTS.row.parse({ ...bus, ...fields }).onDuty).toBe(onDuty);
  });

  it('is no position without a fix', () => {
    const BusPosition = { PositionLat: 0, PositionLon: 0 };
    expect(POSITIONS.row.safeParse({ ...bus, BusPosition }).success).toBe(false);
  });
});

describe('alerts', () => {
  it('come from v3 in Tainan, and not at all in Kinmen', () => {
    expect(alertsQuery('Tainan').path).toBe('/v3/Bus/Alert/City/Tainan');
    expect(alertsQuery('InterCity').path).toBe('/v2/Bus/Alert/InterCity');
    expect(alertsQuery('KinmenCounty')).toBeUndefined();
  });

  it('name their stations', () => {
    const Scope = { Stations: [{ StationID: '2072', StationName: { Zh_tw: '市議會' } }] };
    expect(alertsQuery('Taipei').row.parse({ Title: 'x', Scope }).scope.stations).toEqual([
      '市議會',
    ]);
  });

  it('link only to web pages', () => {
    const urlOf = (AlertURL) => alertsQuery('Taipei').row.parse({ Title: 'x', AlertURL }).alert.url;
    expect(urlOf('https://example.org/a')).toBe('https://example.org/a');
    expect(urlOf('tel:123')).toBeUndefined();
  });
});

it('asks for all Taipei once its routes would take more than three calls', () => {
  expect(wholeIsCheaper(ESTIMATES, 75, 416)).toBe(false);
  expect(wholeIsCheaper(ESTIMATES, 76, 416)).toBe(true);
});
