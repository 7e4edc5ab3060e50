export type PlanParams = undefined;

export function PlanScreen(): null {
  return null;
}
