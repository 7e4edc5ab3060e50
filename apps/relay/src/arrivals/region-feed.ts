import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_FILTER_VALUES } from '@lailo/tdx';
import { HOUR, SECOND, groupBy, minBy, type Clock, type Instant } from '@lailo/transit';
import { isDue, type Fetched, type Slot } from '../tdx/slot.ts';
import type { Payer } from '../tdx/ration.ts';
import { ageOf } from '../timing/age.ts';

/** A little under the app's 20 s, so that each of its refreshes brings news. */
export const FRESH_FOR = 15 * SECOND;
/** A route stays watched for this many rounds after it was last asked for. */
const WATCHED_ROUNDS = 3;
const USELESS_AFTER = HOUR;
/** Milliseconds for which a call waits for others to share it. */
const GATHERING = 15;

export interface RegionSource<Row> {
  routeIds: readonly string[];
  /** The rows of some routes, or of them all. */
  load(routeIds: string[] | undefined, payer: Payer): Promise<Row[]>;
  wholeIsCheaper(wanted: number): boolean;
  slowdown(payer: Payer): number;
}

interface RouteSlot<Row> extends Slot<Row[]> {
  routeId: string;
  /** The request that keeps it watched: of the recent ones, the one least short of points. */
  asked?: { at: Instant; payer: Payer };
}

interface Batch<Row> {
  slots: Set<RouteSlot<Row>>;
  /** The most pressing first. */
  payers: Payer[];
  sent: Promise<void>;
}

/**
 * One live feed of one region. The first to find its route out of date renews every watched route,
 * so the calls to TDX follow the number of cities in use and not the number of riders.
 */
export class RegionFeed<Row extends { routeId: string }> {
  private readonly slots: Map<string, RouteSlot<Row>>;
  private batch: Batch<Row> | undefined;
  private roundAt: Instant | undefined;
  /** When calls were made between rounds, for routes that weren't being watched. */
  private extraCalls: Instant[] = [];

  constructor(
    private readonly source: RegionSource<Row>,
    private readonly clock: Clock,
  ) {
    this.slots = new Map(source.routeIds.map((routeId) => [routeId, { routeId }]));
  }

  latest(routeId: string): Fetched<Row[]> | undefined {
    const fetched = this.slots.get(routeId)?.fetched;
    const age = Math.abs(this.clock.now() - (fetched?.fetchedAt ?? Infinity));
    return age < USELESS_AFTER ? fetched : undefined;
  }

  isLoading(routeId: string): boolean {
    return !!this.slots.get(routeId)?.loading;
  }

  /** Watches a route. Resolves when its rows are fresh, or TDX has failed to renew them. */
  async refresh(routeId: string, payer: Payer): Promise<void> {
    const slot = this.slots.get(routeId);
    if (!slot) return;
    const now = this.clock.now();
    const slowdown = this.source.slowdown(payer);
    if (slowdown <= this.slowdownOf(slot, now)) slot.asked = { at: now, payer };
    if (!isDue(slot, FRESH_FOR * slowdown, now)) return;
    if (!slot.loading) await this.join(slot, payer);
    // A later call may take the slot over.
    while (slot.loading) await slot.loading;
  }

  private join(slot: RouteSlot<Row>, payer: Payer): Promise<void> {
    const batch: Batch<Row> = (this.batch ??= {
      slots: new Set(),
      payers: [],
      sent: sleep(GATHERING).then(() => this.send(batch)),
    });
    batch.slots.add(slot);
    if (payer.purpose === 'reminders') batch.payers.unshift(payer);
    else batch.payers.push(payer);
    return batch.sent;
  }

  private send({ slots: asked, payers }: Batch<Row>): void {
    this.batch = undefined;
    const payer = minBy(payers, (each) => this.source.slowdown(each))!;
    const slowdown = this.source.slowdown(payer);
    if (slowdown === Infinity) return;

    const now = this.clock.now();
    const all = [...this.slots.values()];
    // A payer doesn't carry along the routes of those who are much shorter of points.
    const watched = all.filter(
      (slot) => asked.has(slot) || this.slowdownOf(slot, now) < 2 * slowdown,
    );
    const whole = this.wholeIsCheaper(watched.length, payer, now);
    const newRound = whole || ageOf(this.roundAt, now) >= FRESH_FOR;
    if (newRound) this.roundAt = now;
    else this.extraCalls.push(now);
    if (whole) return this.fill(all, this.source.load(undefined, payer));

    const wanted = newRound ? watched : [...asked];
    while (wanted.length > 0) {
      const slots = wanted.splice(0, MAX_FILTER_VALUES);
      const routeIds = slots.map(({ routeId }) => routeId);
      this.fill(slots, this.source.load(routeIds, payer));
    }
  }

  /** Extra calls count too, so that going through a region route by route costs little more. */
  private wholeIsCheaper(watched: number, payer: Payer, now: Instant): boolean {
    const keptFor = FRESH_FOR * this.source.slowdown(payer);
    this.extraCalls = this.extraCalls.filter((at) => ageOf(at, now) < keptFor);
    return this.source.wholeIsCheaper(watched + this.extraCalls.length * MAX_FILTER_VALUES);
  }

  /** Infinity for a route that is not being watched. */
  private slowdownOf({ asked }: RouteSlot<Row>, now: Instant): number {
    const isWatched = asked && ageOf(asked.at, now) < WATCHED_ROUNDS * FRESH_FOR;
    return isWatched ? this.source.slowdown(asked.payer) : Infinity;
  }

  private fill(slots: RouteSlot<Row>[], answer: Promise<Row[]>): void {
    const fetchedAt = this.clock.now();
    // A later call for the same route takes its slot over.
    const settle = (update: (slot: RouteSlot<Row>) => Slot<Row[]>): void => {
      for (const slot of slots.filter((each) => each.loading === loading)) {
        Object.assign(slot, { loading: undefined, failure: undefined }, update(slot));
      }
    };
    const loading: Promise<void> = answer.then(
      (rows) => {
        const byRoute = groupBy(rows, (row) => row.routeId);
        settle(({ routeId, fetched }) => {
          // A dead source answers with nothing too, so earlier rows are left to age out.
          const value = rows.length > 0 ? byRoute.get(routeId) : fetched?.value;
          return { fetched: { value: value ?? [], fetchedAt } };
        });
      },
      (error: unknown) => settle(() => ({ failure: { error, at: this.clock.now() } })),
    );
    for (const slot of slots) slot.loading = loading;
  }
}
