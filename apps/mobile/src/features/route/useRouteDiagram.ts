import {
  hasLiveFeed,
  isLastBus,
  type Call,
  type Eta,
  type Name,
  type Pattern,
  type Route,
  type Variant,
  type Vehicle,
} from '@lailo/transit';
import {
  etasAlong,
  isRidersCall,
  openingCall,
  vehiclesAlong,
  type Wanted,
} from '@lailo/transit/route-diagram';
import { useMemo, useState } from 'react';
import type { Live } from '../../hooks/useLive.ts';
import { usePosition } from '../../hooks/usePosition.ts';
import { colourOfRoute, usePalette } from '../../theme/index.ts';
import { useRouteEtas, useVehicles } from '../arrivals/useArrivals.ts';

/** Flat, so that a row redraws only when one of its own values changes. */
export interface DiagramRow {
  route: Route;
  pattern: Pattern;
  call: Call;
  colour: string;
  selected: boolean;
  eta: Eta | undefined;
  loading: boolean;
  /** The last bus is tagged at its next stop and the rider's, and not all down the line. */
  tagsLastBus: boolean;
  /** The variant that the coming bus runs, when it isn't the one shown. */
  otherVariant: Name | undefined;
  /** Space-separated plates of the buses before this stop and, at the last stop, after it. */
  approaching: string;
}

export interface RouteDiagram {
  pattern: Pattern;
  colour: string;
  rows: DiagramRow[];
  vehicles: Vehicle[];
  openingCall: Call;
  riderCall: Call | undefined;
  /** Metro lines have no live times. */
  live: Live<Eta[]> | undefined;
}

export interface DiagramViewProps {
  diagram: RouteDiagram;
  onCallPress(call: Call): void;
}

function useOpening(
  pattern: Pattern,
  wanted: Wanted,
): Pick<RouteDiagram, 'openingCall' | 'riderCall'> {
  const { position } = usePosition();
  // Only the first fix counts, or the list would chase a moving rider.
  const [rider, setRider] = useState(position);
  if (position && !rider) setRider(position);

  return useMemo(() => {
    const call = openingCall(pattern, wanted, rider);
    const near = call && isRidersCall(call, wanted, rider);
    return { openingCall: call ?? pattern.calls[0]!, riderCall: near ? call : undefined };
  }, [pattern, rider, wanted]);
}

export function useRouteDiagram(
  route: Route,
  patterns: Pattern[],
  variant: Variant,
  wanted: Wanted,
): RouteDiagram {
  const { pattern } = variant;
  const isLive = hasLiveFeed(route);
  const etas = useRouteEtas(route.id, pattern.direction, isLive);
  const fleet = useVehicles(route.id, pattern.direction, isLive);
  const opening = useOpening(pattern, wanted);
  const { brand } = usePalette();
  const colour = (!isLive && colourOfRoute(route)) || brand;
  const loading = etas.status === 'loading';

  const drawn = useMemo(() => {
    const along = etasAlong(variant, patterns, etas.data ?? []);
    const gaps = vehiclesAlong(variant, patterns, fleet.data ?? []);
    const rows = pattern.calls.map((call, index): DiagramRow => {
      const eta = along[index];
      const running = patterns.find(
        ({ id }) => id === eta?.patternId && !variant.patternIds.includes(id),
      )?.name;
      const finished = call.order === pattern.calls.length ? gaps.get(call.order) : undefined;
      const buses = [...(gaps.get(index) ?? []), ...(finished ?? [])];
      return {
        route,
        pattern,
        call,
        colour,
        selected: call === opening.riderCall,
        eta,
        loading,
        tagsLastBus: call === opening.riderCall || !isLastBus(along[index - 1]),
        otherVariant: running?.zh === pattern.name.zh ? undefined : running,
        approaching: buses.map((bus) => bus.plate).join(' '),
      };
    });
    return { rows, vehicles: [...gaps.values()].flat() };
  }, [colour, etas.data, fleet.data, loading, opening, pattern, patterns, route, variant]);

  const refresh = (): Promise<unknown> => Promise.all([etas.refresh(), fleet.refresh()]);
  return { pattern, colour, ...drawn, ...opening, live: isLive ? { ...etas, refresh } : undefined };
}
