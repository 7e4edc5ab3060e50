import { uniqueBy } from '@lailo/transit';
import { positionOf, wktPoints } from '../notation.ts';
import type { SampleFiles } from '../part.ts';
import { firstLastRecords, frequencyRecords, travelTimeRecord } from './service-records.ts';
import { readSystem, type MetroLine, type MetroStation } from './system-file.ts';
import { workingsOf, type Working } from './workings.ts';

const SYSTEMS = ['TRTC', 'NTMC', 'NTDLRT', 'NTALRT', 'TYMC', 'TMRT', 'KRTC', 'KLRT'];

function lineKeys({ id, name }: MetroLine): object {
  return { LineNo: id, LineID: id, LineName: name };
}

function routeKeys({ keys, origin: { name: from }, terminus: { name: to } }: Working): object {
  return {
    ...keys,
    RouteName: { Zh_tw: `${from.Zh_tw}－${to.Zh_tw}`, En: `${from.En} - ${to.En}` },
  };
}

function inOrder(stations: MetroStation[]): object[] {
  return stations.map(({ id, name }, index) => ({
    Sequence: index + 1,
    StationID: id,
    StationName: name,
  }));
}

function resourcesOf(code: string): Record<string, object[]> {
  const system = readSystem(code);
  const { lines } = system;
  const workings = lines.flatMap(workingsOf);
  const outbound = workings.filter(({ keys }) => keys.Direction === 0);
  return {
    Station: lines
      .flatMap(({ stations }) => stations)
      .map((station) => ({
        StationUID: `${code}-${station.id}`,
        StationID: station.id,
        StationName: station.name,
        StationPosition: positionOf(station),
      })),
    Line: lines.map((line) => ({ ...lineKeys(line), LineColor: line.colour, IsBranch: false })),
    Shape: lines.map((line) => ({
      ...lineKeys(line),
      Geometry: `MULTILINESTRING(${line.routes.map(({ stations }) => wktPoints(stations)).join()})`,
    })),
    StationOfLine: lines.map((line) => ({ ...lineKeys(line), Stations: inOrder(line.stations) })),
    Route: workings.map((working) => ({
      ...routeKeys(working),
      StartStationID: working.origin.id,
      StartStationName: working.origin.name,
      EndStationID: working.terminus.id,
      EndStationName: working.terminus.name,
      TravelTime: working.terminus.minutes,
    })),
    StationOfRoute: workings.map((working) => ({
      ...routeKeys(working),
      Stations: inOrder(working.calls),
    })),
    S2STravelTime: outbound.map(travelTimeRecord),
    Frequency: outbound.flatMap(frequencyRecords),
    FirstLastTimetable: uniqueBy(
      workings.flatMap(firstLastRecords),
      (record) => `${record.StationID} ${record.TripHeadSign} ${record.TrainType}`,
    ),
  };
}

export function metroFiles(): SampleFiles {
  return Object.fromEntries(
    SYSTEMS.flatMap((code) =>
      Object.entries(resourcesOf(code))
        .filter(([, records]) => records.length > 0)
        .map(([resource, records]) => [`tdx/v2/Rail/Metro/${resource}/${code}.json.gz`, records]),
    ),
  );
}
