import type { CityCode } from '../cities.ts';
import { minBy, uniqueBy } from '../collections.ts';
import type { LatLon } from '../geo.ts';
import { ranked } from '../ranking.ts';
import { readAreas, type AreaReading } from './areas.ts';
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
  /** The text is part of their name, or its usual short form: 台大 for 國立臺灣大學. */
  likely: Landmark[];
  /** They merely have its characters in order. */
  loose: Landmark[];
}

const SHORTEST_NAME = 2;
const MOST_LOOSE = 5;
const FOUNDER = /^[國市縣私]立/;
const WELL_KNOWN = /(大學|醫院|博物院|紀念[堂館]|夜市|老街)$/;
const NAMED_AFTER_ANOTHER = /郵局$/;

export function whereaboutsOf(address: string): Whereabouts {
  const readings = readAreas(address.replace(/^[\s\d[\]]+/, ''));
  const [first, ...others] = minBy(readings, ({ rest }) => rest.length)?.towns ?? [];
  if (!first || others.some(({ city }) => city !== first.city)) return { city: null, town: null };
  return { city: first.city, town: others.length === 0 ? first.id : null };
}

export function readLandmark(text: string): AreaReading[] {
  return readAreas(text).filter(({ rest }) => rest.length >= SHORTEST_NAME);
}

function isWithin({ city, town }: Landmark, { towns, cityTowns }: AreaReading): boolean {
  if (towns === TOWNS) return true;
  return towns === cityTowns
    ? towns.some((each) => each.city === city)
    : towns.some((each) => each.id === town);
}

/** The most characters that `short` skips at once in `name`, or Infinity if it isn't there. */
function widestGap(short: string, name: string): number {
  if (name.includes(short)) return 0;
  if (!/\p{Script=Han}/u.test(short)) return Infinity;
  let [from, widest] = [0, 0];
  for (const character of short) {
    const at = name.indexOf(character, from);
    if (at < 0) return Infinity;
    if (from > 0) widest = Math.max(widest, at - from);
    from = at + character.length;
  }
  return widest;
}

export function chooseLandmarks(landmarks: Landmark[], readings: AreaReading[]): LandmarkChoices {
  const candidates = landmarks.flatMap((landmark) => {
    const name = landmark.key.replace(FOUNDER, '');
    return readings
      .filter((reading) => isWithin(landmark, reading))
      .map(({ rest }) => ({ landmark, rest, name, gap: widestGap(rest, landmark.key) }));
  });
  const pairs = ranked(candidates, ({ rest, name, gap }) => [
    -rest.length,
    NAMED_AFTER_ANOTHER.test(name),
    !WELL_KNOWN.test(name),
    name[0] !== rest[0],
    name.length + gap,
    // A lone 台 stands for 台灣 before 台北 or 台東.
    !name.startsWith('台灣'),
  ]);
  const where = (holds: (pair: (typeof pairs)[number]) => boolean): Landmark[] =>
    uniqueBy(pairs.filter(holds), ({ landmark }) => landmark).map(({ landmark }) => landmark);
  return {
    named: where(({ rest, name }) => name === rest.replace(FOUNDER, '')),
    likely: where(({ name, gap }) => gap <= (WELL_KNOWN.test(name) ? 1 : 0)),
    loose: where(({ gap }) => gap > 0 && gap < Infinity).slice(0, MOST_LOOSE),
  };
}
