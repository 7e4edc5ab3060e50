export function MetroStationScreen(): null {
  return null;
}
