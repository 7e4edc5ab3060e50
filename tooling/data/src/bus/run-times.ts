import { groupBy, uniqueBy, type LatLon } from '@lailo/transit';
import { timedCalls, type TripTimes } from '@lailo/transit/timetable';
import type { PatternDraft, Pole } from '../drafts.ts';
import { runningTotals, sum } from '../numbers.ts';

export type IsUrban = (place: LatLon) => boolean;

const URBAN_STOPS_PER_CELL = 8;

/** Tells town from country by the number of stop names in each square of about a kilometre. */
export function urbanAreas(poles: readonly Pick<Pole, 'name' | 'lat' | 'lon'>[]): IsUrban {
  const cellOf = ({ lat, lon }: LatLon): number =>
    Math.round(lat * 100) * 1e5 + Math.round(lon * 100);
  const urban = new Set<number>();
  for (const [cell, within] of groupBy(poles, cellOf)) {
    if (uniqueBy(within, (pole) => pole.name.zh).length >= URBAN_STOPS_PER_CELL) urban.add(cell);
  }
  return (place) => urban.has(cellOf(place));
}

/** A bus gains speed the longer it goes without a stop: streets, then main roads, then freeway. */
const STREET_METRES = 800;
const ROAD_METRES = 3500;
const FREEWAY_KMH = 68;
const URBAN = { dwellSeconds: 15, streetKmh: 20, roadKmh: 30 };
const RURAL = { dwellSeconds: 5, streetKmh: 38, roadKmh: 42 };

function estimateSeconds(metres: number, urban: boolean): number {
  const { dwellSeconds, streetKmh, roadKmh } = urban ? URBAN : RURAL;
  const street = Math.min(metres, STREET_METRES);
  const road = Math.min(metres - street, ROAD_METRES);
  const freeway = metres - street - road;
  return dwellSeconds + 3.6 * (street / streetKmh + road / roadKmh + freeway / FREEWAY_KMH);
}

/** The one of median length among the trips that time the most calls. */
function typicalOffsets(trips: readonly TripTimes[]): TripTimes['offsets'] {
  const minutesOf = (trip: TripTimes): number => trip.offsets.at(-1) ?? 0;
  const moving = trips.filter((trip) => minutesOf(trip) > 0);
  const most = Math.max(...moving.map(timedCalls));
  const fullest = moving
    .filter((trip) => timedCalls(trip) === most)
    .sort((a, b) => minutesOf(a) - minutesOf(b));
  return fullest[fullest.length >> 1]?.offsets ?? [];
}

/** Seconds from the first call to each: estimated from distance, then scaled to any timetable. */
export function runSecondsOf(
  { calls, course, trips }: Pick<PatternDraft, 'calls' | 'course' | 'trips'>,
  isUrban: IsUrban,
): number[] {
  const legs = course.legMetres.map((metres, index) =>
    index === 0 ? 0 : estimateSeconds(metres, isUrban(calls[index]!.pole)),
  );
  const timed = typicalOffsets(trips).flatMap((minutes, index) =>
    minutes === null ? [] : [{ index, seconds: minutes * 60 }],
  );
  timed.slice(1).forEach((to, at) => {
    const from = timed[at]!;
    const scale = (to.seconds - from.seconds) / sum(legs.slice(from.index + 1, to.index + 1));
    for (let index = from.index + 1; index <= to.index; index++) legs[index]! *= scale;
  });
  return runningTotals(legs);
}
