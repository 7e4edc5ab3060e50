import { splitDoor, tidy, type Door } from './door.ts';
import { wayKey } from './keys.ts';
import { NEIGHBOURHOOD, POSTCODE } from './readings.ts';
import type { AddressTown } from './towns.ts';

/** An address as a county's register lists it. */
export interface Listing extends Door {
  village: string;
  way: string;
  wayName: string;
  /** Whether the row is for one floor or flat, not for the door itself. */
  upstairs: boolean;
}

const UP_TO_NEIGHBOURHOOD = new RegExp(`^(\\D*?)(?:${NEIGHBOURHOOD.source})+`);
const NAMED_ROAD = /^\D{2,}[路街道]/;

/** A village ends at its 鄰. Without one, only the name that the row gives tells it from a road. */
function splitVillage(local: string, stated: string): { village: string; rest: string } {
  const [prefix, named] = UP_TO_NEIGHBOURHOOD.exec(local) ?? [];
  if (prefix) return { village: named || stated, rest: local.slice(prefix.length) };
  const rest = local.slice(stated.length);
  return {
    village: stated,
    rest: local.startsWith(stated) && NAMED_ROAD.test(rest) ? rest : local,
  };
}

/** `text` may start at the postcode, the city, the village or the road. */
export function readListing(text: string, town: AddressTown, village = ''): Listing | undefined {
  const written = tidy(text);
  const { before, door } = splitDoor(written);
  let local = before.replace(POSTCODE, '');
  for (const name of [town.cityName, town.name]) {
    if (local.slice(0, name.length).replace('台', '臺') === name) local = local.slice(name.length);
  }
  const { village: villageName, rest } = splitVillage(local, tidy(village));
  const wayName = rest || villageName;
  const way = wayKey(wayName);
  if (!door || !way) return undefined;
  return { ...door, village: villageName, way, wayName, upstairs: !written.endsWith(door.plate) };
}
