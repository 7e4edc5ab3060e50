export function TimetableScreen(): null {
  return null;
}
