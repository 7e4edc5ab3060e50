import type { Call, Direction, Pattern } from '../network.ts';

/** A stop as TDX's timetables and fares name it. */
export interface ListedStop {
  stopId: string;
  sequence: number | null;
}

export function callOf(calls: readonly Call[], { stopId, sequence }: ListedStop): Call | undefined {
  const visits = calls.filter((call) => call.stopId === stopId);
  return visits.find((call) => call.sequence === sequence) ?? visits[0];
}

/** A joint route has a pattern for each operator under one sub-route. */
export function subRouteKey(of: { subRouteId: string; direction: Direction }): string {
  return `${of.subRouteId} ${of.direction}`;
}

export function stopIdsOf(pattern: Pattern): string[] {
  return pattern.calls.map((call) => call.stopId);
}

/** Each call's index in `stopIds`, or -1. The relay's bundle can be newer than the phone's. */
export function alignCalls(calls: readonly Call[], stopIds: readonly string[]): number[] {
  const seenAt = new Map<string, number>();
  return calls.map(({ stopId }) => {
    const index = stopIds.indexOf(stopId, (seenAt.get(stopId) ?? -1) + 1);
    if (index >= 0) seenAt.set(stopId, index);
    return index;
  });
}
