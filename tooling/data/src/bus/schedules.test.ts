import { patternsOfRoute, scheduleOfRoute } from '@lailo/network';
import { expect, test } from 'vitest';
import { build, busFiles } from '../testing/build.ts';
import { operator, sequence, stop, street, trip } from '../testing/records.ts';

async function scheduled(schedule, datasets = {}) {
  const { bundle, report } = await build(
    busFiles('InterCity', {
      StopOfRoute: [sequence('THB9', street('A'))],
      Schedule: [{ RouteUID: 'THB9', SubRouteUID: 'THB9', Direction: 0, ...schedule }],
      ...datasets,
    }),
  );
  const [{ calls }] = await patternsOfRoute(bundle, 'THB9');
  const runSeconds = calls.map((call) => call.runSeconds);
  return { ...(await scheduleOfRoute(bundle, 'THB9')), runSeconds, notes: report.notes };
}

test("a joint route's trip goes to the pattern with its stop ids, and keeps its operator", async () => {
  const StopOfRoute = [
    sequence('THB9', street('A'), { Operators: [operator('1', '甲客運')] }),
    sequence('THB9', street('B'), { Operators: [operator('2', '乙客運')] }),
  ];
  const Timetables = [trip({ B1: '08:00', B3: '08:10' }), trip({ C1: '09:00' })];
  const { trips, notes } = await scheduled({ OperatorID: '1', Timetables }, { StopOfRoute });
  expect(trips).toMatchObject([
    { patternId: 'THB9.0.2', operatorId: 'InterCity-1', departure: 480, offsets: [0, null, 10] },
  ]);
  expect(notes).toContain('THB9: trips at unknown stops: 1');
});

test('trips, bands and stated hours run on past midnight', async () => {
  const SubRoutes = [
    { SubRouteUID: 'THB9', Direction: 0, FirstBusTime: '0530', LastBusTime: '0010' },
  ];
  const { trips, bands, hours } = await scheduled(
    {
      Timetables: [trip({ A1: '23:50', A2: '23:58', A3: '00:07' })],
      Frequencys: [{ StartTime: '22:00', EndTime: '00:30', MinHeadwayMins: 0, MaxHeadwayMins: 20 }],
    },
    { Route: [{ RouteUID: 'THB9', RouteName: { Zh_tw: '9' }, SubRoutes }] },
  );
  expect(trips).toMatchObject([{ departure: 1430, offsets: [0, 8, 17] }]);
  expect(bands).toMatchObject([
    { start: 1320, end: 1470, minMinutes: 20, service: { weekdays: 0b1111111 } },
  ]);
  expect(hours).toMatchObject([{ first: 330, last: 1450, service: { weekdays: 0b0111110 } }]);
});

test('a special day of status 0 casts doubt and cancels nothing', async () => {
  const days = {
    ServiceDay: { Sunday: 1, Monday: 0, Saturday: 1 },
    SpecialDays: [
      { Dates: ['2026-10-24'], ServiceStatus: 0, Description: '國定假日停駛' },
      { Dates: ['2026-10-26'], ServiceStatus: 1 },
      { DatePeriod: { StartDate: '2027-02-04', EndDate: '2027-02-10' }, ServiceStatus: 2 },
    ],
  };
  const { trips } = await scheduled({ Timetables: [trip({ A1: '08:00' }, days)] });
  expect(trips[0].service).toEqual({
    weekdays: 0b1000001,
    holidays: null,
    doubtful: [['2026-10-24', '2026-10-24']],
    added: [['2026-10-26', '2026-10-26']],
    cancelled: [['2027-02-04', '2027-02-10']],
  });
});

test('run times follow the median trip, and share it out between untimed stops', async () => {
  const Timetables = ['08:06', '08:10', '08:40'].map((end) => trip({ A1: '08:00', A3: end }));
  expect((await scheduled({ Timetables })).runSeconds).toEqual([0, 300, 600]);
});

test('without a timetable, a freeway leg is much faster than a street', async () => {
  const stops = [...street('A'), stop('A4', '交流道', 41_000)];
  const { runSeconds } = await scheduled({}, { StopOfRoute: [sequence('THB9', stops)] });
  const [streetKmh, freewayKmh] = [
    3600 / runSeconds[2],
    (40 * 3600) / (runSeconds[3] - runSeconds[2]),
  ];
  expect(streetKmh).toSatisfy((speed) => speed > 12 && speed < 35);
  expect(freewayKmh).toSatisfy((speed) => speed > 55 && speed < 90);
});
