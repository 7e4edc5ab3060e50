export type ItineraryParams = undefined;

export function ItineraryScreen(): null {
  return null;
}
