export function RailScreen(): null {
  return null;
}
