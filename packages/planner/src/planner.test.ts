import { cellsBetween } from '@lailo/transit/plan';
import { describe, expect, test } from 'vitest';
import { DAILY, THURSDAY, line, outlines, plan, stopAt } from './testing/town.ts';

const [A, B, C, D] = ['A', 'B', 'C', 'D'].map((id, index) => stopAt(id, index * 5000));
const clock = (iso) => iso.slice(8, 16);
const rideOf = ([itinerary]) => itinerary.legs.find((leg) => leg.mode !== 'walk');

describe('the itineraries offered', () => {
  test('are the fastest, the one with fewest transfers and the one with least walking', () => {
    const [nearA, nearD] = [stopAt('a', 500), stopAt('d', 15_300)];
    const found = plan(
      [
        line('express', [nearA, B], { every: [4] }),
        line('link', [B, nearD], { every: [4] }),
        line('direct', [nearA, D], { every: [4], hop: 45 }),
        line('door', [A, C], { every: [4], hop: 25 }),
        line('step', [C, D], { every: [4], hop: 20 }),
      ],
      A,
      D,
    );
    expect(outlines(found).sort()).toEqual(['door step', 'walk direct', 'walk express link walk']);
    expect(found[0]).toMatchObject({ totalMin: 39, walkMin: 13, transfers: 1 });
  });

  test('join the routes that share a leg, but not a much slower one', () => {
    const found = plan(
      [
        line('307', [A, B], { every: [6] }),
        line('262', [A, B, C], { every: [12] }),
        line('tour', [A, C, B], { every: [6], hop: 30 }),
      ],
      A,
      B,
    );
    expect(outlines(found)).toEqual(['307/262']);
    expect(rideOf(found)).toMatchObject({ basis: 'headway', headwayMin: 4, estimated: true });
  });

  test("don't join a route that would miss the connection", () => {
    const lines = [
      line('early', [A, B], { at: ['08:05'] }),
      line('late', [A, B], { at: ['08:12'] }),
      line('onward', [B, C], { at: ['08:20'] }),
    ];
    expect(outlines(plan(lines, A, C))).toEqual(['early onward']);
  });

  test('are only a walk where a ride would gain nothing', () => {
    const corner = stopAt('corner', 350);
    expect(outlines(plan([line('1', [A, corner], { every: [4], hop: 1 })], A, corner))).toEqual([
      'walk',
    ]);
  });

  test('have no ride of one stop to catch what stops a short walk away', () => {
    const next = stopAt('next', 300);
    const lines = [
      line('hop', [A, next], { every: [2], hop: 1 }),
      line('main', [next, B], { every: [6] }),
    ];
    expect(outlines(plan(lines, A, B))).toEqual(['walk main']);
  });

  test('put a city bus before a freeway coach down the same street', () => {
    const coach = line('1550', [A, B], { at: ['08:02'], mode: 'coach', road: 'freeway' });
    expect(outlines(plan([coach, line('505', [A, B], { every: [8] })], A, B))[0]).toBe('505');
  });

  test('have a few stops on a freeway coach only where nothing else goes', () => {
    const far = stopAt('far', 80_000);
    const coach = line('1550', [A, B, far], { at: ['08:02'], mode: 'coach', road: 'freeway' });
    const bus = line('505', [A, B], { every: [20], hop: 20 });
    expect(outlines(plan([coach, bus], A, B))).toEqual(['505']);
    expect(outlines(plan([coach], A, B))).toEqual(['1550']);
  });

  test("don't ride far away and back to save a little", () => {
    const away = stopAt('away', 0, 20_000);
    const lines = [line('out', [A, away], { every: [4] }), line('back', [away, B], { every: [4] })];
    const direct = line('direct', [A, B], { every: [20], hop: 35 });
    expect(outlines(plan([...lines, direct], A, B))).toEqual(['direct']);
    expect(outlines(plan(lines, A, B))).toEqual(['out back']);
  });

  test('cross the harbour by ferry, or round it once that has stopped, and never on foot', () => {
    const gushan = { ...A, lat: 22.6205, lon: 120.27 };
    const cijin = { ...B, lat: 22.613, lon: 120.2695 };
    const barriers = cellsBetween({ lat: 22.617, lon: 120.24 }, { lat: 22.617, lon: 120.3 });
    const tunnel = line('tunnel', [gushan, cijin], { every: [20, '06:00', '27:00'], hop: 50 });
    const piers = [
      { ...C, kind: 'ferry', lat: 22.6197, lon: 120.2701 },
      { ...D, kind: 'ferry', lat: 22.6139, lon: 120.2697 },
    ];
    const ferry = line('ferry', piers, { mode: 'ferry', every: [10, '05:00', '26:00'], hop: 7 });
    const lines = [tunnel, ferry];
    const byDay = plan(lines, gushan, cijin, '08:00', { barriers });
    expect(outlines(byDay)).toEqual(['walk ferry walk']);
    expect(rideOf(byDay)).toMatchObject({
      mode: 'bus',
      options: [{ mode: 'ferry' }],
      estimated: true,
    });
    expect(outlines(plan(lines, gushan, cijin, '02:15', { barriers }))).toEqual(['tunnel']);
  });

  test('take six rides if need be, and are none where seven are', () => {
    const stops = Array.from({ length: 8 }, (_, index) => stopAt(`s${index}`, index * 5000));
    const lines = stops
      .slice(1)
      .map((stop, index) => line(`${index}`, [stops[index], stop], { every: [10] }));
    expect(outlines(plan(lines, stops[0], stops[6]))).toEqual(['0 1 2 3 4 5']);
    expect(plan(lines, stops[0], stops[7])).toEqual([]);
  });
});

