import { describe, expect, it } from 'vitest';
import { patternThrough, tripWith } from '../testing/network.ts';
import { ARMED, CITY, at, fired, iso, paced, ride } from './testing/ride.ts';

/** Coaches leave A at 08:00, 08:20 and 08:40. From C to D is two and a half hours of freeway. */
const MINUTES = [0, 10, 20, 170, 180];
const line = {
  ...CITY,
  route: { id: 'route', mode: 'coach' },
  patterns: [paced(patternThrough('ABCDE'), MINUTES)],
  schedule: {
    ...CITY.schedule,
    trips: [480, 500, 520].map((departure) => tripWith({ departure, offsets: MINUTES })),
  },
};

describe('boarding a tapped departure', () => {
  const tapped = (minute) =>
    ride({ type: 'board', stopId: 'C', leadMin: 10, departure: iso(minute) }, { line });

  it('works from the timetable when nothing is live', () => {
    const rider = tapped(40);
    expect(rider.poll(29.9)).toMatchObject(ARMED);
    expect(rider.wait(30)).toMatchObject(
      fired({ minutes: 10, basis: 'scheduled', lastBus: false }),
    );
  });

  it("knows the day's final departure", () => {
    expect(tapped(60).wait(50)).toMatchObject(fired({ lastBus: true }));
  });

  it('lets the coach before it go by, then follows its own as it runs late', () => {
    const rider = tapped(40);
    rider.poll(18, { eta: { seconds: 240, plate: 'EARLIER' }, buses: [['EARLIER', 2]] });
    rider.poll(23, { eta: { status: 'passed' }, buses: [['EARLIER', 3]] });
    rider.poll(25, { eta: { seconds: 1080, plate: 'OURS' }, buses: [['OURS', 1]] });
    const late = rider.poll(32, { eta: { seconds: 1380, plate: 'OURS' }, buses: [['OURS', 1]] });
    expect(late).toMatchObject({ ...ARMED, plate: 'OURS', basis: 'live', fireAt: at(45) });
  });

  it('follows a coach that has a position but no estimate', () => {
    const state = tapped(40).poll(26, { buses: [['OURS', 1]] });
    expect(state).toMatchObject({ ...ARMED, plate: 'OURS', dueAt: at(46) });
  });

  it('does not mistake the next departure for an untracked one', () => {
    const rider = tapped(40);
    rider.poll(29, { eta: { seconds: 31 * 60, plate: 'LATER' } });
    expect(rider.wait(30)).toMatchObject(fired({ basis: 'scheduled' }));
  });
});

describe('alighting about ten minutes before', () => {
  const riding = (wish) =>
    ride({ type: 'alight', boardStopId: 'A', stopId: 'D', leadMin: 10, ...wish }, { line });
  const onFreeway = (share) => [['OURS', 3, { lat: 25.002 + share / 1000 }]];

  it('goes by the estimate, not by two stops', () => {
    const rider = riding({ plate: 'OURS' });
    expect(rider.poll(20, { buses: onFreeway(0) })).toMatchObject({ ...ARMED, stops: 1 });
    const state = rider.poll(140, { eta: { seconds: 590, plate: 'OURS' }, buses: onFreeway(0.8) });
    expect(state).toMatchObject(fired({ minutes: 9, basis: 'live' }));
  });

  it("goes by position where the estimate is another coach's", () => {
    const rider = riding({ plate: 'OURS' });
    const state = rider.poll(200, { eta: { seconds: 60, plate: 'AHEAD' }, buses: onFreeway(0.9) });
    expect(state).toMatchObject({ ...ARMED, fireAt: at(205) });
  });

  it('goes by the timetable when nothing is live, however long the ride', () => {
    const rider = riding({ departure: iso(40) });
    expect(rider.poll(199)).toMatchObject(ARMED);
    expect(rider.wait(200)).toMatchObject(fired({ minutes: 10, basis: 'scheduled' }));
  });

  it('finds the tapped coach once it has set out', () => {
    const rider = riding({ departure: iso(20) });
    expect(rider.poll(10, { buses: [['EARLIER', 2]] }).plate).toBeUndefined();
    expect(
      rider.poll(22, {
        buses: [
          ['EARLIER', 3],
          ['OURS', 1],
        ],
      }).plate,
    ).toBe('OURS');
  });
});
