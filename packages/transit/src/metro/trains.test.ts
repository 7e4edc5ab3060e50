import { expect, test } from 'vitest';
import { instantAt, parseClock } from '../time.ts';
import { coversAt } from './short-turns.ts';
import { headwayAllDay, trainDayKinds } from './train-day.ts';
import { isLateEvening, lastTrainsLeft, trainOutlook } from './train-outlook.ts';

const days = (weekdays, holidays) => ({
  weekdays,
  holidays,
  added: [],
  cancelled: [],
  doubtful: [],
});
const DAILY = days(0b1111111, true);
const at = (clock) => instantAt('2027-01-07', parseClock(clock));

function timetabled(times, service = DAILY) {
  const departures = times.split(' ').map(parseClock);
  return { service, departures, first: departures[0], last: departures.at(-1), bands: [] };
}

const trains = timetabled('06:00 08:00 08:04 08:10 08:14 23:50 24:20');

test('a timetable gives the next train and the headway of the moment', () => {
  expect(trainOutlook(trains, at('07:59'))).toEqual({
    state: 'running',
    next: 480,
    headway: { minMinutes: 4, maxMinutes: 6 },
    minutesToLast: null,
  });
});

test('a longer run covers for a short one, unless the short one is the last to go', () => {
  const [early, late] = [timetabled('07:00 23:00'), timetabled('23:30 24:30')];
  expect(coversAt(at('23:50'), trains, early)).toBe(true);
  expect(coversAt(at('24:25'), trains, early)).toBe(false);
  expect(coversAt(at('08:00'), trains, late)).toBe(true);
  expect(coversAt(at('24:10'), trains, late)).toBe(false);
});

test("late in the evening, a station's last trains drop off as they leave", () => {
  const today = [trains, timetabled('07:00 23:00'), timetabled('06:00 24:05')];
  const left = ['23:50', '24:10', '24:30'].map((time) => lastTrainsLeft(today, at(time)));
  expect(left).toEqual([[1445, 1460], [1460], []]);
  const late = ['22:59', '23:00', '25:00', '05:00'].filter((time) => isLateEvening(at(time)));
  expect(late).toEqual(['23:00', '25:00']);
});

test('rush-hour extras have no headway between the rush hours', () => {
  expect(trainOutlook(trains, at('06:30'))).toMatchObject({ next: 480, headway: null });
  expect(trainOutlook(trains, at('08:05'))).toMatchObject({ next: 490, headway: null });
});

test("a last train after midnight is still tonight's", () => {
  expect(trainOutlook(trains, at('24:05'))).toMatchObject({ minutesToLast: 15 });
  expect(trainOutlook(trains, at('24:21')).state).toBe('ended');
  expect(trainOutlook(trains, at('05:00')).state).toBe('notStarted');
});

test('without a timetable, headways come from the published bands', () => {
  const bands = [
    { start: 420, end: 540, minMinutes: 2, maxMinutes: 4 },
    { start: 540, end: 1440, minMinutes: 4, maxMinutes: 10 },
  ];
  const banded = { first: 360, last: 1440, departures: [], bands };
  expect(trainOutlook(banded, at('09:00'))).toMatchObject({ next: null, headway: bands[1] });
  expect(headwayAllDay(banded)).toEqual({ minMinutes: 2, maxMinutes: 10 });
});

test('days with the same trains are one kind', () => {
  const kindsOf = (...all) => trainDayKinds(all).map(({ weekdays }) => weekdays.join(''));
  const working = timetabled('06:00 23:00', days(0b0111110, false));
  const daysOff = days(0b1000001, true);
  expect(kindsOf(working, timetabled('06:00 23:00', daysOff))).toEqual(['1234560']);
  expect(kindsOf(working, timetabled('06:30 23:00', daysOff))).toEqual(['12345', '60', '']);
});