describe('common sense', () => {
  test('walks the last half hour rather than wait three for a bus', () => {
    const near = stopAt('near', 7000);
    const main = line('main', [A, B], { at: ['08:10'] });
    const onward = (time) => line('rare', [B, near], { at: [time], hop: 4 });
    expect(outlines(plan([main, onward('11:30')], A, near))).toEqual(['main walk']);
    expect(outlines(plan([main, onward('08:45')], A, near))).toEqual(['main rare']);
  });

  test('changes where two routes meet, and not further on to come back', () => {
    const village = stopAt('village', 5000, 9000);
    const lines = [
      line('in', [A, B, C], { at: ['08:10'] }),
      line('out', [C, B, village], { at: ['08:45'] }),
    ];
    expect(plan(lines, A, village)[0].legs.map((leg) => leg.toStop)).toEqual(['B', 'village']);
  });

  test('gives no ride a time that its timetable states but no bus can keep', () => {
    const valley = Array.from({ length: 21 }, (_, index) => stopAt(`v${index}`, index * 1000));
    const lines = [line('1', valley, { at: ['08:10'], offsets: valley.map((_, at) => at >> 3) })];
    expect(rideOf(plan(lines, valley[0], valley[20]))).toMatchObject({
      durationMin: 17,
      estimated: true,
    });
  });

  describe('a ride to the next county and back', () => {
    const away = stopAt('away', 0, 40_000);
    const detour = [
      [A, away],
      [away, B],
    ].map((stops, way) => line(`way${way}`, stops, { every: [20, '06:00', '26:00'], hop: 50 }));
    const marked = (found) => outlines(found).map((each, at) => [each, !!found[at].lastResort]);

    test('is a last resort, after a later bus that goes straight there', () => {
      expect(marked(plan([...detour, line('direct', [A, B], { at: ['15:00'] })], A, B))).toEqual([
        ['direct', false],
        ['way0 way1', true],
      ]);
    });

    test('is left out where it gains under an hour', () => {
      const lines = [...detour, line('direct', [A, B], { at: ['10:40'] })];
      expect(marked(plan(lines, A, B))).toEqual([['direct', false]]);
    });

    test('gives way to the morning where it would run past midnight', () => {
      const lines = [...detour, line('direct', [A, B], { at: ['07:00'] })];
      expect(marked(plan(lines, A, B, '22:30'))).toEqual([['direct', false]]);
    });
  });
});

describe('a ride', () => {
  test('keeps to boarding rules', () => {
    const boarding = { A: 'boardOnly', B: 'boardOnly', C: 'alightOnly', D: 'alightOnly' };
    const lines = [line('coach', [A, B, C, D], { every: [20], mode: 'coach', boarding })];
    expect([plan(lines, A, B), plan(lines, C, D)]).toEqual([[], []]);
    expect(outlines(plan(lines, B, C))).toEqual(['coach']);
  });

  test('is exact only where both of its times are published', () => {
    const lines = [line('1', [A, B, C], { at: ['08:30'], offsets: [0, null, 30] })];
    expect(rideOf(plan(lines, A, C))).toMatchObject({ estimated: false, durationMin: 30 });
    expect(rideOf(plan(lines, A, B))).toMatchObject({ estimated: true, durationMin: 15 });
  });

  test('is left until its connection needs it', () => {
    const lines = [
      line('feeder', [A, B], { every: [10] }),
      line('rare', [B, C], { at: ['11:00'] }),
    ];
    expect(clock(plan(lines, A, C)[0].depTime)).toBe('07T10:43');
  });

  test("allows for the walk between two operators' platforms", () => {
    const [west, hub, east] = [A, B, C].map((stop) => ({ ...stop, kind: 'metro' }));
    const change = (operator) => {
      const lines = [
        line('BL', [west, hub], { mode: 'metro', every: [6] }),
        line('Y', [hub, east], { mode: 'metro', every: [6], operator }),
      ];
      return plan(lines, west, east)[0].totalMin;
    };
    expect(change('another') - change(undefined)).toBe(5);
  });
});

