import { distanceMetres } from '@lailo/transit';
import { fail } from '../notation.ts';
import type { MetroLine, MetroStation } from './system-file.ts';

export const STOP_SECONDS = 25;
const BRAKING_SECONDS = 35;
const METRES_PER_SECOND = 16;

interface MetroCall extends MetroStation {
  /** From the station before. */
  runSeconds: number;
  /** From the first station. */
  minutes: number;
}

/** A route of a line, in one direction. */
export interface Working {
  line: MetroLine;
  keys: { LineNo: string; LineID: string; RouteID: string; Direction: number };
  calls: MetroCall[];
  origin: MetroCall;
  terminus: MetroCall;
}

function callsAt(stations: MetroStation[]): MetroCall[] {
  let seconds = 0;
  return stations.map((station, index) => {
    const previous = stations[index - 1];
    if (!previous) return { ...station, runSeconds: 0, minutes: 0 };
    const runSeconds =
      BRAKING_SECONDS + Math.round(distanceMetres(previous, station) / METRES_PER_SECOND);
    seconds += runSeconds + STOP_SECONDS;
    return { ...station, runSeconds, minutes: Math.round(seconds / 60) };
  });
}

export function workingsOf(line: MetroLine): Working[] {
  return line.routes.flatMap(({ id, stations }) =>
    [stations, stations.toReversed()].map(callsAt).map((calls, Direction) => {
      const [origin, terminus] = [calls[0], calls.at(-1)];
      if (!origin || !terminus) fail(`no stations on metro route ${id}`);
      const keys = { LineNo: line.id, LineID: line.id, RouteID: id, Direction };
      return { line, keys, calls, origin, terminus };
    }),
  );
}
