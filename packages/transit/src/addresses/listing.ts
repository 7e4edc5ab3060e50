import { splitDoor, tidy, type Door } from './door.ts';
import { wayKey } from './keys.ts';
import type { AddressTown } from './towns.ts';

/** An address as a county's register lists it. */
export interface Listing extends Door {
  village: string;
  way: string;
  wayName: string;
  /** Whether the row is for one floor or flat, not for the door itself. */
  upstairs: boolean;
}

const NEIGHBOURHOOD = /^(\D*)(?:\d+鄰)+/;

/** `text` may start at the city, the village or the road. */
export function readListing(text: string, town: AddressTown, village = ''): Listing | undefined {
  const written = tidy(text);
  const { before, door } = splitDoor(written);
  let local = before;
  for (const name of [town.cityName, town.name]) {
    if (local.slice(0, name.length).replace('台', '臺') === name) local = local.slice(name.length);
  }
  const [neighbourhood = '', named] = NEIGHBOURHOOD.exec(local) ?? [];
  const villageName = named || tidy(village);
  const wayName = local.slice(neighbourhood.length) || villageName;
  const way = wayKey(wayName);
  if (!door || !way) return undefined;
  return { ...door, village: villageName, way, wayName, upstairs: !written.endsWith(door.plate) };
}
