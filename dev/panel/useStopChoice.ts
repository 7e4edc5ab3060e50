import { groupBy, uniqueBy } from '@lailo/transit';
import { useState } from 'react';
import { usePhone } from '../browser/phone.ts';
import type { BusAtStop, RouteListing, RouteReport } from '../simulator/bus/orders.ts';
import { cityNearest } from './places.ts';
import { control, useControl } from './simulation.ts';

interface StopOption extends BusAtStop {
  key: string;
  name: string;
}

interface Way {
  towards: string | undefined;
  stops: StopOption[];
}

interface StopChoice {
  routes: RouteListing[];
  routeId: string;
  ways: Way[];
  stop: StopOption | undefined;
  chooseRoute(routeId: string): void;
  chooseStop(key: string): void;
}

function waysOf(routeId: string, report: RouteReport | null | undefined): Way[] {
  const byDirection = groupBy(report?.patterns ?? [], ({ direction }) => direction);
  return [...byDirection].map(([direction, patterns]) => ({
    towards: patterns[0].stops.at(-1)?.name,
    stops: uniqueBy(
      patterns.flatMap(({ stops }) => stops),
      ({ stopId }) => stopId,
    ).map(({ stopId, name }) => ({
      key: `${direction} ${stopId}`,
      name,
      routeId,
      direction,
      stopId,
    })),
  }));
}

/** A stop on a route of the rider's city or on a coach route. It starts at the 307's main station. */
export function useStopChoice(): StopChoice {
  const city = usePhone(({ position }) => cityNearest(position));
  const [chosenRoute, chooseRoute] = useState('TPE16111');
  const [chosenStop, chooseStop] = useState('0 TPE15250');

  const routes = [
    ...(useControl(['routes', city], () => control.routes(city)) ?? []),
    ...(useControl(['routes', 'InterCity'], () => control.routes('InterCity')) ?? []),
  ];
  const routeId = (routes.find(({ id }) => id === chosenRoute) ?? routes[0])?.id ?? '';
  const report = useControl(['route', routeId], async () =>
    routeId ? control.route(routeId) : null,
  );

  const ways = waysOf(routeId, report);
  const stops = ways.flatMap((way) => way.stops);
  const stop = stops.find(({ key }) => key === chosenStop) ?? stops[0];
  return { routes, routeId, ways, stop, chooseRoute, chooseStop };
}
