export function RouteScreen(): null {
  return null;
}
