import { describe, expect, it } from 'vitest';
import { patternThrough, serviceWith, tripWith } from '../testing/network.ts';
import { correctionsOf } from './corrections.ts';
import { firstRideAfter, lastOf, ridesOn } from './rides.ts';
import { at, clocksOf, corridorOf, legWith, THURSDAY } from './testing/corridor.ts';

const FRIDAY = '2027-01-08';
const trip = (departure, changes = {}) =>
  tripWith({ departure, offsets: [0, 10, 20, 70], ...changes });
const only = (weekday) => ({ service: serviceWith({ weekdays: 1 << weekday }) });

describe('ridesOn', () => {
  it('gives each trip its times at the two stops, soonest first', () => {
    const rides = ridesOn(THURSDAY, corridorOf(legWith({ trips: [trip(540), trip(480)] })));
    expect(clocksOf(rides)).toEqual(['08:10', '09:10']);
    expect(rides[0]).toMatchObject({ minutes: 60, departureEstimated: false });
  });

  it('marks an interpolated time', () => {
    const trips = [trip(480, { offsets: [0, null, null, 60] })];
    expect(ridesOn(THURSDAY, corridorOf(legWith({ trips })))).toMatchObject([
      { departsAt: at('08:20'), departureEstimated: true, arrivalEstimated: false },
    ]);
  });

  it('counts a coach just after midnight as the evening’s last', () => {
    const rides = ridesOn(THURSDAY, corridorOf(legWith({ trips: [trip(20), trip(480)] })));
    expect(lastOf(rides).departsAt).toBe(at('00:30', FRIDAY));
  });

  it('includes last night’s trip where it reaches the stop this morning', () => {
    const overnight = trip(23 * 60, { ...only(3), offsets: [0, 300, 310, 360] });
    expect(ridesOn(THURSDAY, corridorOf(legWith({ trips: [overnight] })))).toMatchObject([
      { departsAt: at('04:00'), date: '2027-01-06' },
    ]);
  });

  it('keeps a flagged trip, and says on its dates that it may not run', () => {
    const service = serviceWith({ doubtful: [[THURSDAY, THURSDAY]] });
    const corridor = corridorOf(legWith({ trips: [trip(480, { service })] }));
    expect(ridesOn(THURSDAY, corridor)).toMatchObject([{ mayNotRun: true }]);
    expect(ridesOn(FRIDAY, corridor)).toMatchObject([{ mayNotRun: false }]);
  });

  it('lists once a trip that both partners of a joint route list', () => {
    const pattern = { ...patternThrough('ABCD', 'partner'), subRouteId: 'main' };
    const trips = [480, 500].map((departure) => trip(departure, { patternId: 'partner' }));
    const corridor = corridorOf(legWith({ trips: [trip(480)] }), legWith({ pattern, trips }));
    expect(clocksOf(ridesOn(THURSDAY, corridor))).toEqual(['08:10', '08:30']);
  });

  it('gives a headway band one ride, which can be the last', () => {
    const band = { service: serviceWith(), start: 360, end: 1460, minMinutes: 10, maxMinutes: 15 };
    const rides = ridesOn(THURSDAY, corridorOf(legWith({ bands: [band], trips: [trip(1380)] })));
    expect(clocksOf(rides)).toEqual(['06:10', '23:10']);
    expect(lastOf(rides)).toMatchObject({ band, lastDepartsAt: at('00:30', FRIDAY) });
  });
});

describe('firstRideAfter', () => {
  it('skips days without service', () => {
    const corridor = corridorOf(legWith({ trips: [trip(600, only(0)), trip(480, only(0))] }));
    expect(firstRideAfter(THURSDAY, corridor).ride.departsAt).toBe(at('08:10', '2027-01-10'));
    expect(firstRideAfter(THURSDAY, corridorOf(legWith({})))).toBeUndefined();
  });
});

describe("the day's own timetable", () => {
  function listed(departures, { operatorId = 'a', letters = 'ABCD' } = {}) {
    const pattern = patternThrough(letters);
    const trips = departures.map((departure) =>
      pattern.calls.map((call) => ({
        ...call,
        minutes: (departure + call.runSeconds / 60) % 1440,
      })),
    );
    const listing = { date: THURSDAY, subRouteId: 'main', direction: 0, operatorId, trips };
    const partner = { ...patternThrough(letters, 'partner'), subRouteId: 'main' };
    return correctionsOf(listing, [partner, pattern]);
  }
  const standing = [trip(480, { operatorId: 'a' }), trip(600, { operatorId: 'b' })];
  const corridor = corridorOf(legWith({ trips: standing }));

  it("replaces that operator's trips on that date alone", () => {
    const corrections = listed([490, 1435]);
    expect(clocksOf(ridesOn(THURSDAY, corridor, corrections))).toEqual(['08:20', '10:10', '00:05']);
    expect(clocksOf(ridesOn(FRIDAY, corridor, corrections))).toEqual(['08:10', '10:10']);
  });

  it('replaces every trip once another company runs the route', () => {
    const corrections = listed([490], { operatorId: 'c' });
    expect(clocksOf(ridesOn(THURSDAY, corridor, corrections))).toEqual(['08:20']);
  });

  it('removes nothing when it is empty or names only unknown stops', () => {
    const corrections = [...listed([]), ...listed([490], { letters: 'XYZ' })];
    expect(clocksOf(ridesOn(THURSDAY, corridor, corrections))).toEqual(['08:10', '10:10']);
  });

  it('keeps times at their own stops when the route has gained one', () => {
    const corrections = listed([480], { letters: 'AXBCD' });
    expect(clocksOf(ridesOn(THURSDAY, corridor, corrections))).toEqual(['08:20', '10:10']);
  });

  it('leaves a flagged trip flagged', () => {
    const service = serviceWith({ doubtful: [[THURSDAY, THURSDAY]] });
    const flagged = corridorOf(legWith({ trips: [trip(480, { service })] }));
    const rides = ridesOn(THURSDAY, flagged, listed([480, 500]));
    expect(rides.map((ride) => ride.mayNotRun)).toEqual([true, false]);
  });
});
