import type { CityCode, Name } from '@lailo/transit';
import type { Bundle } from '../driver.ts';
import { areaOf } from './areas.ts';

const letter = (text: string): Name => ({ zh: text, en: text });

/** What route names have besides digits, the best known first. Either language finds the route. */
export const ROUTE_WORDS: readonly Name[] = [
  { zh: '紅', en: 'Red' },
  { zh: '藍', en: 'Blue' },
  { zh: '綠', en: 'Green' },
  { zh: '棕', en: 'Brown' },
  { zh: '橘', en: 'Orange' },
  { zh: '黃', en: 'Yellow' },
  { zh: '小', en: 'S' },
  { zh: '幹線', en: 'Trunk' },
  letter('F'),
  { zh: '市民', en: 'Citizen' },
  { zh: '內科', en: 'Neihu' },
  { zh: '通勤', en: 'CB' },
  { zh: '南軟', en: 'NK' },
  { zh: '跳蛙', en: 'Hop' },
  { zh: '快', en: 'Express' },
  ...['L', 'T', 'E', 'JOY'].map(letter),
  { zh: '幸福', en: 'Happy' },
  { zh: '副', en: 'Sub' },
  { zh: '延', en: 'Ext' },
  { zh: '區', en: 'Shuttle' },
  { zh: '夜', en: 'Night' },
  ...['A', 'B', 'R'].map(letter),
];

/** A word in fewer of an area's names than this doesn't earn one of the first keys. */
const COMMON = 4;

/** The words for a route keypad, starting with those that are common around `city`. */
export async function routeWords(bundle: Bundle, city: CityCode): Promise<Name[]> {
  const regions = await bundle.all<{ region: CityCode; names: string }>(
    `SELECT region, group_concat(name_zh) AS names FROM routes WHERE mode = 'bus' GROUP BY region`,
  );
  const local = regions.filter(({ region }) => areaOf(region) === areaOf(city));
  const names = local.map((region) => region.names).join();
  const common = ROUTE_WORDS.filter(({ zh }) => {
    // Beside a number or at either end of a name, unlike the 小 of 經國小路口.
    const uses = names.match(new RegExp(`(^|[,\\d])${zh}|${zh}($|[,\\d])`, 'g'));
    return uses && uses.length >= COMMON;
  });
  return [...new Set([...common, ...ROUTE_WORDS])];
}
