/** After midnight of the timetable's own date, so it can be negative or pass 24 hours. */
export type Minute = number;

export const NO_RUN = 0x7fff;

/** Runs of one course that never overtake each other, so that the first to come is the best. */
export interface Lane {
  /** The first run that a rider who is at `call` by `ready` can take, or `NO_RUN`. */
  nextRun(call: number, ready: Minute): number;
  timeAt(run: number, call: number): Minute;
  /** Whether the operator states that very time. */
  isPublished(run: number, call: number): boolean;
  /** Minutes between vehicles, for a run that has no time of its own. */
  headwayOf(run: number): number | undefined;
}
