import { distanceMetres, minBy, type LatLon } from '@lailo/transit';
import type { Pole } from '../drafts.ts';
import { sum } from '../numbers.ts';
import { clusterByName } from './clusters.ts';
import { degreesApart, meanBearing } from './flow.ts';

export interface ServedPole extends Pole {
  /** The direction of travel of each pattern that calls. */
  bearings: number[];
  /** How many of those patterns start or end here. */
  termini: number;
}

/** Poles that a rider would wait at together. It stands where its busiest sign does. */
export interface Side extends LatLon {
  poles: ServedPole[];
  bearing: number | null;
}

const SAME_SIGN_METRES = 40;
const SAME_KERB = { metres: 150, degrees: 50 };
/** Buses turn as they pull out of a bay or a corner, so close poles need only not be opposite. */
const SAME_SPOT = { metres: 20, degrees: 115 };
/** A bus station has bays, not sides. */
const SAME_TERMINAL = { metres: 100, share: 0.75, patterns: 6 };

function isTerminal(side: Side): boolean {
  const termini = sum(side.poles.map((pole) => pole.termini));
  return termini >= SAME_TERMINAL.share * callsAt(side);
}

function belongsTo(side: Side, sign: Side): boolean {
  const metres = distanceMetres(side, sign);
  const isBusStation = isTerminal(side) && callsAt(side) >= SAME_TERMINAL.patterns;
  const isBay = isBusStation && (side.bearing === null || isTerminal(sign));
  if (isBay && metres <= SAME_TERMINAL.metres) return true;
  if (side.bearing === null || sign.bearing === null) {
    return metres <= (side.bearing === sign.bearing ? SAME_KERB : SAME_SPOT).metres;
  }
  const degrees = degreesApart(side.bearing, sign.bearing);
  return [SAME_KERB, SAME_SPOT].some((most) => metres <= most.metres && degrees <= most.degrees);
}

function toSide(poles: ServedPole[]): Side {
  const { lat, lon } = poles[0]!;
  return { lat, lon, poles, bearing: meanBearing(poles.flatMap((pole) => pole.bearings)) };
}

/** Sorts the poles of one site into sides of the road, busiest first. */
export function sidesOf(poles: readonly ServedPole[]): Side[] {
  const busiestFirst = (a: Side, b: Side): number => callsAt(b) - callsAt(a);
  const signs = clusterByName(poles, (pole) => pole.signId ?? pole.id, SAME_SIGN_METRES);
  const sides: Side[] = [];
  for (const sign of signs.map(toSide).sort(busiestFirst)) {
    const fitting = sides.filter((side) => belongsTo(side, sign));
    const nearest = minBy(fitting, (side) => distanceMetres(side, sign));
    if (nearest) nearest.poles.push(...sign.poles);
    else sides.push(sign);
  }
  return sides.map((side) => toSide(side.poles)).sort(busiestFirst);
}

function callsAt(side: Side): number {
  return sum(side.poles.map((pole) => pole.bearings.length));
}
