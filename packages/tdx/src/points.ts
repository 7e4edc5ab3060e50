const CALLS_PER_POINT = 1500;
const BYTES_PER_POINT = 150e6;

/** What TDX charges for one call that it answers 200, with `wireBytes` after compression. */
export function pointsOfCall(wireBytes: number): number {
  return 1 / CALLS_PER_POINT + wireBytes / BYTES_PER_POINT;
}