describe('days and nights', () => {
  const night = line('night', [A, B, C], { at: ['06:00', '23:30', '23:55'] });

  test("yesterday's last trip is caught after midnight, and marked", () => {
    const ride = rideOf(plan([night], B, C, '00:01'));
    expect([clock(ride.depTime), ride.last]).toEqual(['07T00:05', true]);
    expect(rideOf(plan([night], A, C, '23:20')).last).toBe(false);
  });

  test.each([
    ['23:56', '08T06:00'],
    ['02:00', '07T06:00'],
  ])('at %s the first trip of the morning is given', (time, leaves) => {
    expect(clock(rideOf(plan([night], A, C, time)).depTime)).toBe(leaves);
  });

  test('nobody is sent out at night to wait for the morning on the way', () => {
    const onward = line('onward', [C, D], { at: ['05:30', '07:00'] });
    expect(plan([night, onward], A, D, '23:20').map(({ depTime }) => clock(depTime))).toEqual([
      '08T05:58',
    ]);
  });

  test("a metro's first trains set out along the line, and serve only what lies ahead", () => {
    const metro = line('R', [A, B, C, D], { mode: 'metro', every: [20] });
    const firstTrains = Object.entries({ A: [360], B: [370], C: [362, 380] }).map(
      ([poleId, departures]) => ({ patternId: 'R', poleId, service: DAILY, departures }),
    );
    const firstFrom = (stop) => rideOf(plan([metro], stop, D, '05:30', { firstTrains })).depTime;
    expect([B, C].map(firstFrom).map(clock)).toEqual(['07T06:10', '07T06:02']);
  });

  test('a weekday route rests at weekends and on holidays', () => {
    const service = { ...DAILY, weekdays: 0b0111110, holidays: false };
    const lines = [line('commuter', [A, B], { at: ['08:30'], service })];
    expect(clock(rideOf(plan(lines, A, B)).depTime)).toBe('07T08:30');
    expect(clock(rideOf(plan(lines, A, B, '08:00', { holidays: [THURSDAY] })).depTime)).toBe(
      '08T08:30',
    );
    expect(plan(lines, A, B, '08:00', { date: '2027-01-09' })).toEqual([]);
  });
});

describe('where the schedule is missing', () => {
  test('a bus comes back once it has reached its end', () => {
    const lines = [
      line('out', [A, B, C], { routeId: '1', at: ['08:10'] }),
      line('back', [C, B, A], { routeId: '1', direction: 1 }),
    ];
    const ride = rideOf(plan(lines, C, A));
    expect([clock(ride.depTime), ride.estimated]).toEqual(['07T08:30', true]);
  });

  test("a variant that its route's schedule leaves out is not offered", () => {
    const lines = [
      line('main', [A, B], { routeId: '1', every: [10] }),
      line('long', [A, B, C], { routeId: '1' }),
    ];
    expect(plan(lines, A, C)).toEqual([]);
  });

  test('a daytime service is assumed, and no headway is claimed for it', () => {
    const lines = [line('五福幹線', [A, B])];
    expect(rideOf(plan(lines, A, B))).toMatchObject({
      basis: 'assumed',
      estimated: true,
      headwayMin: undefined,
    });
    expect(clock(rideOf(plan(lines, A, B, '23:00')).depTime)).toBe('08T06:00');
  });

  test.each([
    ['24(假日停駛)', 1],
    ['8042(假日延駛台南機場)', 1],
    ['24A(平日停駛)', 0],
    ['T516(預約)', 0],
    ['測試路線', 0],
  ])('on a Thursday the name %s gives %i', (name, count) => {
    expect(plan([line(name, [A, B])], A, B)).toHaveLength(count);
  });
});
