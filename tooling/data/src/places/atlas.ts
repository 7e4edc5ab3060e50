import {
  CITY_CODES,
  distanceMetres,
  minBy,
  type CityCode,
  type LatLon,
  type Town,
} from '@lailo/transit';
import whichPolygon from 'which-polygon';
import { toLatLon, toPoint } from '../geometry/plane.ts';
import { BOUNDARIES_FILE } from '../snapshot/layout.ts';
import type { Snapshot } from '../snapshot/snapshot.ts';
import { parseBoundaries, ringsOf } from './boundaries.ts';
import { CITIES } from './cities.ts';

type Place = LatLon & { city: CityCode | null };

export interface Atlas {
  towns: Town[];
  /** The outline of each town, which follows its rivers, ridges and coast. */
  borders: LatLon[][];
  locate(place: Place): { city: CityCode; townId: number | null };
}

/** Outlines are simplified, so a pier or a stop on a border road can lie outside its own town. */
const SEARCH_RINGS_METRES = [50, 150, 400, 1000];
const RING_POINTS = 12;

function* spiralFrom(place: LatLon): Generator<LatLon> {
  yield place;
  const { x, y } = toPoint(place);
  for (const metres of SEARCH_RINGS_METRES) {
    for (let step = 0; step < RING_POINTS; step++) {
      const angle = (2 * Math.PI * step) / RING_POINTS;
      yield toLatLon({ x: x + metres * Math.cos(angle), y: y + metres * Math.sin(angle) });
    }
  }
}

export function readAtlas(snapshot: Snapshot): Atlas {
  const outlines = snapshot.read(BOUNDARIES_FILE, parseBoundaries);
  if (!outlines) snapshot.notes.push(`${BOUNDARIES_FILE} is missing: stops have no town`);
  const townAt = outlines && whichPolygon(outlines);

  function townOf(place: Place): Town | null {
    let nearest: Town | null = null;
    for (const { lat, lon } of spiralFrom(place)) {
      const town = townAt?.([lon, lat]) ?? null;
      if (town && town.city === (place.city ?? town.city)) return town;
      nearest ??= town;
    }
    return nearest;
  }

  return {
    towns: outlines?.features.map((outline) => outline.properties) ?? [],
    borders: outlines ? ringsOf(outlines) : [],
    locate(place) {
      const town = townOf(place);
      if (town) return { city: town.city, townId: town.id };
      const nearest = minBy(CITY_CODES, (code) => distanceMetres(CITIES[code], place))!;
      return { city: place.city ?? nearest, townId: null };
    },
  };
}
