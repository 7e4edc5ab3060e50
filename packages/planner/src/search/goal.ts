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

/** Raises `lastCalls` to each course's last call at a stop that is `rides` from the end. */
function noteLastCalls({ calls }: Network, goal: Goal, rides: number, lastCalls: Int16Array): void {
  const { first, targets, values } = calls;
  const { ridesFromStop } = goal;
  for (let stop = 0; stop < ridesFromStop.length; stop++) {
    if (ridesFromStop[stop] !== rides) continue;
    for (let link = first[stop]!, end = first[stop + 1]!; link < end; link++) {
      if (values[link]! > lastCalls[targets[link]!]!) lastCalls[targets[link]!] = values[link]!;
    }
  }
}

function noteWalks({ transfers }: Network, goal: Goal, rides: number, boardedAt: Uint8Array): void {
  const { first, targets } = transfers;
  const { ridesFromStop } = goal;
  for (let stop = 0; stop < boardedAt.length; stop++) {
    if (boardedAt[stop] !== rides) continue;
    for (let link = first[stop]!, end = first[stop + 1]!; link < end; link++) {
      if (rides < ridesFromStop[targets[link]!]!) ridesFromStop[targets[link]!] = rides;
    }
  }
}

export function goalAt(network: Network, ends: readonly Link[]): Goal {
  const ridesFromStop = new Uint8Array(network.stops.length).fill(DEPTH + 1);
  const ridesByCourse = new Uint8Array(network.courses.length).fill(DEPTH + 1);
  const goal = { ends, ridesFromStop, ridesByCourse };
  const lastCalls = new Int16Array(network.courses.length);
  const boardedAt = new Uint8Array(network.stops.length);

  for (const [stop] of ends) ridesFromStop[stop] = 0;
  for (let rides = 1; rides <= DEPTH; rides++) {
    noteLastCalls(network, goal, rides - 1, lastCalls);
    for (let course = 0; course < lastCalls.length; course++) {
      if (lastCalls[course] === 0) continue;
      const { stops } = network.courses[course]!;
      ridesByCourse[course] = Math.min(ridesByCourse[course]!, rides);
      for (let call = lastCalls[course]! - 1; call >= 0; call--) boardedAt[stops[call]!] ||= rides;
    }
    noteWalks(network, goal, rides, boardedAt);
  }
  return goal;
}
