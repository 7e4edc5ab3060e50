import { groupBy, uniqueBy } from '../collections.ts';
import { distanceMetres, type LatLon } from '../geo.ts';
import { best, ranked, type Score } from '../ranking.ts';
import { isSameDoor, plateGap, type Door } from './door.ts';
import { nameKey, withoutSection } from './keys.ts';
import type { Reading } from './readings.ts';
import { townOfCode, type AddressTown } from './towns.ts';

/** A way within one town, placed at its middle door. */
export interface Way extends LatLon {
  key: string;
  town: number;
  name: string;
  doors: number;
}

export interface WayChoice {
  way: Way;
  town: AddressTown;
  reading: Reading;
}

export interface DoorChoice extends WayChoice {
  door: Door & LatLon & { village: string };
}

/** Closer than this, two listings of one plate are one building on a village's border. */
const SAME_BUILDING_METRES = 50;

const isWayOf = ({ key }: Way, { way }: Reading): boolean =>
  key === way || withoutSection(key) === way;

export const beginsWith = ({ key }: Way, { way }: Reading): boolean => key.startsWith(way);

/**
 * The ways that explain most of the text. Each town's largest comes before any town's second, so
 * that a road of many sections doesn't crowd out other towns.
 */
export function chooseWays(ways: Way[], readings: Reading[], fits = isWayOf): WayChoice[] {
  const choices = ways.flatMap((way) => {
    const town = townOfCode(way.town);
    if (!town) return [];
    return readings
      .filter((reading) => fits(way, reading))
      .filter(({ towns, cityTowns }) => towns.includes(town) || cityTowns.includes(town))
      .map((reading) => ({ way, town, reading }));
  });
  const likeliest = best(choices, ({ town, reading }) => [
    !reading.towns.includes(town),
    -reading.way.length,
    reading.towns.length,
  ]);
  const bySize = ranked(
    uniqueBy(likeliest, ({ way }) => way),
    ({ way }) => [-way.doors],
  );
  const byTown = groupBy(bySize, ({ town }) => town);
  if (byTown.size === 1) return bySize.sort((a, b) => (a.way.key < b.way.key ? -1 : 1));
  return ranked(bySize, (choice) => [byTown.get(choice.town)?.[0] !== choice]);
}

export function isExact({ door, reading }: DoorChoice): boolean {
  return !reading.approximate && !!reading.door && isSameDoor(door, reading.door);
}

function scoreOf(choice: DoorChoice): Score {
  const { way, door, reading } = choice;
  return [
    !isExact(choice),
    way.key !== reading.way,
    !!reading.village && nameKey(door.village) !== reading.village,
    plateGap(door, reading.door ?? door),
  ];
}

/** Each way's best door, or several where villages each have that number. */
export function chooseDoors(choices: DoorChoice[]): DoorChoice[] {
  const ofEachWay = [...groupBy(choices, ({ way }) => way).values()].flatMap((doors) =>
    best(doors, scoreOf).filter(({ door }, index, all) =>
      all.slice(0, index).every((other) => distanceMetres(door, other.door) > SAME_BUILDING_METRES),
    ),
  );
  return ranked(ofEachWay, scoreOf);
}
