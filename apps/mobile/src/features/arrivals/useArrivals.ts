import { etasSchema, MAX_STOPS_PER_REQUEST, vehiclesSchema } from '@lailo/contract';
import { callKey, type Direction, type Eta, type Vehicle } from '@lailo/transit';
import { useMemo } from 'react';
import { useLive, type Live } from '../../hooks/useLive.ts';
import type { RelayClient } from '../../relay/client.ts';

export function useRouteEtas(route: string, dir: Direction, enabled = true): Live<Eta[]> {
  return useLive({
    key: ['eta', route, dir],
    load: (relay, signal) => relay.call('/eta', etasSchema, { query: { route, dir }, signal }),
    enabled,
  });
}

export function useVehicles(route: string, dir: Direction, enabled = true): Live<Vehicle[]> {
  return useLive({
    key: ['vehicles', route, dir],
    load: (relay, signal) =>
      relay.call('/vehicles', vehiclesSchema, { query: { route, dir }, signal }),
    enabled,
  });
}

/** Sorted, so that a request says nothing of which stop is nearest. */
function listStops(stopIds: readonly string[]): string {
  return [...new Set(stopIds)].slice(0, MAX_STOPS_PER_REQUEST).sort().join();
}

export function loadStopEtas(
  relay: RelayClient,
  stopIds: readonly string[],
  signal?: AbortSignal,
): Promise<Eta[]> {
  return relay.call('/eta', etasSchema, { query: { stop: listStops(stopIds) }, signal });
}

/** Every ETA at the given stops in one request, by `callKey`. */
export function useStopEtas(stopIds: readonly string[]): Live<Map<string, Eta>> {
  const live = useLive({
    key: ['eta', listStops(stopIds)],
    load: (relay, signal) => loadStopEtas(relay, stopIds, signal),
    enabled: stopIds.length > 0,
    keepPrevious: true,
  });
  const data = useMemo(
    () => live.data && new Map(live.data.map((eta) => [callKey(eta), eta])),
    [live.data],
  );
  return { ...live, data };
}
