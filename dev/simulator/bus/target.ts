import type { Instant } from '@lailo/transit';
import { BadRequest } from '../feed.ts';
import { DWELL, arrivalAt } from './driving.ts';
import type { Call, Pattern, Route, Run } from './model.ts';
import type { BusAtStop } from './orders.ts';

/** The stop that an order names, in every pattern of its direction that calls there. */
export class Target {
  /** The patterns that the order allows a bus to be on. */
  readonly patterns: [Pattern, ...Pattern[]];
  private readonly callOf = new Map<Pattern, Call>();

  constructor(route: Route, { stopId, direction, subRouteId, visit = 1 }: BusAtStop) {
    const callIn = ({ calls }: Pattern): Call | undefined =>
      calls.filter(({ keys }) => keys.StopUID === stopId)[visit - 1];
    const [first, ...others] = route.patterns.filter(
      (pattern) =>
        callIn(pattern) &&
        pattern.direction === (direction ?? pattern.direction) &&
        pattern.keys.SubRouteUID === (subRouteId ?? pattern.keys.SubRouteUID),
    );
    if (!first) throw new BadRequest(`Route ${route.id} makes no such call at ${stopId}`);

    for (const pattern of route.patterns) {
      const call = callIn(pattern);
      if (call && pattern.direction === first.direction) this.callOf.set(pattern, call);
    }
    this.patterns = [first, ...others.filter((pattern) => this.callOf.has(pattern))];
  }

  get calls(): Call[] {
    return [...this.callOf.values()];
  }

  indexIn(pattern: Pattern): number {
    return pattern.calls.findIndex((call) => call === this.callOf.get(pattern));
  }

  arrivalOf(run: Run): Instant {
    return arrivalAt(run, this.indexIn(run.pattern));
  }

  /** The runs that have yet to leave the stop, soonest first. */
  due(runs: Run[], now: Instant): Run[] {
    return runs
      .filter((run) => this.callOf.has(run.pattern) && run.offDutyAt === undefined)
      .filter((run) => this.arrivalOf(run) + DWELL > now)
      .sort((a, b) => this.arrivalOf(a) - this.arrivalOf(b));
  }
}
