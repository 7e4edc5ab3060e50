import type { CityCode } from '../cities.ts';
import { minBy, uniqueBy } from '../collections.ts';
import type { LatLon } from '../geo.ts';
import { readAreas, type AreaReading } from './areas.ts';
import { ranked } from './ranking.ts';
import { TOWNS } from './towns.ts';

/** As much as a landmark's file tells of where it is. */
export interface Whereabouts {
  city: CityCode | null;
  town: number | null;
}

export interface Landmark extends LatLon, Whereabouts {
  key: string;
  name: string;
}

export interface LandmarkChoices {
  /** The text is their whole name. */
  named: Landmark[];
  containing: Landmark[];
  /** They have its characters in order, as 國立臺灣大學 has those of 台大. */
  abbreviated: Landmark[];
}

const SHORTEST_NAME = 2;
const MOST_ABBREVIATED = 5;
const FOUNDER = /^[國市縣私]立/;

export function whereaboutsOf(address: string): Whereabouts {
  const readings = readAreas(address.replace(/^[\s\d[\]]+/, ''));
  const [first, ...others] = minBy(readings, ({ rest }) => rest.length)?.towns ?? [];
  if (!first || others.some(({ city }) => city !== first.city)) return { city: null, town: null };
  return { city: first.city, town: others.length === 0 ? first.id : null };
}

export function readLandmark(text: string): AreaReading[] {
  return readAreas(text).filter(({ rest }) => rest.length >= SHORTEST_NAME);
}

function isWithin({ city, town }: Landmark, { towns }: AreaReading): boolean {
  return towns === TOWNS || towns.some((each) => (town ? each.id === town : each.city === city));
}

function abbreviates(short: string, name: string): boolean {
  let from = 0;
  const isChinese = /\p{Script=Han}/u.test(short);
  return isChinese && [...short].every((letter) => (from = name.indexOf(letter, from) + 1) > 0);
}

export function chooseLandmarks(landmarks: Landmark[], readings: AreaReading[]): LandmarkChoices {
  const pairs = ranked(
    landmarks.flatMap((landmark) =>
      readings
        .filter((reading) => isWithin(landmark, reading))
        .map(({ rest }) => ({ landmark, rest, name: landmark.key.replace(FOUNDER, '') })),
    ),
    ({ rest, name }) => [-rest.length, name[0] !== rest[0], name.length],
  );
  const where = (holds: (pair: (typeof pairs)[number]) => boolean): Landmark[] =>
    uniqueBy(pairs.filter(holds), ({ landmark }) => landmark).map(({ landmark }) => landmark);
  return {
    named: where(({ rest, name }) => name === rest.replace(FOUNDER, '')),
    containing: where(({ rest, landmark }) => landmark.key.includes(rest)),
    abbreviated: where(
      ({ rest, landmark }) => !landmark.key.includes(rest) && abbreviates(rest, landmark.key),
    ).slice(0, MOST_ABBREVIATED),
  };
}
