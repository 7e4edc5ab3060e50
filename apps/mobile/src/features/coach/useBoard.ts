import { callKey, dateOf, serviceDateOf, type Eta, type LocalDate } from '@lailo/transit';
import {
  boardOf,
  ridesOn,
  runBy,
  type BoardEntry,
  type Corridor,
  type Leg,
} from '@lailo/transit/coach';
import { useMemo } from 'react';
import { useMinute } from '../../hooks/useClock.ts';
import type { Live } from '../../hooks/useLive.ts';
import { useWholeStopEtas } from '../arrivals/useWholeStopEtas.ts';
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
  const live = useWholeStopEtas(stopIds);
  const corrections = useCorrections(date <= dateOf(now) ? legs.map(({ route }) => route) : []);

  const shown = useMemo(
    () => (operatorId ? runBy(operatorId, corridor) : corridor),
    [operatorId, corridor],
  );
  const rides = useMemo(() => ridesOn(date, shown, corrections), [date, shown, corrections]);
  const entries = useMemo(() => {
    const etaAtBoarding = ({ pattern: { routeId, direction }, board }: Leg): Eta | undefined =>
      live.data?.get(callKey({ routeId, direction, stopId: board.stop.id, visit: board.visit }));
    return boardOf(rides, etaAtBoarding, now);
  }, [rides, live.data, now]);
  return { shown, entries, live };
}
