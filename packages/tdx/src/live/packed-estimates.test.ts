import fc from 'fast-check';
import { expect, it } from 'vitest';
import { RowReader, readRows } from '../rows.ts';
import { ESTIMATES, PACKED_ESTIMATES, unpackEstimates } from './index.ts';

const time = fc.constantFrom('2027-01-07T08:00:00+08:00', '2027-01-07T08:04:59.5+08:00');
const bus = { PlateNumb: fc.string(), EstimateTime: fc.nat(600), IsLastBus: fc.boolean() };
const row = fc.record(
  {
    ...bus,
    RouteUID: fc.constantFrom('A', 'B'),
    SubRouteUID: fc.string(),
    Direction: fc.constantFrom(0, 1, 2, 255),
    StopUID: fc.string(),
    StopSequence: fc.nat(3),
    StopStatus: fc.nat(5),
    NextBusTime: time,
    Estimates: fc.array(fc.record(bus, { requiredKeys: [] })),
    UpdateTime: time,
  },
  { requiredKeys: ['RouteUID', 'StopUID', 'UpdateTime'] },
);

const byRoute = (reports) => reports.toSorted((a, b) => a.routeId.localeCompare(b.routeId));

it('keeps one pack for each route, deflated or not, and loses nothing', () => {
  fc.assert(
    fc.property(fc.array(row, { maxLength: 60, size: 'max' }), (rows) => {
      const packed = new RowReader(PACKED_ESTIMATES).add(rows).finish();
      expect(packed).toHaveLength(new Set(rows.map(({ RouteUID }) => RouteUID)).size);
      expect(byRoute(packed.flatMap(unpackEstimates))).toEqual(
        byRoute(readRows(rows, ESTIMATES.row)),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});
