import { nationalSnapshotDir } from '@lailo/dev/stack/index.ts';
import { DAY, dateOf, formatClock, formatMinutes, groupBy, instantAt } from '@lailo/transit';
import { arrivalOf, ridesDuring } from '@lailo/transit/coach';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findCorridor } from './index.ts';
import { sharedNetwork } from './testing/bundle.ts';
import { claimOn, readRawRuns, referenceRuns, referenceWays } from './testing/reference.ts';

const [THURSDAY, SUNDAY, HOLIDAY] = ['2027-01-07', '2027-01-10', '2026-10-26'];

/** The rides in the date's own timetable, however late they reach the stop. */
function ridesOfTimetable(date, corridor) {
  const from = instantAt(date);
  return ridesDuring({ from, to: from + 2 * DAY }, corridor).filter(
    (ride) => (ride.date ?? dateOf(ride.departsAt - ride.band.start * 60_000)) === date,
  );
}

function keyOf({ leg, trip, band }) {
  const times = trip ? [trip.departure] : [band.start, band.end];
  return `${leg.pattern.subRouteId} ${times.map(formatMinutes).join('-')}`;
}

/** What the raw files say of the two stops that a ride names. */
function expectedOf({ leg }, { way, times, mayNotRun }) {
  const find = (stops, { stopId, sequence }) =>
    stops.find((stop) => stop.StopUID === stopId && stop.StopSequence === sequence);
  return {
    allowed: !!find(way.ons, leg.board) && !!find(way.offs, leg.alight),
    leaves: find(times, leg.board)?.DepartureTime,
    arrives: find(times, leg.alight)?.ArrivalTime,
    mayNotRun,
  };
}

const actualOf = (ride) => ({
  allowed: ride.leg.board.order < ride.leg.alight.order,
  leaves: ride.band || ride.departureEstimated ? undefined : formatClock(ride.departsAt),
  arrives: ride.arrivalEstimated ? undefined : formatClock(arrivalOf(ride)),
  mayNotRun: ride.mayNotRun,
});

describe.skipIf(!nationalSnapshotDir)('coaches in the whole country', () => {
  const country = sharedNetwork(nationalSnapshotDir);

  /** Two stops of one route in either order, each standing for itself or for its county. */
  function seededPairs(sequences) {
    const end = fc.record({ stop: fc.nat(), county: fc.boolean() });
    const drawn = fc.sample(fc.noBias(fc.tuple(fc.nat(), end, end)), { seed: 4, numRuns: 500 });
    return drawn.map(([index, ...ends]) => {
      const { Stops } = sequences[index % sequences.length];
      const [from, to] = ends.map(({ stop, county }) => {
        const kinds = county ? ['city'] : ['terminal', 'stop'];
        return country.places.all.find(
          ({ place }) =>
            kinds.includes(place.kind) && claimOn(Stops[stop % Stops.length], place) > 1,
        ).place;
      });
      return { from, to };
    });
  }

  it.each([
    ['宜蘭縣', THURSDAY, 561],
    ['宜蘭縣', SUNDAY, 614],
    ['臺中市', THURSDAY, 221],
    ['臺中市', SUNDAY, 300],
  ])('runs from Taipei to %s on %s %i times', async (to, date, trips) => {
    const corridor = await findCorridor(country.bundle, country.pair('臺北市', to));
    expect(ridesOfTimetable(date, corridor)).toHaveLength(trips);
  });

  it('sets down within the town that was asked for', async () => {
    const { legs } = await findCorridor(country.bundle, country.pair('板橋區', '羅東鎮'));
    const ends = legs.map(({ board, alight }) => `${board.stop.name.zh} ${alight.stop.name.zh}`);
    expect(new Set(ends)).toEqual(new Set(['板橋客運站 羅東轉運站']));
  });

  it('agrees with the raw files for 500 pairs on three kinds of day', async () => {
    const sequences = readRawRuns(nationalSnapshotDir);
    let compared = 0;
    for (const pair of seededPairs(sequences)) {
      const corridor = await findCorridor(country.bundle, pair);
      const ways = referenceWays(sequences, pair);
      for (const date of [THURSDAY, SUNDAY, HOLIDAY]) {
        const query = `${pair.from.name.zh} to ${pair.to.name.zh} on ${date}`;
        const rides = ridesOfTimetable(date, corridor);
        const runs = groupBy(referenceRuns(ways, date), (run) => run.key);
        expect.soft(rides.map(keyOf).sort(), query).toEqual([...runs.keys()].sort());
        for (const ride of rides) {
          const listings = runs.get(keyOf(ride))?.map((run) => expectedOf(ride, run)) ?? [];
          expect.soft(listings, `${query}, ${keyOf(ride)}`).toContainEqual(actualOf(ride));
        }
        compared += rides.length;
      }
    }
    expect(compared).toBeGreaterThan(10_000);
  }, 600_000);
});
