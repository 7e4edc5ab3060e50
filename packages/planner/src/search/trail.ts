/** A ride on a course from one of its calls to a later one, at no time in particular. */
export interface Hop {
  course: number;
  from: number;
  to: number;
}

export const MAX_RIDES = 6;

const FIELDS = 4;

/** For each round and stop, the ride that got there and the stop where the ride before it ended. */
export class Trail {
  private readonly stops: number;
  private readonly entries: Int32Array;

  constructor(stops: number) {
    this.stops = stops;
    this.entries = new Int32Array(stops * MAX_RIDES * FIELDS);
  }

  note(round: number, stop: number, course: number, from: number, to: number, via: number): void {
    const at = (round * this.stops + stop) * FIELDS;
    this.entries[at] = course;
    this.entries[at + 1] = from;
    this.entries[at + 2] = to;
    this.entries[at + 3] = via;
  }

  hopsTo(round: number, stop: number): Hop[] {
    if (round < 0) return [];
    const [course, from, to, via] = this.entries.subarray((round * this.stops + stop) * FIELDS);
    return [...this.hopsTo(round - 1, via!), { course: course!, from: from!, to: to! }];
  }
}
