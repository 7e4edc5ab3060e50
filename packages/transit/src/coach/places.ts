import type { CityCode } from '../cities.ts';
import { distanceMetres, type LatLon } from '../geo.ts';
import type { Town } from '../network.ts';
import { foldText, type Name } from '../text.ts';

/** From the widest to the narrowest. */
export const PLACE_KINDS = ['city', 'town', 'terminal', 'stop'] as const;

/** One end of a coach journey. It holds no id, so that it still means the same in a new bundle. */
export interface CoachPlace extends LatLon {
  kind: (typeof PLACE_KINDS)[number];
  city: CityCode;
  name: Name;
}

export interface CoachPair {
  from: CoachPlace;
  to: CoachPlace;
}

/** How far apart the stops of one name can be, as they are around a large station. */
export const PLACE_METRES = 600;
/** Whoever asks for 臺北車站 also means 臺北轉運站 across the road. */
const NEXT_DOOR_METRES = 400;

const TERMINAL = /(轉運站|轉運中心|總站|車站|客運站|機場|航廈|高鐵.*站)(.站)?$/;

/** 臺中車站(民族路口) and 臺中車站(復興路) are both 臺中車站. */
export function withoutQualifier(name: string): string {
  return name.replace(/\s*[(（][^(（]*[)）]$/, '') || name;
}

export function isTerminal(name: Name): boolean {
  return TERMINAL.test(withoutQualifier(name.zh));
}

export function placeNameKey(name: Name): string {
  return foldText(withoutQualifier(name.zh));
}

/** Namesakes within a city are told apart by their position, to about ten kilometres. */
export function placeKey({ kind, city, name, lat, lon }: CoachPlace): string {
  const position = kind === 'stop' ? [lat.toFixed(1), lon.toFixed(1)] : [];
  return [kind, city, placeNameKey(name), ...position].join(' ');
}

export function townOf({ city, name }: CoachPlace, towns: readonly Town[]): Town | undefined {
  return towns.find((town) => town.city === city && foldText(town.name.zh) === foldText(name.zh));
}

/** Whether a stop is part of a terminal or stop that the rider picked, or next door to it. */
export function closenessTo(
  place: CoachPlace,
  stop: LatLon & { name: Name },
): 'within' | 'nextDoor' | undefined {
  const metres = distanceMetres(place, stop);
  if (metres > PLACE_METRES) return undefined;
  if (placeNameKey(stop.name) === placeNameKey(place.name)) return 'within';
  const nextDoor = place.kind === 'terminal' && metres <= NEXT_DOOR_METRES && isTerminal(stop.name);
  return nextDoor ? 'nextDoor' : undefined;
}

export function isSamePlace({ from, to }: CoachPair): boolean {
  return placeKey(from) === placeKey(to) && (from.kind !== 'stop' || !!closenessTo(from, to));
}
