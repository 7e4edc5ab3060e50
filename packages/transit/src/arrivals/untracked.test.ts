import { describe, expect, it } from 'vitest';
import { DAILY, MAIN, SUNDAYS, at, band, etaAt, iso, pattern, row, trip } from './testing/line.ts';

describe('a call that the feed reports no bus for', () => {
  it.each(['skipped', 'ended', 'dayOff'])('says %s, and never last bus', (state) => {
    const eta = etaAt('B', [row('B', { state, seconds: 30, last: true })]);
    expect(eta).toMatchObject({ status: 'noService', reason: state, seconds: null });
  });

  it('is served while any sub-route still runs', () => {
    const rows = [row('B', { subRouteId: 'T', state: 'ended' }), row('B', { subRouteId: 'S' })];
    expect(etaAt('B', rows, { patterns: [MAIN, pattern('T', 'B C')] }).status).toBe('notDeparted');
  });

  it('keeps a forecast apart from a tracked bus', () => {
    const eta = etaAt('B', [row('B', { state: 'notDeparted', seconds: 900 })]);
    expect(eta).toMatchObject({ status: 'notDeparted', seconds: 900 });
  });

  it("prefers the feed's next departure to the timetable's", () => {
    const eta = etaAt('A', [row('A', { nextDeparture: at('08:20') })], { trips: [trip('09:10')] });
    expect(eta.scheduled).toEqual({ at: iso('08:20'), estimated: false, last: false });
  });

  it("gives the morning's first bus while the feed still speaks of last night", () => {
    const now = at('04:30');
    const eta = etaAt('A', [row('A', { state: 'ended', at: now })], {
      now,
      trips: [trip('05:30')],
    });
    expect(eta).toMatchObject({ status: 'notDeparted', scheduled: { at: iso('05:30') } });
  });
});

describe('a call behind a bus', () => {
  const rows = [row('A'), row('B'), row('C'), row('D', { seconds: 240 })];

  it('has been passed just now, and later shows the next departure', () => {
    const trips = [trip('07:49'), trip('09:00')];
    expect(etaAt('C', rows, { trips }).status).toBe('passed');
    expect(etaAt('B', rows, { trips })).toMatchObject({
      status: 'notDeparted',
      scheduled: { at: iso('09:05') },
    });
  });

  it('stays passed when none is coming', () => {
    expect(etaAt('A', rows, { trips: [trip('07:49')] }).status).toBe('passed');
    expect(etaAt('A', rows.slice(3)).status).toBe('passed');
  });

  it('is not passed by a bus that has yet to get there', () => {
    expect(etaAt('C', [row('C'), row('D', { seconds: 900 })]).status).toBe('notDeparted');
  });
});

describe('a route without rows', () => {
  it('shows the next departure at each call, published or estimated', () => {
    const trips = [trip('07:52', { offsets: [0, null, 12] }), trip('08:30')];
    expect(etaAt('A', [], { trips })).toMatchObject({
      status: 'notDeparted',
      updatedAt: iso('08:00'),
      scheduled: { at: iso('08:30'), estimated: false, last: true },
    });
    const scheduled = (stop) => etaAt(stop, [], { trips }).scheduled;
    expect(scheduled('C')).toEqual({ at: iso('08:04'), estimated: false, last: false });
    expect(scheduled('D')).toEqual({ at: iso('08:09'), estimated: true, last: false });
  });

  it("counts a bus after midnight as tonight's last", () => {
    const eta = etaAt('A', [], { now: at('23:50'), trips: [trip('06:00'), trip('00:30')] });
    expect(eta.scheduled).toMatchObject({ at: iso('00:30', '2027-01-08'), last: true });
  });

  it("keeps last night's coach that is still on the road", () => {
    const trips = [trip('23:30', { offsets: [0, 10, 20, 300] })];
    expect(etaAt('D', [], { now: at('04:00'), trips }).scheduled.at).toBe(iso('04:30'));
  });

  it('shows the first departure of a headway band or of stated hours', () => {
    const hours = [{ patternId: MAIN.id, service: DAILY, first: 9 * 60, last: 22 * 60 }];
    expect(etaAt('B', [], { hours }).scheduled).toMatchObject({ at: iso('09:05'), last: false });
    const bands = [band('06:00', '07:00'), band('17:00', '19:00')];
    expect(etaAt('A', [], { bands }).scheduled.at).toBe(iso('17:00'));
  });

  it.each([
    ['within a headway band', { bands: [band('06:00', '09:00'), band('09:00', '22:00')] }],
    ['without a timetable', {}],
  ])('claims nothing %s', (_, schedule) => {
    const { status, seconds, scheduled } = etaAt('B', [], schedule);
    expect({ status, seconds, scheduled }).toEqual({ status: 'normal', seconds: null });
  });

  it('has ended, or has the day off, by its timetable', () => {
    expect(etaAt('B', [], { trips: [trip('06:00')] }).reason).toBe('ended');
    expect(etaAt('B', [], { trips: [trip('09:00', { service: SUNDAYS })] }).reason).toBe('dayOff');
  });
});
