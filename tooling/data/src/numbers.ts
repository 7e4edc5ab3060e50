export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function runningTotals(values: readonly number[]): number[] {
  let total = 0;
  return values.map((value) => Math.round((total += value)));
}
