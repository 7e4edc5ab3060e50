import type { SampleFiles } from '../part.ts';
import { THSR_SERVICES, type Service } from './services.ts';
import { THSR_LINE } from './stations.ts';
import { callsOf, workingsOf } from './workings.ts';

const MINUTES_PER_KM = 0.225;
const MINUTES_PER_CALL = 6;

/** The standard fare from Taipei to each station, negative to the north. */
const FARES_FROM_TAIPEI = [-40, 0, 40, 160, 290, 430, 700, 820, 930, 1080, 1350, 1490];

function timetablesOf(service: Service): object[] {
  const calls = callsOf(service, THSR_LINE).map((station, index) => ({
    station,
    minute: Math.round(station.km * MINUTES_PER_KM) + index * MINUTES_PER_CALL,
  }));
  return workingsOf(service, calls).map(({ number, ends, StopTimes }) => ({
    DailyTrainInfo: { TrainNo: String(number).padStart(4, '0'), ...ends },
    StopTimes,
  }));
}

function faresFrom(standard: number): object[] {
  const roundDown = (price: number): number => price - (price % 5);
  const byCabin = [standard, Math.round(standard * 0.15 + 20) * 10, roundDown(standard * 0.97)];
  return byCabin.flatMap((price, index) => [
    { TicketType: 1, FareClass: 1, CabinClass: index + 1, Price: price },
    { TicketType: 1, FareClass: 9, CabinClass: index + 1, Price: roundDown(price / 2) },
  ]);
}

export function thsrFiles(): SampleFiles {
  return {
    'tdx/v2/Rail/THSR/Station.json.gz': THSR_LINE.map(({ id, name, lat, lon }) => ({
      StationID: id,
      StationName: name,
      StationPosition: { PositionLat: lat, PositionLon: lon },
    })),
    'tdx/v2/Rail/THSR/DailyTimetable/Today.json.gz': THSR_SERVICES.flatMap(timetablesOf),
    'tdx/v2/Rail/THSR/ODFare.json.gz': THSR_LINE.flatMap((origin, from) =>
      THSR_LINE.map((destination, to) => ({
        OriginStationID: origin.id,
        DestinationStationID: destination.id,
        Fares: faresFrom(Math.abs(FARES_FROM_TAIPEI[to]! - FARES_FROM_TAIPEI[from]!)),
      })).filter((_, to) => to !== from),
    ),
  };
}
