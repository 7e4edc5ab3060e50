import { instantAt, parseClock } from '../../time.ts';
import { lineOf, pairTimetable, Timetable, wayOf } from '../index.ts';

const TODAY = '2027-01-07';
export const YESTERDAY = '2027-01-06';

export const at = (time, date = TODAY) => instantAt(date, parseClock(time));

/** `calls` reads like `1000 08:00, 1020 08:10 cancelled, 3300 24:15`. */
export function train(trainNo, calls, { date = TODAY, ...summary } = {}) {
  const made = calls.split(', ').map((call) => {
    const [stationId, time, cancelled] = call.split(' ');
    return {
      stationId,
      arrival: at(time, date),
      departure: at(time, date),
      cancelled: !!cancelled,
    };
  });
  const terminus = made.at(-1).stationId;
  const usual = { kind: 'tra', type: 'local', chartered: false, facilities: [] };
  return {
    summary: { ...usual, trainNo, date, terminus, ...summary },
    way: wayOf(made),
    line: lineOf(made),
    calls: made,
  };
}

export function railway(trains, { time = '07:00', reports = [], notices = [], ...live } = {}) {
  const now = at(time);
  const byTrain = new Map(reports.map((report) => [report.trainNo, { at: now, ...report }]));
  return {
    now,
    timetable: new Timetable(TODAY, trains),
    fetchedAt: now,
    live: { at: now, reports: byTrain, ...live },
    notices,
  };
}

export function ask(trains, from, to, { tariffs = [], ...moment } = {}) {
  return pairTimetable(railway(trains, moment), { kind: 'tra', from, to }, tariffs);
}
