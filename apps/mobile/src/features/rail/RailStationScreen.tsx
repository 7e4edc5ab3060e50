export function RailStationScreen(): null {
  return null;
}
