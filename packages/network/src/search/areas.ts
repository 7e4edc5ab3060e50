import { distanceMetres, foldText, type City, type CityCode, type Name } from '@lailo/transit';

/** Taipei and New Taipei are one commuting area; every other city is its own. */
export function areaOf(city: CityCode): CityCode {
  return city === 'NewTaipei' ? 'Taipei' : city;
}

export function nearestFirst<Item extends { area: CityCode }>(
  items: readonly Item[],
  home: CityCode,
  cities: readonly City[],
): Item[] {
  const centreOf = (code: CityCode): City => cities.find((city) => city.code === code)!;
  return items
    .map((item) => ({ item, metres: distanceMetres(centreOf(item.area), centreOf(home)) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ item }) => item);
}

/** The folded ways to say each city, longest first so that 新竹縣 is tried before 新竹. */
export function cityPrefixes(cities: readonly City[]): { area: CityCode; prefix: string }[] {
  return cities
    .flatMap(({ code, name }) =>
      [name, spokenCityName(name)]
        .flatMap(({ zh, en }) => [zh, en])
        .map((prefix) => ({ area: areaOf(code), prefix: foldText(prefix) })),
    )
    .sort((a, b) => b.prefix.length - a.prefix.length);
}

/** 宜蘭 and Yilan for 宜蘭縣 and Yilan County. */
export function spokenCityName({ zh, en }: Name): Name {
  return { zh: zh.slice(0, -1), en: en.replace(/ (City|County)$/, '') };
}
