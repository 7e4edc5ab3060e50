import type { LatLon } from '@lailo/transit';
import type { Network } from '../network/network.ts';
import type { Hop } from '../search/trail.ts';

export function placeOf({ stops, courses }: Network, { course }: Hop, call: number): LatLon {
  return stops[courses[course]!.stops[call]!]!;
}

/** The calls from `first` to `last` where a hop's course obeys `rule`. */
export function callsAllowing(
  network: Network,
  hop: Hop,
  rule: number,
  first: number,
  last: number,
): number[] {
  const { rules } = network.courses[hop.course]!;
  const calls: number[] = [];
  for (let call = first; call <= last && call < rules.length; call++) {
    if (rules[call]! & rule) calls.push(call);
  }
  return calls;
}
