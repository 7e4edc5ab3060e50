export function StopScreen(): null {
  return null;
}
