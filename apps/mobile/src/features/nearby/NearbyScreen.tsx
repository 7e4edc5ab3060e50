export type NearbyParams = undefined;

export function NearbyScreen(): null {
  return null;
}
