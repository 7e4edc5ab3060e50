import { describe, expect, test } from 'vitest';
import {
  bandsDuring,
  calendarDay,
  departuresDuring,
  formatClock,
  instantAt,
  runsOn,
  servicePeriod,
  timeAtCall,
} from './index.ts';
import { patternThrough, serviceWith, tripWith } from './testing/network.ts';

const WEEKDAYS = 0b0111110;
const THURSDAY = '2027-01-07';
const NEW_YEAR = '2027-01-01';
const holidays = new Set([NEW_YEAR]);
const pattern = patternThrough('ABCDE');

describe('runsOn', () => {
  test.each([
    ['weekday flags', { weekdays: WEEKDAYS }, THURSDAY, true],
    ['weekday flags on a Sunday', { weekdays: WEEKDAYS }, '2027-01-10', false],
    ['a holiday without a flag', { weekdays: WEEKDAYS }, NEW_YEAR, true],
    ['a holiday flag', { weekdays: WEEKDAYS, holidays: false }, NEW_YEAR, false],
    ['an added day', { weekdays: 0, added: [[THURSDAY, THURSDAY]] }, THURSDAY, true],
    ['a cancelled period', { cancelled: [[NEW_YEAR, THURSDAY]] }, THURSDAY, false],
    ['a doubtful day', { doubtful: [[THURSDAY, THURSDAY]] }, THURSDAY, true],
  ])('follows %s', (_, service, date, runs) => {
    expect(runsOn(serviceWith(service), calendarDay(date, holidays))).toBe(runs);
  });
});

describe('timeAtCall', () => {
  const times = (offsets) =>
    pattern.calls
      .map((call) => timeAtCall({ departure: 100, offsets }, pattern.calls, call.order))
      .map(({ minutes, estimated }) => (estimated ? `~${minutes}` : minutes));

  test('adds run times to a trip timed at its first stop only', () => {
    expect(times([0])).toEqual([100, '~110', '~120', '~130', '~140']);
  });

  test('interpolates between published times and extends beyond them', () => {
    expect(times([null, 0, null, 30])).toEqual(['~90', 100, '~115', 130, '~140']);
  });
});

test("lists last night's trip that is still on the road", () => {
  const wednesdayNight = tripWith({
    departure: 23 * 60 + 50,
    service: serviceWith({ weekdays: 1 << 3 }),
  });
  const smallHours = { from: instantAt(THURSDAY), to: instantAt(THURSDAY, 60) };
  const found = departuresDuring(smallHours, pattern, 4, [wednesdayNight], holidays);
  expect(found.map(({ at, date }) => [formatClock(at), date])).toEqual([['00:20', '2027-01-06']]);
});

test('puts a trip just after midnight at the end of the service day', () => {
  const trips = [30, 360].map((departure) => tripWith({ departure }));
  const found = departuresDuring(servicePeriod(THURSDAY), pattern, 1, trips, holidays);
  expect(found.map(({ at }) => formatClock(at))).toEqual(['06:00', '00:30']);
});

test('keeps a headway band in force past midnight', () => {
  const band = {
    patternId: 'main',
    operatorId: null,
    service: serviceWith(),
    start: 1320,
    end: 1470,
    minMinutes: 10,
    maxMinutes: 15,
  };
  const at = (minutes) => ({
    from: instantAt(THURSDAY, minutes),
    to: instantAt(THURSDAY, minutes + 1),
  });
  expect(bandsDuring(at(20), [band], holidays)).toHaveLength(1);
  expect(bandsDuring(at(40), [band], holidays)).toHaveLength(0);
});
