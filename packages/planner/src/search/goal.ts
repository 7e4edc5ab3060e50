import type { Link } from '../network/links.ts';
import type { Network } from '../network/network.ts';

/** Looking further back would cost more than it saves. */
const DEPTH = 3;

/** Where a search ends, with the fewest rides that could get there whatever the time. */
export interface Goal {
  /** Stops, each with the minutes on foot to the destination. */
  ends: readonly Link[];
  /** After getting off at each stop. */
  ridesFromStop: Uint8Array;
  /** By each course, itself included. */
  ridesByCourse: Uint8Array;
}

export function goalAt(network: Network, ends: readonly Link[]): Goal {
  const { calls, transfers, courses, stops } = network;
  const ridesFromStop = new Uint8Array(stops.length).fill(DEPTH + 1);
  const ridesByCourse = new Uint8Array(courses.length).fill(DEPTH + 1);
  const callsSeen = new Int16Array(courses.length);
  const stopSeen = new Uint8Array(stops.length);
  const queue: number[] = [];

  function reach(stop: number, rides: number): void {
    if (ridesFromStop[stop]! <= rides) return;
    ridesFromStop[stop] = rides;
    if (rides < DEPTH) queue.push(stop);
  }

  function boardAt(stop: number, rides: number): void {
    if (stopSeen[stop]) return;
    stopSeen[stop] = 1;
    for (let link = transfers.first[stop]!; link < transfers.first[stop + 1]!; link++) {
      reach(transfers.targets[link]!, rides);
    }
  }

  for (const [stop] of ends) reach(stop, 0);
  for (const stop of queue) {
    const rides = ridesFromStop[stop]! + 1;
    for (let link = calls.first[stop]!; link < calls.first[stop + 1]!; link++) {
      const course = calls.targets[link]!;
      if (rides < ridesByCourse[course]!) ridesByCourse[course] = rides;
      while (callsSeen[course]! < calls.values[link]!) {
        boardAt(courses[course]!.stops[callsSeen[course]!++]!, rides);
      }
    }
  }
  return { ends, ridesFromStop, ridesByCourse };
}
