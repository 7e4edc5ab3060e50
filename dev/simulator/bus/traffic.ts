import { HOUR, SECOND, type Clock, type Instant } from '@lailo/transit';
import type { z } from 'zod';
import type { Feed } from '../feed.ts';
import { DWELL_SECONDS } from './driving.ts';
import type { Route, Run, Scene } from './model.ts';
import type { Network } from './network.ts';
import * as orders from './orders.ts';
import { sourceOf } from './regions.ts';
import { listRoute, reportRoute } from './route-report.ts';
import { scheduledRuns } from './runs.ts';
import { SteeredRoute } from './steered-route.ts';

/** Where every bus is: a function of the clock, until a control steers its route. */
export class Traffic {
  private readonly steered = new Map<Route, SteeredRoute>();
  private readonly scheduled = new Map<Route, { hour: Instant; runs: Run[] }>();

  readonly controls: NonNullable<Feed['controls']> = {
    'bus/routes': (body) =>
      this.network
        .routesIn(orders.regionSchema.parse(body).region)
        .map(listRoute)
        .sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true })),
    'bus/route': (body) =>
      reportRoute(this.sceneOf(this.network.route(orders.routeSchema.parse(body).routeId))),
    'bus/eta': this.control(orders.etaOrderSchema, (route, order, now) => route.place(order, now)),
    'bus/pass': this.control(orders.busAtStopSchema, (route, bus, now) =>
      route.place({ ...bus, seconds: -DWELL_SECONDS }, now),
    ),
    'bus/status': this.control(orders.statusOrderSchema, (route, order, now) =>
      route.setStatus(order, now),
    ),
    'bus/vanish': this.control(orders.vanishSchema, (route, { plate }, now) =>
      route.vanish(plate, now),
    ),
    'bus/off-duty': this.control(orders.platedBusSchema, (route, { plate }, now) =>
      route.endDuty(plate, now),
    ),
  };

  constructor(
    private readonly network: Network,
    private readonly clock: Clock,
  ) {}

  /** As of the source's last refresh. A steered route has no such lag, so orders show at once. */
  sceneOf(route: Route): Scene {
    const steered = this.steered.get(route);
    if (steered) return steered.sceneAt(this.lastTick(1));
    const at = this.lastTick(sourceOf(route.region).refreshSeconds);
    return { route, at, runs: this.runsOf(route, at) };
  }

  reset(): void {
    this.steered.clear();
  }

  /** Service days begin on the hour, so a route's runs hold for all of one. */
  private runsOf(route: Route, at: Instant): Run[] {
    const hour = at - (at % HOUR);
    if (this.scheduled.get(route)?.hour !== hour) {
      this.scheduled.set(route, { hour, runs: scheduledRuns(route, hour) });
    }
    return this.scheduled.get(route)!.runs;
  }

  private lastTick(seconds: number): Instant {
    const now = this.clock.now();
    return now - (now % (seconds * SECOND));
  }

  private control<Order extends { routeId: string }>(
    schema: z.ZodType<Order>,
    obey: (route: SteeredRoute, order: Order, now: Instant) => object | void,
  ): (body: unknown) => object | void {
    return (body) => {
      const order = schema.parse(body);
      const route = this.network.route(order.routeId);
      const steered = this.steered.get(route) ?? new SteeredRoute(route);
      this.steered.set(route, steered);
      return obey(steered, order, this.lastTick(1));
    };
  }
}
