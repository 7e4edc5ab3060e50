import type { MetroDeparture, MetroHop } from '@lailo/tdx/static';
import { MINUTES_PER_DAY } from '@lailo/transit';
import type { TripDraft } from '../drafts.ts';
import { runningTotals, sum } from '../numbers.ts';
import type { Working } from './workings.ts';

/** No metro starts this early, so an earlier train belongs to the evening before. */
const NIGHT_ENDS_MINUTES = 3 * 60;
/** A longer dwell is the layover at a terminus. */
const LONGEST_DWELL_SECONDS = 60;
const LONGEST_HOP_MINUTES = 20;
const SAMPLED_TRAINS = 8;
const FALLBACK_METRES_PER_SECOND = 7;

export function minutesOf({ minutes }: Pick<MetroDeparture, 'minutes'>): number {
  return minutes < NIGHT_ENDS_MINUTES ? minutes + MINUTES_PER_DAY : minutes;
}

function departuresFrom(working: Working, stationId: string | undefined): MetroDeparture[] {
  return working.departures.filter((departure) => departure.stationId === stationId);
}

/** Kaohsiung's weekday headways begin half an hour after its first train, unlike its weekends'. */
function isWithinHeadways({ bands }: Working, { service, departure }: TripDraft): boolean {
  const sameDay = bands.filter(
    (band) =>
      band.service.weekdays & service.weekdays || (band.service.holidays && service.holidays),
  );
  return (
    sameDay.some(({ start }) => start <= departure) && sameDay.some(({ end }) => departure <= end)
  );
}

/** The trains from the first station, less those in the hours that headways cover. */
export function tripsOf(working: Working, operatorId: string): TripDraft[] {
  return departuresFrom(working, working.stationIds[0])
    .map((train) => ({
      operatorId,
      service: train.service,
      departure: minutesOf(train),
      offsets: [0],
    }))
    .filter((trip) => !isWithinHeadways(working, trip));
}

/** Trains join the line all day but leave it at its end, so the last ones pair up in order. */
function timetabledSeconds(working: Working, ends: readonly string[]): number | undefined {
  const weekdays = working.departures[0]?.service.weekdays;
  const [leaving = [], next = []] = ends.map((stationId) =>
    departuresFrom(working, stationId)
      .filter((train) => train.service.weekdays === weekdays)
      .map(minutesOf)
      .sort((a, b) => b - a)
      .slice(0, SAMPLED_TRAINS),
  );
  const hops = leaving.slice(0, next.length).map((minutes, index) => next[index]! - minutes);
  const pairUp = hops.length > 0 && hops.every((hop) => hop > 0 && hop <= LONGEST_HOP_MINUTES);
  return pairUp ? (60 * sum(hops)) / hops.length : undefined;
}

/** Hops are often listed one way only, and on a circle both the short way and the long. */
function statedSeconds(hops: readonly MetroHop[], ends: readonly string[]): number | undefined {
  const seconds = hops
    .filter(({ from, to }) => from !== to && ends.includes(from) && ends.includes(to))
    .map(
      (hop) => hop.runSeconds + (hop.dwellSeconds > LONGEST_DWELL_SECONDS ? 0 : hop.dwellSeconds),
    );
  return seconds.length > 0 ? Math.min(...seconds) : undefined;
}

/** Seconds from the first station to each, by the stated hops or by the timetable. */
export function metroRunSeconds(
  working: Working,
  hops: readonly MetroHop[],
  legMetres: readonly number[],
): number[] {
  const legs = legMetres.slice(1).map((metres, index) => {
    const ends = working.stationIds.slice(index, index + 2);
    const [stated, timetabled] = [statedSeconds(hops, ends), timetabledSeconds(working, ends)];
    const guessed = metres / FALLBACK_METRES_PER_SECOND;
    return { stated: stated ?? timetabled ?? guessed, timetabled: timetabled ?? stated ?? guessed };
  });
  const stated = legs.map((leg) => leg.stated);
  const timetabled = legs.map((leg) => leg.timetabled);
  // Both err on the slow side: Kaohsiung rounds hops up, and Taipei's late trains wait for
  // connections. Only hops without a dwell, as Taoyuan's are, come out too fast.
  const trustStated = hops.some((hop) => hop.dwellSeconds > 0) && sum(stated) < sum(timetabled);
  return runningTotals([0, ...(trustStated ? stated : timetabled)]);
}
