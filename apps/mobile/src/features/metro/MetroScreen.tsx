export function MetroScreen(): null {
  return null;
}
