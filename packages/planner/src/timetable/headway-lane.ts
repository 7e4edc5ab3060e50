import { minBy } from '@lailo/transit';
import { NO_RUN, type Lane, type Minute } from './lane.ts';

/** Vehicles leave the first call every `headway` minutes, the last of them at `end`. */
export interface Band {
  start: Minute;
  end: Minute;
  headway: number;
}

/** A service with no fixed times, for which a rider waits half a headway. A run is its start. */
export class HeadwayLane implements Lane {
  private readonly bands: readonly Band[];
  private readonly profile: Int16Array;

  constructor(bands: readonly Band[], profile: Int16Array) {
    this.bands = bands;
    this.profile = profile;
  }

  nextRun(call: number, ready: Minute): number {
    const offset = this.profile[call]!;
    let earliest = NO_RUN;
    for (const { start, end, headway } of this.bands) {
      if (ready - offset > end) continue;
      const wait = (headway + 1) >> 1;
      earliest = Math.min(earliest, end, Math.max(start, ready - offset + wait));
    }
    return earliest;
  }

  timeAt(run: number, call: number): Minute {
    return run + this.profile[call]!;
  }

  isPublished(): boolean {
    return false;
  }

  headwayOf(run: number): number | undefined {
    return minBy(this.bands, ({ start, end }) => Math.max(0, start - run, run - end))?.headway;
  }
}
