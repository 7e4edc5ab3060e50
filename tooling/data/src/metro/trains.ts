import { METRO_DATASETS, type MetroFeed } from '@lailo/tdx/static';
import { groupBy, minBy, type Direction, type Name, type Service } from '@lailo/transit';
import type { PatternDraft } from '../drafts.ts';
import type { Snapshot } from '../snapshot/snapshot.ts';
import { headsignOf } from './lines.ts';
import { minutesOf } from './timing.ts';

interface Departure {
  stationId: string;
  destinationId: string;
  /** Needed only on a circle, where both ways have one destination. */
  direction: Direction | null;
  express: boolean;
  service: Service;
  minutes: number;
}

interface Way {
  pattern: PatternDraft;
  headsign: Name;
  /** How long the ride to the destination takes. */
  seconds: number;
}

export interface TrainsDraft extends Way, Pick<Departure, 'express' | 'service'> {
  poleId: string;
  /** In order. Without a timetable, only the first and last. */
  departures: number[];
  timetabled: boolean;
}

/** The pattern that leads to the train's destination and runs on the least beyond it. */
function wayOf(train: Departure, feed: MetroFeed, patterns: PatternDraft[]): Way | undefined {
  const ways = patterns.flatMap((pattern) => {
    const poles = pattern.calls.map(({ pole }) => pole);
    const from = poles.findIndex(({ id }) => id === `${feed}-${train.stationId}`);
    const to = poles.findLastIndex(({ id }) => id === `${feed}-${train.destinationId}`);
    const otherWayRound = poles[0] === poles.at(-1) && pattern.direction !== (train.direction ?? 0);
    if (from < 0 || to <= from || otherWayRound) return [];
    const headsign = headsignOf(poles.slice(0, to + 1), pattern.direction);
    const seconds = pattern.runSeconds[to]! - pattern.runSeconds[from]!;
    return [{ pattern, headsign, seconds, beyond: poles.length - 1 - to }];
  });
  return minBy(ways, ({ beyond }) => beyond);
}

/** Where the two sources disagree on the last train, the earlier time strands nobody. */
function departuresOf(trains: [Departure, ...Departure[]], stated: readonly Departure[]): number[] {
  const [{ stationId, destinationId, service }] = trains;
  const same = stated.filter(
    (each) =>
      each.stationId === stationId &&
      each.destinationId === destinationId &&
      each.service.weekdays & service.weekdays,
  );
  const last = same.length > 0 ? Math.max(...same.map(minutesOf)) : Infinity;
  const times = trains.map((train) => Math.min(minutesOf(train), last));
  return [...new Set(times)].sort((a, b) => a - b);
}

/**
 * Each station's trains by destination and kind of day, the furthest destination of each direction
 * first. A timetable is preferred to the stated first and last trains, of which Kaohsiung's leave
 * out Fridays and Taoyuan's don't tell expresses apart.
 */
export function draftTrains(
  snapshot: Snapshot,
  feed: MetroFeed,
  patterns: PatternDraft[],
): TrainsDraft[] {
  const timetable = snapshot.rows(METRO_DATASETS.departures(feed)).flat();
  const timetabled = new Set(timetable.map(({ stationId }) => stationId));
  const stated = snapshot.rows(METRO_DATASETS.firstAndLast(feed)).flat();
  const groups = groupBy<Departure, string>(
    [...timetable, ...stated.filter(({ stationId }) => !timetabled.has(stationId))],
    ({ stationId, destinationId, direction, express, service }) =>
      [stationId, destinationId, direction, express, service.weekdays, service.holidays].join(),
  );

  return [...groups.values()]
    .flatMap((trains) => {
      const { stationId, destinationId, express, service } = trains[0];
      const poleId = `${feed}-${stationId}`;
      const way = wayOf(trains[0], feed, patterns);
      if (!way) {
        snapshot.notes.push(`${poleId}: trains to ${destinationId}, which no line leads to`);
        return [];
      }
      const departures = departuresOf(trains, stated);
      return {
        ...way,
        poleId,
        express,
        service,
        departures,
        timetabled: timetabled.has(stationId),
      };
    })
    .sort((a, b) => a.pattern.direction - b.pattern.direction || b.seconds - a.seconds);
}
