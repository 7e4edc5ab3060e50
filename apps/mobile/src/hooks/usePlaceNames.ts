import { allCities, allTowns, type Bundle } from '@lailo/network';
import type { Name, Region, Stop } from '@lailo/transit';
import { useMemo } from 'react';
import { useWords } from '../i18n/useWords.ts';
import { useBundled } from './useBundled.ts';

async function readPlaceNames(bundle: Bundle): Promise<Map<string | number | null, Name>> {
  const [cities, towns] = await Promise.all([allCities(bundle), allTowns(bundle)]);
  return new Map<string | number | null, Name>([
    ...cities.map((city) => [city.code, city.name] as const),
    ...towns.map((town) => [town.id, town.name] as const),
  ]);
}

export interface PlaceNames {
  city(region: Region): string;
  /** 臺北市中正區 */
  district(place: Pick<Stop, 'city' | 'townId'>): string;
}

export function usePlaceNames(): PlaceNames {
  const { t, say } = useWords();
  const names = useBundled(readPlaceNames, []);
  return useMemo(() => {
    const nameOf = (key: string | number | null): string => {
      const name = names?.get(key);
      return name ? say(name) : '';
    };
    return {
      city: nameOf,
      district(place) {
        const [city, town] = [nameOf(place.city), nameOf(place.townId)];
        return town ? t('common.district', { city, town }) : city;
      },
    };
  }, [names, say, t]);
}
