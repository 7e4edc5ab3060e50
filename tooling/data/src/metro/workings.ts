import type { MetroDeparture, MetroFrequency, StationOrder } from '@lailo/tdx/static';
import { groupBy } from '@lailo/transit';

/** The trains that call at one list of stations. */
export interface Working extends StationOrder, Omit<MetroFrequency, 'routeId'> {
  /** From every one of its stations. */
  departures: MetroDeparture[];
}

export interface LineData {
  /** The whole line in direction 0, branches last. */
  lineOrder: StationOrder | undefined;
  routeOrders: StationOrder[];
  frequencies: MetroFrequency[];
  departures: MetroDeparture[];
}

function bothWays(order: StationOrder | undefined): StationOrder[] {
  if (!order) return [];
  return [order, { ...order, direction: 1, stationIds: order.stationIds.toReversed() }];
}

/** Timetables alone show where expresses stop, and that a circle ends where it began. */
function stationsServed(order: readonly string[], departures: readonly MetroDeparture[]): string[] {
  const { destinationId } = departures[0]!;
  const departing = new Set(departures.map((departure) => departure.stationId));
  const served = order.filter((id) => departing.has(id));
  const start = Math.max(0, served.indexOf(destinationId));
  return [...served.slice(start), ...served.slice(0, start), destinationId];
}

/** A line's workings: by headway where those are published, else from station timetables. */
export function workingsOf({
  lineOrder,
  routeOrders,
  frequencies,
  departures,
}: LineData): Working[] {
  const orders = routeOrders.length > 0 ? routeOrders : bothWays(lineOrder);
  const listed = orders.map((order): Working => {
    const own = frequencies.filter(({ routeId }) => routeId === order.routeId);
    return {
      ...order,
      bands: own.flatMap((frequency) => frequency.bands),
      hours: own.flatMap((frequency) => frequency.hours),
      departures: departures.filter(
        ({ routeId, destinationId }) =>
          routeId === order.routeId && destinationId === order.stationIds.at(-1),
      ),
    };
  });
  const byHeadway = listed.filter((working) => working.bands.length > 0);

  const alike = groupBy(
    departures.filter(({ routeId }) => !byHeadway.some((working) => working.routeId === routeId)),
    (train) => [train.routeId, train.direction, train.destinationId, train.stoppingPattern].join(),
  );
  const byTimetable = [...alike.values()].flatMap((trains): Working[] => {
    const { routeId, direction } = trains[0];
    const order =
      orders.find((each) => each.routeId === routeId && each.direction === direction) ??
      bothWays(lineOrder)[direction];
    if (!order) return [];
    const stationIds = stationsServed(order.stationIds, trains);
    return [{ ...order, routeId, stationIds, bands: [], hours: [], departures: trains }];
  });

  const running = [...byHeadway, ...byTimetable];
  return running.length > 0 ? running : listed;
}
