export type TrainParams = undefined;

export function TrainScreen(): null {
  return null;
}
