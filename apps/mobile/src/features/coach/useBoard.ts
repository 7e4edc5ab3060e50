import { servicesAtStops } from '@lailo/network';
import { callKey, dateOf, serviceDateOf, type LocalDate } from '@lailo/transit';
import { boardOf, ridesOn, runBy, type BoardEntry, type Corridor } from '@lailo/transit/coach';
import { useMemo } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useMinute } from '../../hooks/useClock.ts';
import type { Live } from '../../hooks/useLive.ts';
import { useStopEtas } from '../arrivals/useArrivals.ts';
import { useCorrections } from '../timetable/useCoachData.ts';

interface Board {
  /** The chosen operator's part of the corridor. */
  shown: Corridor;
  entries: BoardEntry[];
  live: Live<unknown>;
}

/** One day's rides from the bundle, corrected and tracked through the relay when it is today. */
export function useBoard(
  corridor: Corridor,
  operatorId: string | undefined,
  date: LocalDate,
): Board {
  const { legs } = corridor;
  const now = useMinute();
  const stopIds = date === serviceDateOf(now) ? legs.map(({ board }) => board.stop.id) : [];
  const live = useStopEtas(stopIds);
  const services = useBundled(servicesAtStops, [[...new Set(stopIds)]]);
  const corrections = useCorrections(date <= dateOf(now) ? legs.map(({ route }) => route) : []);

  const shown = useMemo(
    () => (operatorId ? runBy(operatorId, corridor) : corridor),
    [operatorId, corridor],
  );
  const rides = useMemo(() => ridesOn(date, shown, corrections), [date, shown, corrections]);
  const entries = useMemo(() => {
    // An ETA names the main variant's pole, which another variant may not share.
    const byStop = new Map(
      services?.map((service) => [
        callKey({ ...service, stopId: service.stop.id }),
        live.data?.get(callKey(service)),
      ]),
    );
    return boardOf(
      rides,
      ({ pattern: { routeId, direction }, board: { stop, visit } }) =>
        byStop.get(callKey({ routeId, direction, stopId: stop.id, visit })),
      now,
    );
  }, [rides, services, live.data, now]);
  return { shown, entries, live };
}
