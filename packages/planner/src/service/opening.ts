import { groupBy, type Pattern, type Service } from '@lailo/transit';
import { FIRST_CALL_ONLY } from '../network/profiles.ts';
import type { PlannedTrip } from './timing.ts';

/** The day's first trains from one platform to the end of one pattern. */
export interface FirstTrains {
  patternId: string;
  poleId: string;
  service: Service;
  departures: number[];
}

/** Two stations' times that put a train's start this close are of the same train. */
const SAME_TRAIN_MINUTES = 3;

/** A metro opens with trains that spent the night along the line, ahead of the terminus's first. */
export function openingTrips({ calls }: Pattern, trains: readonly FirstTrains[]): PlannedTrip[] {
  const byDay = groupBy(trains, ({ service }) => `${service.weekdays} ${service.holidays}`);
  return [...byDay.values()].flatMap((platforms) => {
    const [{ service }] = platforms;
    let leader = Infinity;
    return calls.flatMap(({ stopId, runSeconds }, joinsAt): PlannedTrip[] => {
      const times = platforms.find(({ poleId }) => poleId === stopId)?.departures ?? [];
      const starts = times.map((time) => time - Math.round(runSeconds / 60));
      const ahead = starts.filter((start) => joinsAt > 0 && start < leader - SAME_TRAIN_MINUTES);
      leader = Math.min(leader, ...starts);
      return ahead.map((departure) => ({ service, departure, offsets: FIRST_CALL_ONLY, joinsAt }));
    });
  });
}
