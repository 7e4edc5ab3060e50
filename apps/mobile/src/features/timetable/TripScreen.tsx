export type TripParams = undefined;

export function TripScreen(): null {
  return null;
}
