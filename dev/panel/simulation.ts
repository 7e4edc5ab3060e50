import { SECOND } from '@lailo/transit';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { simulatorUrl } from '../browser/simulator.ts';
import { Control } from '../simulator/control/client.ts';

export const control = new Control(simulatorUrl);
export const queries = new QueryClient();

/** Something read from the control API, again every second if it is `live`. */
export function useControl<Answer>(
  key: string[],
  read: () => Promise<Answer>,
  pace?: 'live',
): Answer | undefined {
  const refetchInterval = pace ? SECOND : false;
  return useQuery({ queryKey: key, queryFn: read, refetchInterval }, queries).data;
}

/** False when the relay asks TDX itself, so that there is nothing to steer. */
export function useIsSimulated(): boolean {
  return useControl(['config'], () => control.config())?.simulated ?? true;
}
