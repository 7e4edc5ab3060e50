import { describe, expect, it } from 'vitest';
import { patternThrough, serviceWith, tripWith } from '../testing/network.ts';
import { formatClock } from '../time.ts';
import { dayKinds, footnotesFor, stopDay, waysThrough } from './index.ts';

const main = patternThrough('ABC');
const short = patternThrough('AB', 'short');
const waysAt = (order) =>
  waysThrough({ pattern: main, call: main.calls[order - 1] }, [
    main,
    short,
    patternThrough('CBA', 'back', 1),
  ]);
const scheduleWith = (parts) => ({ trips: [], bands: [], hours: [], ...parts });
const thursdayAt = (order, parts) =>
  stopDay('2027-01-07', waysAt(order), scheduleWith(parts), new Set());
const spanOf = ({ span }) => span && [span.first, span.last].map(formatClock);
const daily = { patternId: 'main', service: serviceWith() };

describe('stopDay', () => {
  it('lists every variant that can be boarded at the stop', () => {
    const trips = ['main', 'short', 'back'].map((patternId) => tripWith({ patternId }));
    const patternsAt = (order) => thursdayAt(order, { trips }).departures.map((d) => d.pattern.id);
    expect(patternsAt(1)).toEqual(['main', 'short']);
    expect(patternsAt(2)).toEqual(['main']);
  });

  it('takes the first and last bus from trips and bands together', () => {
    const parts = {
      trips: [tripWith({ departure: 10 })],
      bands: [{ ...daily, start: 330, end: 1320, minMinutes: 5, maxMinutes: 8 }],
    };
    expect(spanOf(thursdayAt(1, parts))).toEqual(['05:30', '00:10']);
    expect(thursdayAt(1, parts).estimated).toBe(false);
    expect(spanOf(thursdayAt(2, parts))).toEqual(['05:40', '00:20']);
    expect(thursdayAt(2, parts).estimated).toBe(true);
  });

  it('uses stated hours only where there is no timetable', () => {
    const hours = [{ ...daily, first: 300, last: 1380 }];
    expect(spanOf(thursdayAt(1, { hours }))).toEqual(['05:00', '23:00']);
    const sundays = tripWith({ service: serviceWith({ weekdays: 1 }) });
    expect(spanOf(thursdayAt(1, { hours, trips: [sundays] }))).toBeNull();
  });
});

describe('dayKinds', () => {
  const kindsOf = (...services) => {
    const trips = services.map((changes, index) =>
      tripWith({ departure: 480 + index, service: serviceWith(changes) }),
    );
    return dayKinds(waysAt(1), scheduleWith({ trips })).map(({ weekdays }) => weekdays.join(''));
  };

  it('groups the days that share a timetable', () => {
    expect(kindsOf({})).toEqual(['1234560']);
    expect(kindsOf({ weekdays: 0b0111110 })).toEqual(['12345', '60']);
    expect(kindsOf({ weekdays: 0b0111110 }, { weekdays: 0b0100000 })).toEqual(['1234', '5', '60']);
  });

  it('adds national holidays where they have their own, and ignores special days', () => {
    expect(kindsOf({ holidays: false })).toEqual(['1234560', '']);
    expect(kindsOf({ cancelled: [['2027-01-07', '2027-01-08']] })).toEqual(['1234560']);
  });
});

describe('footnotesFor', () => {
  it('marks other variants by their letter, or else by number', () => {
    const patterns = [main, patternThrough('ABC', 'partner'), patternThrough('AC', '1571A'), short];
    const marks = [...footnotesFor(patterns)].map(([id, { mark }]) => `${id} ${mark}`);
    expect(marks).toEqual(['1571A A', 'short 1']);
  });
});
