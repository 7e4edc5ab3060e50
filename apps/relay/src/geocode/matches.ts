import type { AddressMatch } from '@lailo/contract/geocode';
import {
  isExact,
  townOfCode,
  TOWNS,
  writeEnglish,
  type DoorChoice,
  type Landmark,
  type PostalTown,
  type WayChoice,
} from '@lailo/transit/addresses';

type Choice = WayChoice & Partial<DoorChoice>;

function inEnglish(
  match: AddressMatch,
  name: string,
  town: number | null,
  postal: PostalTown[],
): AddressMatch {
  const names = postal.find((row) => row.town === town);
  return { ...match, name, ...(names && { area: `${names.english}, ${names.cityEnglish}` }) };
}

function describe(choice: Choice, postal: PostalTown[], village = ''): AddressMatch {
  const { way, town, reading, door } = choice;
  const { lat, lon } = door ?? way;
  const area = town.cityName + town.name + village;
  const name = way.name + (door?.plate ?? '');
  const match = { label: area + name, lat, lon, name, area, city: town.city };
  if (!reading.english) return match;
  return inEnglish(match, writeEnglish(reading.english, way.key, door), town.id, postal);
}

export function roadMatches(choices: WayChoice[], postal: PostalTown[]): AddressMatch[] {
  return choices.map((choice) => ({ ...describe(choice, postal), kind: 'road' }));
}

/** A label names the village only where that tells two doors apart. */
export function doorMatches(choices: DoorChoice[], postal: PostalTown[]): AddressMatch[] {
  return choices.map((choice) => {
    const hasTwin = choices.some((other) => other !== choice && other.way === choice.way);
    return {
      ...describe(choice, postal, hasTwin ? choice.door.village : ''),
      kind: isExact(choice) ? 'address' : 'nearest',
    };
  });
}

export function landmarkMatch({ name, city, town, lat, lon }: Landmark): AddressMatch {
  const match = { label: name, lat, lon, name, kind: 'landmark' } as const;
  if (!city) return match;
  const cityName = TOWNS.find((each) => each.city === city)?.cityName;
  const area = [cityName, townOfCode(town ?? 0)?.name].join('');
  return { ...match, label: `${name}（${area}）`, area, city };
}

export function sightMatch(landmark: Landmark, name: string, postal: PostalTown[]): AddressMatch {
  return inEnglish(landmarkMatch(landmark), name, landmark.town, postal);
}
