import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { BusAtStop } from '../simulator/bus/orders.ts';
import { Card, Select } from './parts.tsx';
import { control, queries } from './simulation.ts';
import { useStopChoice } from './useStopChoice.ts';

const ORDERS: Record<string, (stop: BusAtStop) => Promise<unknown>> = {
  '12 min away': (stop) => control.setEta({ ...stop, seconds: 12 * 60 }),
  'Bring close': (stop) => control.bringClose(stop),
  'Drive past': (stop) => control.passStop(stop),
  'Last bus': (stop) => control.setStatus({ ...stop, status: 'lastBus' }),
  'Skip the stop': (stop) => control.setStatus({ ...stop, status: 'skipped' }),
  'Lose tracking': ({ routeId }) => control.vanish({ routeId }),
};

export function BusCard(): ReactNode {
  const { routes, routeId, ways, stop, chooseRoute, chooseStop } = useStopChoice();
  const order = useMutation(
    { mutationFn: async (name: string) => stop && ORDERS[name]?.(stop) },
    queries,
  );
  const outcome = order.isSuccess
    ? `${order.variables}: the app shows it at its next refresh.`
    : 'These steer the next bus due at that stop.';

  return (
    <Card title="Buses">
      <Select label="Route" value={routeId} onChange={chooseRoute}>
        {routes.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </Select>
      <Select label="Stop" value={stop?.key ?? ''} onChange={chooseStop}>
        {ways.map(({ towards, stops }, index) => (
          <optgroup key={index} label={`往 ${towards}`}>
            {stops.map(({ key, name }) => (
              <option key={key} value={key}>
                {name}
              </option>
            ))}
          </optgroup>
        ))}
      </Select>
      <div className="dev-actions">
        {Object.keys(ORDERS).map((name) => (
          <button key={name} disabled={!stop} onClick={() => order.mutate(name)}>
            {name}
          </button>
        ))}
      </div>
      <p role="status">{order.error?.message ?? outcome}</p>
    </Card>
  );
}
