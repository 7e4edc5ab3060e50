import { allStations, findRoute, findStop, patternsOfRoute, scheduleOfRoute } from '@lailo/network';
import { expect, test } from 'vitest';
import { build, metroFiles } from '../testing/build.ts';
import { position } from '../testing/records.ts';

/** Stations a kilometre apart, numbered from `${LineID}1`. */
function line(LineID, names) {
  const Station = names.map((Zh_tw, index) => ({
    Sequence: index + 1,
    StationID: `${LineID}${index + 1}`,
    StationName: { Zh_tw },
    StationPosition: position(1000 * index),
  }));
  return {
    Station,
    Line: [{ LineID, LineName: { Zh_tw: `${LineID}線` } }],
    StationOfLine: [{ LineID, Stations: Station }],
  };
}

function train(LineID, DestinationStaionID, times, Direction = 0) {
  return Object.entries(times).map(([StationID, DepartureTime]) => ({
    LineID,
    RouteID: LineID,
    Direction,
    StationID,
    DestinationStaionID,
    Timetables: [{ DepartureTime }],
  }));
}

const stopIds = ({ calls }) => calls.map((call) => call.stopId);

test('a line runs both ways on its headways and stated hops', async () => {
  const hop = (FromStationID, ToStationID, StopTime) => ({
    FromStationID,
    ToStationID,
    RunTime: 100,
    StopTime,
  });
  const Headways = [{ StartTime: '06:30', EndTime: '00:00', MinHeadwayMins: 4, MaxHeadwayMins: 6 }];
  const { bundle } = await build(
    metroFiles('KRTC', {
      ...line('R', ['小港', '美麗島', '岡山']),
      Frequency: [{ RouteID: 'R', Headways }],
      S2STravelTime: [{ TravelTimes: [hop('R1', 'R2', 300), hop('R2', 'R3', 20)] }],
      StationTimeTable: ['06:00', '07:00'].flatMap((R1) => train('R', 'R3', { R1 })),
    }),
  );
  const [outward, back] = await patternsOfRoute(bundle, 'KRTC-R');
  const { trips, bands } = await scheduleOfRoute(bundle, 'KRTC-R');

  expect(await findRoute(bundle, 'KRTC-R')).toMatchObject({
    mode: 'metro',
    region: 'Kaohsiung',
    line: { code: 'R', colour: '#e20b65' },
  });
  expect(outward.calls.map((call) => call.runSeconds)).toEqual([0, 100, 220]);
  expect(stopIds(back)).toEqual(['KRTC-R3', 'KRTC-R2', 'KRTC-R1']);
  expect(bands).toMatchObject([{ start: 390, end: 1440 }, { patternId: back.id }]);
  expect(trips).toMatchObject([{ patternId: outward.id, departure: 360 }]);
});

test('an express calls only where it has a timetable', async () => {
  const StationTimeTable = train('A', 'A4', { A1: '23:55', A3: '00:04' });
  const { bundle } = await build(
    metroFiles('TYMC', { ...line('A', [...'甲乙丙丁']), StationTimeTable }),
  );
  const [express] = await patternsOfRoute(bundle, 'TYMC-A');
  expect(stopIds(express)).toEqual(['TYMC-A1', 'TYMC-A3', 'TYMC-A4']);
  expect(express.calls[1].runSeconds).toBe(9 * 60);
});

test('a circle returns to its start and says which way it goes', async () => {
  const StationTimeTable = train('C', 'C1', { C1: '06:30', C3: '06:32', C2: '06:34' }, 1);
  const { bundle } = await build(
    metroFiles('KLRT', { ...line('C', [...'甲乙丙']), StationTimeTable }),
  );
  const [circle] = await patternsOfRoute(bundle, 'KLRT-C');
  expect(stopIds(circle)).toEqual(['KLRT-C1', 'KLRT-C3', 'KLRT-C2', 'KLRT-C1']);
  expect(circle.headsign.zh).toBe('甲(逆行)');
});

test('an interchange between systems is one station', async () => {
  const { bundle } = await build(
    metroFiles('TRTC', line('O', ['三重', '菜寮'])),
    metroFiles('TYMC', line('A', ['三重站', '泰山站'])),
  );
  expect(await findStop(bundle, 'TYMC-A1')).toMatchObject({ id: 'TRTC-O1', kind: 'metro' });
  expect((await allStations(bundle)).map(({ id }) => id)).toEqual([
    'TRTC-O1',
    'TRTC-O2',
    'TYMC-A2',
  ]);
});
