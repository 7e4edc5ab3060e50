import { distanceMetres, type LatLon } from '@lailo/transit';

/** Metres a minute in straight lines between stops. Past the start of a hop it may be a freeway. */
const TOP_SPEED = { road: 1000, freeway: 1650 };
const ROAD_METRES = 2000;
/** Timetables are written in whole minutes, and loosely. */
const SLACK_MINUTES = 3;

export function leastHopMinutes(stops: readonly LatLon[]): Float32Array {
  return Float32Array.from(stops, (stop, call) => {
    const metres = distanceMetres(stops[call - 1] ?? stop, stop);
    const onRoads = Math.min(metres, ROAD_METRES);
    return onRoads / TOP_SPEED.road + (metres - onRoads) / TOP_SPEED.freeway;
  });
}

/** Some operators give one time for a whole valley of stops, which no bus can keep. */
export function heldToTopSpeed(minutes: readonly number[], leastHops: Float32Array): number[] {
  let soonest = -Infinity;
  return minutes.map((stated, call) => {
    soonest = Math.max(soonest + leastHops[call]!, stated - SLACK_MINUTES);
    return Math.max(stated, Math.round(soonest));
  });
}
