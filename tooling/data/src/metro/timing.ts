import type { MetroDeparture, MetroHop } from '@lailo/tdx/static';
import { MINUTES_PER_DAY } from '@lailo/transit';
import type { TripDraft } from '../drafts.ts';
import { runningTotals } from '../numbers.ts';
import type { Working } from './workings.ts';

/** No metro starts this early, so an earlier train belongs to the evening before. */
const NIGHT_ENDS_MINUTES = 3 * 60;
/** A longer dwell is the layover at a terminus. */
const LONGEST_DWELL_SECONDS = 60;
const LONGEST_HOP_MINUTES = 20;
const FALLBACK_METRES_PER_SECOND = 7;

function minutesOf({ minutes }: MetroDeparture): number {
  return minutes < NIGHT_ENDS_MINUTES ? minutes + MINUTES_PER_DAY : minutes;
}

function departuresFrom(working: Working, stationId: string | undefined): MetroDeparture[] {
  return working.departures.filter((departure) => departure.stationId === stationId);
}

/** The trains from the first station, less those in the hours that headways cover. */
export function tripsOf(working: Working, operatorId: string): TripDraft[] {
  const start = Math.min(...working.bands.map((band) => band.start));
  const end = Math.max(...working.bands.map((band) => band.end));
  return departuresFrom(working, working.stationIds[0])
    .map((train) => ({
      operatorId,
      service: train.service,
      departure: minutesOf(train),
      offsets: [0],
    }))
    .filter(({ departure }) => departure < start || departure > end);
}

/** Hops are often listed one way only, and on a circle both the short way and the long. */
function publishedSeconds(hops: readonly MetroHop[], ends: readonly string[]): number | undefined {
  const seconds = hops
    .filter(({ from, to }) => from !== to && ends.includes(from) && ends.includes(to))
    .map(
      (hop) => hop.runSeconds + (hop.dwellSeconds > LONGEST_DWELL_SECONDS ? 0 : hop.dwellSeconds),
    );
  return seconds.length > 0 ? Math.min(...seconds) : undefined;
}

/** The day's last train runs the whole way, so its times show how long each hop takes. */
function lastTrainSeconds(working: Working, [from, to]: readonly string[]): number | undefined {
  const lastAt = (id: string | undefined): number =>
    Math.max(...departuresFrom(working, id).map(minutesOf));
  const minutes = lastAt(to) - lastAt(from);
  return minutes > 0 && minutes <= LONGEST_HOP_MINUTES ? minutes * 60 : undefined;
}

export function metroRunSeconds(
  working: Working,
  hops: readonly MetroHop[],
  legMetres: readonly number[],
): number[] {
  const legs = legMetres.map((metres, index) => {
    if (index === 0) return 0;
    const ends = working.stationIds.slice(index - 1, index + 1);
    return (
      publishedSeconds(hops, ends) ??
      lastTrainSeconds(working, ends) ??
      metres / FALLBACK_METRES_PER_SECOND
    );
  });
  return runningTotals(legs);
}
