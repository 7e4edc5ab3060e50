import { describe, expect, it } from 'vitest';
import { RouteLayout, platesOffDuty, readVehicles } from './index.ts';
import { MAIN, NOW, at, iso, pattern, positionOf } from './testing/line.ts';

const layout = new RouteLayout([MAIN, pattern('S', 'D C2 B2 A', 1)]);
const bus = { routeId: 'R', subRouteId: 'S', direction: 0, plate: 'X', onDuty: true, at: NOW };
const betweenBAndC = { lat: 25.0151234567, lon: 121.5 };
const position = (fields) => ({ ...bus, ...betweenBAndC, ...fields });
const event = (fields) => ({ ...bus, stopId: 'B', sequence: 20, atStop: false, ...fields });
const read = (positions, events) => readVehicles(layout, positions, events, NOW);

describe('a vehicle', () => {
  it('joins its position to its last stop', () => {
    expect(read([position()], [event({ at: at('07:59') })])).toEqual([
      {
        routeId: 'R',
        direction: 0,
        patternId: 'S.0',
        plate: 'X',
        lat: 25.01512,
        lon: 121.5,
        nearStopOrder: 2,
        atStop: false,
        updatedAt: iso('08:00'),
      },
    ]);
  });

  it('is live on a fresh position however old its last stop event, and has left that stop', () => {
    expect(read([position()], [event({ at: at('07:07'), atStop: true })])).toMatchObject([
      { nearStopOrder: 2, atStop: false },
    ]);
  });

  it('goes by its position once its stop events have stalled, if it can have got there', () => {
    const leftA = (clock) => event({ stopId: 'A', sequence: 10, at: at(clock) });
    const pastC = position({ lat: 25.025 });
    expect(read([pastC], [leftA('07:48')])).toMatchObject([{ nearStopOrder: 3, atStop: false }]);
    expect(read([pastC], [leftA('07:57')])).toMatchObject([{ nearStopOrder: 1 }]);
    expect(read([position()], [leftA('07:48')])).toMatchObject([{ nearStopOrder: 1 }]);
  });

  it('stands at its stop when there is no position', () => {
    expect(read([], [event({ atStop: true })])).toMatchObject([
      { ...positionOf('B'), atStop: true },
    ]);
  });

  it('is placed by position when it has no stop event, or has turned round since', () => {
    expect(read([position()], [])).toMatchObject([{ nearStopOrder: 2, atStop: false }]);
    const turned = position({ direction: 1, ...positionOf('D') });
    expect(read([turned], [event({ at: at('07:40') })])).toMatchObject([
      { direction: 1, nearStopOrder: 1, atStop: true },
    ]);
  });

  it('is dropped when it lingers or is nowhere near the route', () => {
    expect(read([position({ at: at('06:10') })], [event({ at: at('06:05') })])).toEqual([]);
    expect(read([position({ lon: 121.6 })], [])).toEqual([]);
  });

  it('is off duty when the newer of its reports says so', () => {
    const [ended, earlier] = [position({ onDuty: false }), event({ at: at('07:59') })];
    expect(read([ended], [earlier])).toEqual([]);
    expect(platesOffDuty([ended, earlier], NOW)).toEqual(['X']);

    const [started, yesterday] = [position(), event({ onDuty: false, at: at('07:30') })];
    expect(read([started], [yesterday])).toHaveLength(1);
    expect(platesOffDuty([started, yesterday], NOW)).toEqual([]);
  });
});
