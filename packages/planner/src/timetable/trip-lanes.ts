import type { Trip } from '@lailo/transit';
import { NO_RUN, type Lane, type Minute } from './lane.ts';

export interface Run extends Pick<Trip, 'offsets'> {
  departure: Minute;
  /** Minutes from `departure` to every call. */
  profile: Int16Array;
  /** The first call that it makes. */
  joinsAt: number;
}

class TripLane implements Lane {
  private readonly count: number;
  /** Every run's time at the first call, then at the second, and so on. */
  private readonly times: Int16Array;
  private readonly offsets: Trip['offsets'][];
  private readonly profiles: Int16Array[];
  private readonly joinsAt: number;

  constructor(runs: readonly Run[]) {
    const count = runs.length;
    const times = new Int16Array(count * runs[0]!.profile.length);
    runs.forEach(({ departure, profile }, run) => {
      for (let call = 0; call < profile.length; call++) {
        times[call * count + run] = departure + profile[call]!;
      }
    });
    this.count = count;
    this.times = times;
    this.offsets = runs.map((run) => run.offsets);
    this.profiles = runs.map((run) => run.profile);
    this.joinsAt = runs[0]!.joinsAt;
  }

  nextRun(call: number, ready: Minute): number {
    const { count, times } = this;
    const first = call * count;
    let low = 0;
    let high = count;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (times[first + middle]! < ready) low = middle + 1;
      else high = middle;
    }
    return low < count && call >= this.joinsAt ? low : NO_RUN;
  }

  timeAt(run: number, call: number): Minute {
    return this.times[call * this.count + run]!;
  }

  isPublished(run: number, call: number): boolean {
    return this.offsets[run]![call] === this.profiles[run]![call];
  }

  headwayOf(): undefined {
    return undefined;
  }
}

function staysBehind(run: Run, ahead: Run): boolean {
  if (run.joinsAt !== ahead.joinsAt) return false;
  const gap = run.departure - ahead.departure;
  if (run.profile === ahead.profile) return gap >= 0;
  return run.profile.every((minutes, call) => gap + minutes > ahead.profile[call]!);
}

/** Deals a course's runs into as few lanes as their overtaking allows. */
export function tripLanes(runs: Run[]): Lane[] {
  const lanes: Run[][] = [];
  for (const run of runs.sort((a, b) => a.departure - b.departure)) {
    const lane = lanes.find((earlier) => staysBehind(run, earlier.at(-1)!));
    if (lane) lane.push(run);
    else lanes.push([run]);
  }
  return lanes.map((lane) => new TripLane(lane));
}
