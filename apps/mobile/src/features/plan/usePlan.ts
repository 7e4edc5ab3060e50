import type { Plan, PlanProblem } from '@lailo/network/plan';
import { MINUTE, type Instant } from '@lailo/transit';
import type { Waypoint } from '@lailo/transit/plan';
import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../hooks/useDevice.ts';
import { useConnected } from '../../hooks/useConnected.ts';
import { useVisible } from '../../hooks/useVisible.ts';
import { RelayRefusal } from '../../relay/client.ts';
import { planTrip } from './plan-trip.ts';

export interface PlanEnquiry {
  /** Names the two ends. It stays the same as the rider moves, so that the list holds still. */
  id: string;
  from: Waypoint;
  to: Waypoint;
  /** Undefined for now. */
  leaveAt: Instant | undefined;
}

interface PlanState {
  /** `outdated` is for a stop that the relay's newer bundle no longer has. */
  answer: Plan | PlanProblem | 'outdated' | undefined;
  unreachable: boolean;
  refresh(): Promise<unknown>;
}

/** A trip for now is planned again each minute, from wherever the rider has got to. */
export function usePlan({ id, from, to, leaveAt }: PlanEnquiry): PlanState {
  const device = useDevice();
  const connected = useConnected();
  const isForNow = leaveAt === undefined;
  const { data, error, refetch } = useQuery({
    queryKey: ['plan', id, leaveAt],
    queryFn({ signal }) {
      const departAt = leaveAt ?? Math.round(device.clock.now() / MINUTE) * MINUTE;
      return planTrip(device, { from, to, departAt }, signal);
    },
    enabled: useVisible(),
    retry: false,
    gcTime: 0,
    staleTime: isForNow ? MINUTE : Infinity,
    refetchInterval: isForNow && MINUTE,
  });
  const isOutdated = error instanceof RelayRefusal && error.code === 'unknown_id';
  return {
    answer: isOutdated ? 'outdated' : data,
    unreachable: !connected || !!error,
    refresh: async () => connected && refetch(),
  };
}
