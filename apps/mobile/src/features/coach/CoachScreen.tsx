export type CoachParams = undefined;

export function CoachScreen(): null {
  return null;
}
