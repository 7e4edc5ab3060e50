import { describe, expect, it } from 'vitest';
import { DAILY, MAIN, at, band, etaAt, iso, pattern, row, trip } from './testing/line.ts';

describe('a tracked bus', () => {
  it("counts from the source's own time", () => {
    expect(etaAt('B', [row('B', { seconds: 290, plate: 'X', at: at('07:59') })])).toEqual({
      routeId: 'R',
      direction: 0,
      stopId: 'B',
      seconds: 290,
      plate: 'X',
      status: 'normal',
      updatedAt: iso('07:59'),
    });
  });

  it('can be zero seconds away', () => {
    expect(etaAt('B', [row('B', { seconds: 0 })]).seconds).toBe(0);
  });

  it.each([
    ['lingers', { seconds: 3000, at: at('07:50') }],
    ['is long overdue', { seconds: 30, at: at('07:56') }],
    ['comes from the future', { seconds: 30, at: at('09:00') }],
  ])('is dropped when its row %s', (_, fields) => {
    expect(etaAt('B', [row('B', fields)]).seconds).toBeNull();
  });

  it('is dropped when a newer row of its sub-route says that no bus is coming', () => {
    const rows = [
      row('B', { subRouteId: 'S', seconds: 59, plate: 'X', at: at('07:59') }),
      row('B', { subRouteId: 'S' }),
    ];
    expect(etaAt('B', rows).seconds).toBeNull();
  });

  it('is the soonest of several sub-routes, with the one after it on the same clock', () => {
    const patterns = [MAIN, pattern('T', 'B C'), pattern('U', 'A B')];
    const rows = [
      row('B', { subRouteId: 'S', seconds: 600, plate: 'X', at: at('07:59') }),
      row('B', { subRouteId: 'T', seconds: 120, plate: 'Y' }),
      row('B', { subRouteId: 'U', state: 'ended' }),
    ];
    expect(etaAt('B', rows, { patterns })).toMatchObject({
      seconds: 120,
      plate: 'Y',
      patternId: 'T.0',
      following: { seconds: 540, plate: 'X', patternId: 'S.0' },
    });
  });

  it('does not follow itself', () => {
    const bus = { seconds: 120, plate: 'X', last: false };
    const buses = [bus, bus, { ...bus, seconds: 700, plate: 'Y' }];
    expect(etaAt('B', [row('B', { state: 'running', buses })]).following.plate).toBe('Y');
  });
});

describe('the last bus', () => {
  const statusAtC = (rows, schedule) => etaAt('C', rows, schedule).status;

  it("goes by the feed's flag", () => {
    expect(statusAtC([row('C', { seconds: 60, last: true })])).toBe('lastBus');
  });

  it("is not a variant's last while the route has a later departure", () => {
    const schedule = { patterns: [MAIN, pattern('T', 'B C')], trips: [trip('21:00')] };
    const rows = [
      row('C', { subRouteId: 'T', seconds: 60, last: true }),
      row('C', { subRouteId: 'S' }),
    ];
    expect(statusAtC(rows, schedule)).toBe('normal');
  });

  it("is the one that fits today's final departure", () => {
    const rows = [row('C', { seconds: 300 })];
    expect(statusAtC(rows, { trips: [trip('07:00'), trip('07:55')] })).toBe('lastBus');
    expect(statusAtC(rows, { bands: [band('06:00', '07:55')] })).toBe('lastBus');
    expect(statusAtC(rows, { trips: [trip('07:55'), trip('08:15')] })).toBe('normal');
  });

  it('is the hindmost once the first stop says that the last has gone', () => {
    const rows = [row('A', { state: 'ended' }), row('C', { seconds: 60 })];
    expect(statusAtC(rows)).toBe('lastBus');
    expect(statusAtC([...rows, row('B', { seconds: 240 })])).toBe('normal');
  });

  it('is known on the way back while it is still on the way out', () => {
    const patterns = [MAIN, pattern('S', 'E F', 1)];
    const trips = [trip('07:50')];
    const statusAtF = (rows, more = []) =>
      etaAt('F', rows, { patterns, trips: [...trips, ...more] }).status;
    const turning = [
      row('D', { seconds: 60 }),
      row('E', { seconds: 120 }),
      row('F', { seconds: 420 }),
    ];
    const closed = [row('A', { state: 'ended' }), ...turning];
    expect(statusAtF(closed)).toBe('lastBus');
    expect(statusAtF([row('A'), ...turning])).toBe('normal');
    expect(statusAtF([...closed, row('B', { seconds: 200 })])).toBe('normal');
    expect(statusAtF(closed, [trip('09:00', { patternId: 'S.1' })])).toBe('normal');
  });

  it('is known on the way back before it has set out', () => {
    const patterns = [MAIN, pattern('S', 'E F', 1)];
    const statusAtF = (estimates, ...clocks) => {
      const rows = [...'ABCDEF'].map((stop, index) => row(stop, { seconds: estimates[index] }));
      return etaAt('F', rows, { patterns, trips: clocks.map((clock) => trip(clock)) }).status;
    };
    const waiting = [180, 480, 780, 1080, 1140, 1440];
    expect(statusAtF(waiting, '08:03')).toBe('lastBus');
    expect(statusAtF(waiting, '08:03', '08:20')).toBe('normal');
    // Another bus is ahead of it, whether or not the waiting one has estimates down the line.
    expect(statusAtF([180, 480, 780, 60, 120, 420], '08:03')).toBe('normal');
    expect(statusAtF([60, undefined, undefined, 60, 120, 420], '08:01')).toBe('normal');
  });

  it('is not a late one with another behind it', () => {
    const rows = [
      row('A', { seconds: 200 }),
      row('B', { seconds: 30 }),
      row('C', { seconds: 330 }),
    ];
    expect(statusAtC(rows, { trips: [trip('07:45'), trip('07:55')] })).toBe('normal');
  });

  it('is not guessed from stated hours alone', () => {
    const hours = [{ patternId: MAIN.id, service: DAILY, first: 6 * 60, last: 8 * 60 - 5 }];
    expect(statusAtC([row('C', { seconds: 300 })], { hours })).toBe('normal');
  });

  it('is not one that runs hours after the timetable ends', () => {
    expect(statusAtC([row('C', { seconds: 60 })], { trips: [trip('05:00')] })).toBe('normal');
  });
});
