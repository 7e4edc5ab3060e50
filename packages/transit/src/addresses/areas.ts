import { groupBy } from '../collections.ts';
import { nameKey } from './keys.ts';
import { TOWNS, type AddressTown } from './towns.ts';

export interface Area {
  /** The towns that the text allows: all of them, if it names no place. */
  towns: readonly AddressTown[];
  /** Those of the city that it names, for when it has the district wrong. */
  cityTowns: readonly AddressTown[];
}

export interface AreaReading extends Area {
  rest: string;
}

const LONGEST_NAME = 4;
const OTHER_CITY_NAMES: Record<string, string[]> = {
  Taipei: ['北市'],
  NewTaipei: ['台北縣'],
  Taoyuan: ['桃園縣'],
  Hsinchu: ['竹市'],
  HsinchuCounty: ['竹縣'],
  Taichung: ['台中縣', '中市'],
  Tainan: ['台南縣', '南市'],
  Kaohsiung: ['高雄縣', '高市'],
};

type Gazetteer = Map<string, { town: AddressTown }[]>;

function gazetteer(namesOf: (town: AddressTown) => string[]): Gazetteer {
  const entries = TOWNS.flatMap((town) => namesOf(town).map((name) => ({ name, town })));
  return groupBy(entries, ({ name }) => nameKey(name));
}

const CITY_NAMES = gazetteer(({ city, cityName }) => [
  cityName,
  cityName.slice(0, -1),
  ...(OTHER_CITY_NAMES[city] ?? []),
]);

// Many districts were once a 市, 鎮 or 鄉, and are still written so.
const TOWN_NAMES = gazetteer(({ name }) =>
  name.length > 2 ? ['', '區', '市', '鎮', '鄉'].map((rank) => name.slice(0, -1) + rank) : [name],
);

/** The reading itself, and one more for each name that its text starts with. */
function narrow(reading: AreaReading, names: Gazetteer): AreaReading[] {
  const readings = [reading];
  for (let length = 2; length <= Math.min(LONGEST_NAME, reading.rest.length); length++) {
    const towns = (names.get(reading.rest.slice(0, length)) ?? [])
      .map(({ town }) => town)
      .filter((town) => reading.towns.includes(town));
    if (towns.length > 0) readings.push({ ...reading, towns, rest: reading.rest.slice(length) });
  }
  return readings;
}

/** Every way to take a city and a town off the front: 中山路 may be a road, or 路 in 中山. */
export function readAreas(text: string): AreaReading[] {
  const key = nameKey(text);
  return [...new Set([key, key.replace(/^(中華民國)?(台灣省?)?/, '')])]
    .flatMap((rest) => narrow({ towns: TOWNS, cityTowns: [], rest }, CITY_NAMES))
    .map((reading) =>
      reading.towns === TOWNS ? reading : { ...reading, cityTowns: reading.towns },
    )
    .flatMap((reading) => narrow(reading, TOWN_NAMES));
}
