import { MINUTE, MINUTES_PER_DAY, SECOND, type Instant } from '@lailo/transit';
import { BadRequest } from '../feed.ts';
import { isOnRoad } from './driving.ts';
import type { Call, Route, Run, Scene, StopStatus } from './model.ts';
import type { EtaOrder, StatusOrder, SteeredBus } from './orders.ts';
import { plateFor, scheduledRuns } from './runs.ts';
import { Target } from './target.ts';

/** Longer than any reminder's lead, so that the bus behind sets none off. */
const GAP_BEHIND = 12 * MINUTE;
const LAST_BUS_SECONDS = 9 * 60;

/** A route whose scheduled buses have been overruled through the control API. */
export class SteeredRoute {
  private readonly placed = new Map<string, Run>();
  private readonly withdrawn = new Set<string>();
  private readonly statuses = new Map<Call, StopStatus>();
  private isTracked = true;
  private extraBuses = 0;

  constructor(private readonly route: Route) {}

  sceneAt(at: Instant): Scene {
    const scheduled = scheduledRuns(this.route, at)
      .filter(({ id }) => !this.withdrawn.has(id))
      .map((run) => (this.isTracked ? run : { ...run, trackedFrom: Infinity }));
    const runs = [...scheduled, ...this.placed.values()];
    return { route: this.route, at, runs, statuses: this.statuses };
  }

  /** Negative seconds put the bus beyond the stop. */
  place(order: EtaOrder, now: Instant): SteeredBus {
    const target = new Target(this.route, order);
    const { runs } = this.sceneAt(now);
    const due = target.due(runs, now);
    const bus = order.plate
      ? runs.findLast(({ plate }) => plate === order.plate)
      : due.find(({ pattern }) => target.patterns.includes(pattern));
    const arrival = now + order.seconds * SECOND;

    for (const run of due) {
      const isInTheWay = order.lastBus || target.arrivalOf(run) < arrival + GAP_BEHIND;
      if (isInTheWay && !run.steered) this.withdraw(run);
    }
    if (bus) this.withdraw(bus);
    for (const call of target.calls) this.statuses.delete(call);

    const trip = bus && target.patterns.includes(bus.pattern) ? bus : undefined;
    const pattern = trip?.pattern ?? target.patterns[0];
    const { offsets } = trip ?? pattern;
    const start = arrival - (offsets[target.indexIn(pattern)] ?? 0) * SECOND;
    const plate =
      order.plate ?? bus?.plate ?? plateFor(pattern, 2 * MINUTES_PER_DAY + this.extraBuses++);
    this.placed.set(plate, {
      id: plate,
      plate,
      pattern,
      start,
      offsets,
      trackedFrom: now,
      setOutAt: trip?.setOutAt ?? Math.min(now, trip?.start ?? start),
      isLast: order.lastBus ?? trip?.isLast ?? false,
      steered: true,
    });
    return { plate };
  }

  setStatus({ status, ...stop }: StatusOrder, now: Instant): void {
    if (status === 'lastBus') {
      this.place({ ...stop, seconds: LAST_BUS_SECONDS, lastBus: true }, now);
      return;
    }
    const target = new Target(this.route, stop);
    for (const call of target.calls) {
      if (status === 'normal') this.statuses.delete(call);
      else this.statuses.set(call, status);
    }
    if (status === 'normal' || status === 'skipped') return;
    // No bus may be seen driving towards a stop that expects none.
    for (const run of target.due(this.sceneAt(now).runs, now)) {
      if (status !== 'notDeparted' || isOnRoad(run, now)) this.withdraw(run);
    }
  }

  vanish(plate: string | undefined, now: Instant): void {
    if (plate) return this.withdraw(this.onRoad(plate, now));
    this.isTracked = false;
    this.placed.clear();
  }

  endDuty(plate: string, now: Instant): void {
    const run = this.onRoad(plate, now);
    this.withdraw(run);
    this.placed.set(plate, { ...run, offDutyAt: now });
  }

  private onRoad(plate: string, now: Instant): Run {
    const run = this.sceneAt(now).runs.find((run) => run.plate === plate && isOnRoad(run, now));
    if (!run) throw new BadRequest(`No bus ${plate} is running on route ${this.route.id}`);
    return run;
  }

  private withdraw({ id, plate }: Run): void {
    this.withdrawn.add(id);
    this.placed.delete(plate);
  }
}
