import { serviceAlertsSchema } from '@lailo/contract';
import { MINUTE } from '@lailo/transit';
import type { ReactElement } from 'react';
import { useLive } from '../../hooks/useLive.ts';
import { AlertsBanner } from '../alerts/AlertsBanner.tsx';

export function RouteAlerts({ routeId }: { routeId: string }): ReactElement {
  const { data } = useLive({
    key: ['alerts', routeId],
    load: (relay, signal) =>
      relay.call('/alerts', serviceAlertsSchema, { query: { route: routeId }, signal }),
    every: 5 * MINUTE,
  });
  return <AlertsBanner alerts={data} />;
}
