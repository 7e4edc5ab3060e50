import { describe, expect, it } from 'vitest';
import { readRows } from '../rows.ts';
import { dailyTimetables, routeFares } from './index.ts';

describe('routeFares', () => {
  const query = routeFares('THB1610');
  const ends = [{ StopID: '1', Sequence: 4 }, { StopID: '2' }];
  const record = { RouteID: '1610', SubRouteID: '161001', OperatorID: '34', IsForAllSubRoutes: 0 };

  it('asks by the bare route ID', () => {
    expect(query.filter).toBe("RouteID eq '1610'");
  });

  it('reads stage fares, without passes or tickets that are not sold', () => {
    const Fares = [
      { FareName: '全票_原價_四排座', TicketType: 1, FareClass: 1, Price: 290 },
      { FareName: '半票_不分時段_三排座', TicketType: 1, FareClass: 10, Price: 182 },
      { TicketType: 1, FareClass: 2, Price: -1 },
      { TicketType: 5, FareClass: 1, Price: 1200 },
    ];
    const StageFares = [
      { Direction: 0, OriginStage: ends[0], DestinationStage: ends[1], Fares },
      {},
    ];
    expect(readRows([{ ...record, StageFares }], query.row)).toEqual([
      {
        subRouteId: 'THB161001',
        operatorId: 'InterCity-34',
        stages: [
          {
            direction: 0,
            from: { stopId: 'THB1', sequence: 4 },
            to: { stopId: 'THB2', sequence: null },
            fares: [
              { rider: 'adult', kind: 'single', terms: ['原價', '四排座'], price: 290 },
              { rider: 'half', kind: 'single', terms: ['三排座'], price: 182 },
            ],
          },
        ],
      },
    ]);
  });

  it('reads stop-to-stop fares that hold for the whole route', () => {
    const Fares = [{ TicketType: 3, FareClass: 4, Price: 12 }];
    const ODFares = [{ Direction: 1, OriginStop: ends[0], DestinationStop: ends[1], Fares }];
    expect(readRows([{ ...record, IsForAllSubRoutes: 1, ODFares }], query.row)).toMatchObject([
      { subRouteId: null, stages: [{ direction: 1, fares: [{ rider: 'senior', kind: 'card' }] }] },
    ]);
  });
});

describe('dailyTimetables', () => {
  it("keeps a trip's start and its published times, in order", () => {
    const time = (StopSequence, DepartureTime, TimeType) => ({
      StopUID: `THB${StopSequence}`,
      StopSequence,
      DepartureTime,
      TimeType,
    });
    const record = {
      BusDate: '2027-01-07T00:00:00+08:00',
      RouteUID: 'THB1916',
      SubRouteUID: 'THB191602',
      Direction: 1,
      Timetables: [{ StopTimes: [time(3, '01:05', 1), time(1, '23:50', 0), time(2, '00:10', 0)] }],
    };
    expect(readRows([record], dailyTimetables(['THB1916']).row)).toMatchObject([
      {
        date: '2027-01-07',
        operatorId: null,
        trips: [
          [
            { stopId: 'THB1', minutes: 1430 },
            { stopId: 'THB3', minutes: 65 },
          ],
        ],
      },
    ]);
  });
});
