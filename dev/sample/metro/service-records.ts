import { formatMinutes } from '@lailo/transit';
import { HEADWAY_DAYS, bandsOf, hoursOf, serviceDay } from '../services.ts';
import { STOP_SECONDS, type Working } from './workings.ts';

const PEAKS_START = ['07:00', '17:00'];

export function travelTimeRecord({ keys: { Direction, ...keys }, calls }: Working): object {
  return {
    ...keys,
    TravelTimes: calls.slice(1).map((to, index) => ({
      Sequence: index + 1,
      FromStationID: calls[index]?.id,
      FromStationName: calls[index]?.name,
      ToStationID: to.id,
      ToStationName: to.name,
      RunTime: to.runSeconds,
      StopTime: index === 0 ? 0 : STOP_SECONDS,
    })),
  };
}

export function frequencyRecords({ keys: { Direction, ...keys }, line }: Working): object[] {
  const { first, last } = hoursOf(line.headways);
  return HEADWAY_DAYS.map((days) => ({
    ...keys,
    ServiceDay: {
      ServiceTag: days === 'weekdays' ? '平日' : '假日',
      ...serviceDay(days, Boolean),
      NationalHolidays: days === 'weekends',
    },
    OperationTime: { StartTime: formatMinutes(first), EndTime: formatMinutes(last) },
    Headways: bandsOf(line.headways, days).map((band) => ({
      PeakFlag: days === 'weekdays' && PEAKS_START.includes(band.StartTime) ? '1' : '0',
      ...band,
    })),
  }));
}

/** Trains start the day from several stations at once, so none waits long for its first. */
const FIRST_TRAINS_APART = 8;
const EXPRESS_TRAIN_TYPE = 2;

function headsignOf({ keys, origin, terminus }: Working): string {
  if (origin.id !== terminus.id) return `往${terminus.name.Zh_tw}`;
  return keys.Direction === 0 ? '順行方向' : '逆行方向';
}

export function firstLastRecords(working: Working): Record<string, unknown>[] {
  const { line, keys, calls, terminus } = working;
  const { first, last } = hoursOf(line.headways);
  return calls.slice(0, -1).map(({ id, name, minutes }) => ({
    LineNo: line.id,
    LineID: line.id,
    StationID: id,
    StationName: name,
    TripHeadSign: headsignOf(working),
    DestinationStaionID: terminus.id,
    DestinationStationName: terminus.name,
    TrainType: line.expresses.includes(keys.RouteID) ? EXPRESS_TRAIN_TYPE : 0,
    FirstTrainTime: formatMinutes(first + (minutes % FIRST_TRAINS_APART)),
    LastTrainTime: formatMinutes(last + minutes),
    ServiceDay: { ...serviceDay('daily', Boolean), NationalHolidays: true },
  }));
}
