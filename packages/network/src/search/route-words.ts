import type { CityCode } from '@lailo/transit';
import type { Bundle } from '../driver.ts';
import { areaOf } from './areas.ts';

/** What route names have besides digits, the best known first. */
const ROUTE_WORDS =
  '紅 藍 綠 棕 橘 黃 小 幹線 F 市民 內科 通勤 南軟 跳蛙 快 L T E JOY R 幸福 副 延 區 繞 夜 好行 A B C'.split(
    ' ',
  );

/** A word in fewer of an area's names than this doesn't earn one of the first keys. */
const COMMON = 4;

/** The words for a route keypad, starting with those that are common around `city`. */
export async function routeWords(bundle: Bundle, city: CityCode): Promise<string[]> {
  const regions = await bundle.all<{ region: CityCode; names: string }>(
    `SELECT region, group_concat(name_zh) AS names FROM routes WHERE mode = 'bus' GROUP BY region`,
  );
  const names = regions
    .flatMap((row) => (areaOf(row.region) === areaOf(city) ? row.names : []))
    .join();
  const common = ROUTE_WORDS.filter((word) => {
    // Beside a number or at either end of a name, unlike the 小 of 經國小路口.
    const uses = names.match(new RegExp(`(^|[,\\d])${word}|${word}($|[,\\d])`, 'g'));
    return uses && uses.length >= COMMON;
  });
  return [...new Set([...common, ...ROUTE_WORDS])];
}
