import { expect, it } from 'vitest';
import { MAIN, etasOf, pattern, row } from './testing/line.ts';

const timed = (rows, patterns) =>
  etasOf(rows, { patterns })
    .filter(({ seconds }) => seconds !== null)
    .map(({ direction, stopId, visit, seconds }) => ({ direction, stopId, visit, seconds }));

it("tells a loop's two visits apart by sequence", () => {
  const rows = [row('B', { sequence: 40, seconds: 660 }), row('B', { sequence: 20, seconds: 60 })];
  expect(timed(rows, [pattern('S', 'A B C B A')])).toEqual([
    { direction: 0, stopId: 'B', seconds: 60 },
    { direction: 0, stopId: 'B', visit: 2, seconds: 660 },
  ]);
});

it('goes by the pole when the bus is still heading the other way', () => {
  const rows = [row('C2', { direction: 0, seconds: 500 })];
  expect(timed(rows, [MAIN, pattern('S', 'D C2 A', 1)])).toEqual([
    { direction: 1, stopId: 'C2', seconds: 500 },
  ]);
});

it('lets the direction decide at a terminus that both directions share', () => {
  const rows = [row('D', { direction: 1, seconds: 500 })];
  expect(timed(rows, [MAIN, pattern('S', 'D C2 A', 1)])).toEqual([
    { direction: 1, stopId: 'D', seconds: 500 },
  ]);
});

it("joins a joint route's poles at the stop, under the first pattern's id", () => {
  const patterns = [MAIN, pattern('S', 'A9 B9 C9 D9', 0, 'S.0.2')];
  const rows = [
    row('B', { subRouteId: 'S', seconds: 800 }),
    row('B9', { subRouteId: 'S', seconds: 90 }),
  ];
  const etas = etasOf(rows, { patterns });
  expect(etas.map(({ stopId }) => stopId)).toEqual(['A', 'B', 'C', 'D']);
  expect(etas[1]).toMatchObject({ seconds: 90, patternId: 'S.0.2', following: { seconds: 800 } });
});

it('leaves out a pole that is newer than the bundle', () => {
  expect(timed([row('Z', { seconds: 60 })], [MAIN])).toEqual([]);
});
