import { uniqueBy } from '@lailo/transit';
import type { SampleFiles } from '../part.ts';
import { CANCELLED_TRAINS, TRA_SERVICES, TRA_TYPES, type TraService } from './services.ts';
import { TRA_LINES, type SampleStation } from './stations.ts';
import { callsOf, workingsOf } from './workings.ts';

function stretch(from: string, to: string): SampleStation[] {
  for (const line of Object.values(TRA_LINES)) {
    const names = line.map(({ name }) => name.Zh_tw);
    const [start, end] = [names.indexOf(from), names.indexOf(to)];
    if (start < 0 || end < 0) continue;
    return start < end ? line.slice(start, end + 1) : line.slice(end, start + 1).reverse();
  }
  throw new Error(`No line joins ${from} and ${to}.`);
}

/** Every station on the way, with kilometres counted from the first. */
function courseVia(names: string[]): SampleStation[] {
  const course: SampleStation[] = [];
  names.slice(1).forEach((name, index) => {
    const stations = stretch(names[index]!, name);
    const before = course.pop()?.km ?? 0;
    for (const station of stations) {
      course.push({ ...station, km: before + Math.abs(station.km - stations[0]!.km) });
    }
  });
  return course;
}

function timetablesOf(service: TraService): object[] {
  const [TrainTypeCode, typeName] = TRA_TYPES[service.type];
  const calls = callsOf(service, courseVia(service.via.split(' '))).map((station) => ({
    station,
    minute: Math.round(station.km * service.minutesPerKm),
  }));
  return workingsOf(service, calls).map(({ number, ends, StopTimes }) => ({
    TrainInfo: {
      TrainNo: String(number),
      TrainTypeCode,
      TrainTypeName: { Zh_tw: typeName },
      ...ends,
      ...Object.fromEntries((service.has ?? []).map((facility) => [`${facility}Flag`, 1])),
      SuspendedFlag: Number(CANCELLED_TRAINS.includes(String(number))),
      Note: `每日行駛。${service.note ?? ''}`,
    },
    StopTimes,
  }));
}

const TRACK_WORK = {
  AlertID: 'pingxi-track-work',
  Title: '平溪線午後軌道養護，部分班次停駛',
  Description: `${CANCELLED_TRAINS.join('、')} 次停駛，請改搭前後班次。`,
  Status: 2,
  Level: 3,
  Scope: { Stations: TRA_LINES.PX.slice(1).map(({ id }) => ({ StationID: id })) },
};

export function traFiles(): SampleFiles {
  return {
    'tdx/v3/Rail/TRA/Station.json.gz': {
      Stations: uniqueBy(Object.values(TRA_LINES).flat(), ({ id }) => id).map((station) => ({
        StationID: station.id,
        StationName: station.name,
        StationPosition: { PositionLat: station.lat, PositionLon: station.lon },
        StationClass: station.grade,
      })),
    },
    'tdx/v3/Rail/TRA/StationOfLine.json.gz': {
      StationOfLines: Object.entries(TRA_LINES).map(([LineID, stations]) => ({
        LineID,
        Stations: stations.map(({ id, km }) => ({ StationID: id, CumulativeDistance: km })),
      })),
    },
    'tdx/v3/Rail/TRA/DailyTrainTimetable/Today.json.gz': {
      TrainTimetables: TRA_SERVICES.flatMap(timetablesOf),
    },
    'tdx/v3/Rail/TRA/Alert.json.gz': { Alerts: [TRACK_WORK] },
  };
}
