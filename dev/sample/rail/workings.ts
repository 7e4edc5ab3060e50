import { formatMinutes, parseClock } from '@lailo/transit';
import type { Service } from './services.ts';
import type { SampleStation } from './stations.ts';

const TAIPEI = '1000';

/** A call, in minutes after the first. */
export interface TimedCall {
  station: SampleStation;
  minute: number;
}

export interface Working {
  number: number;
  ends: { StartingStationID: string; EndingStationID: string };
  StopTimes: object[];
}

export function callsOf({ calls }: Service, stations: SampleStation[]): SampleStation[] {
  return stations.filter(({ name }) => calls?.split(' ').includes(name.Zh_tw) ?? true);
}

function working(number: number, start: number, calls: TimedCall[]): Working {
  const last = calls.length - 1;
  return {
    number,
    ends: { StartingStationID: calls[0]!.station.id, EndingStationID: calls[last]!.station.id },
    StopTimes: calls.map(({ station, minute }, index) => ({
      StopSequence: index + 1,
      StationID: station.id,
      StationName: station.name,
      ArrivalTime: formatMinutes(start + minute - (index > 0 ? 1 : 0)),
      DepartureTime: formatMinutes(start + minute),
    })),
  };
}

/** A service's trains of one day, out and back. */
export function workingsOf({ numbers, leaves }: Service, outward: TimedCall[]): Working[] {
  const [first, last, every] = [parseClock(leaves[0])!, parseClock(leaves[1])!, leaves[2]];
  const toTaipei = outward.find(({ station }) => station.id === TAIPEI)?.minute ?? 0;
  const length = outward.at(-1)!.minute;
  const back = outward.map((call) => ({ ...call, minute: length - call.minute })).reverse();

  return Array.from({ length: Math.floor((last - first) / every) + 1 }, (_, index) => {
    const [number, start] = [numbers[0] + index * numbers[1], first + index * every - toTaipei];
    return [working(number, start, outward), working(number + 1, start, back)];
  }).flat();
}
