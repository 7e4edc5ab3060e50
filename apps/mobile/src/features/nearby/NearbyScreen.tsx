import type { NamedPoint } from './useOpenNearby.ts';

export type NearbyParams = { place: NamedPoint } | undefined;

export function NearbyScreen(): null {
  return null;
}
