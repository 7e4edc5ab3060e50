import { boundsAround, type LatLon } from '@lailo/transit';
import { scatter } from '../../simulator/scatter.ts';
import type { Place } from '../notation.ts';

const KERB_METRES = 10;
const RADIANS = Math.PI / 180;

export interface Pole extends LatLon {
  stationId: string;
}

/** Eight digits that stay the same when the rest of the sample changes. */
export function idFor(key: string): string {
  return String(10_000_000 + scatter(key, 90_000_000));
}

/** Gives each place a pole on either side of the road that its first route takes. */
export class Poles {
  private readonly roadBearings = new Map<string, number>();

  /** The pole on the right of a bus that passes the place on this bearing. */
  beside(place: Place, bearing: number): Pole {
    const key = `${place.name.Zh_tw} ${place.lat} ${place.lon}`;
    const road = this.roadBearings.get(key) ?? bearing;
    this.roadBearings.set(key, road);

    const side = Math.cos((bearing - road) * RADIANS) >= 0 ? 1 : -1;
    const { north, east } = boundsAround(place, KERB_METRES);
    return {
      stationId: idFor(`${key} ${side}`),
      lat: place.lat - side * (north - place.lat) * Math.sin(road * RADIANS),
      lon: place.lon + side * (east - place.lon) * Math.cos(road * RADIANS),
    };
  }
}
