import {
  STALE_AFTER,
  hasLiveFeed,
  minBy,
  type Eta,
  type Instant,
  type Route,
  type Vehicle,
} from '@lailo/transit';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Subject, type Observable } from 'rxjs';
import type { CallerId } from '../http/caller.ts';
import { LeadershipService } from '../leadership/leadership.service.ts';
import { Metrics } from '../operations/metrics.ts';
import { PointsMeter } from '../tdx/points-meter.ts';
import type { Payer } from '../tdx/ration.ts';
import { Pacer } from '../timing/pacer.ts';
import { freshest } from './freshest.ts';
import { LiveFeeds } from './live-feeds.ts';
import { FRESH_FOR } from './region-feed.ts';
import { RouteCatalog, type RouteFacts } from './route-catalog.ts';

/** Milliseconds. A look costs nothing unless a route is due, and soon notices a changed clock. */
const LOOK_EVERY = 500;

export interface RouteLive {
  facts: RouteFacts;
  etas: Eta[];
  vehicles: Vehicle[];
  /** Plates that say that they have left service, as against just vanishing. */
  offDuty: string[];
  /** Of `etas`. */
  fetchedAt: Instant;
}

/** Needs a route kept up to date. */
export interface Holder {
  routeId: string;
  caller?: CallerId | undefined;
}

interface Hold {
  holders: Set<Holder>;
  polling: boolean;
  announcedAt?: Instant;
}

/** Keeps routes up to date, ahead of riders' requests, for reminders and countdowns. */
@Injectable()
export class ArrivalsService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(ArrivalsService.name);
  private readonly holds = new Map<string, Hold>();
  private readonly updates = new Subject<RouteLive>();
  private readonly pacer = new Pacer();
  private timer: NodeJS.Timeout | undefined;

  /** Each held route after each successful poll. Silent while TDX fails. */
  readonly updates$: Observable<RouteLive> = this.updates.asObservable();

  constructor(
    private readonly catalog: RouteCatalog,
    private readonly feeds: LiveFeeds,
    private readonly leadership: LeadershipService,
    private readonly meter: PointsMeter,
    metrics: Metrics,
  ) {
    metrics.gauge('lailo_held_routes', 'Routes polled for reminders', () => this.holds.size);
  }

  onModuleInit(): void {
    const look = (): void => this.holds.forEach((hold, routeId) => this.poll(routeId, hold));
    this.timer = setInterval(look, LOOK_EVERY);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
    this.updates.complete();
  }

  /** Polls the route until each of its holders is released. */
  hold(holder: Holder): void {
    const hold = this.holds.get(holder.routeId) ?? { holders: new Set(), polling: false };
    hold.holders.add(holder);
    this.holds.set(holder.routeId, hold);
  }

  release(holder: Holder): void {
    const holders = this.holds.get(holder.routeId)?.holders;
    if (holders?.delete(holder) && holders.size === 0) this.holds.delete(holder.routeId);
  }

  /** The route now, or as last seen if TDX is slow or fails. Undefined if never seen. */
  async live(
    facts: RouteFacts,
    caller?: CallerId,
    onlyStopId?: string,
  ): Promise<RouteLive | undefined> {
    const { route } = facts;
    if (!hasLiveFeed(route)) return undefined;
    const read = (): RouteLive | undefined => this.read(facts, onlyStopId);
    // The rider has seen nothing newer, and the poll under way is about to be announced.
    if (this.feeds.isLoading(route) && this.feeds.greatestAge(route) < STALE_AFTER) return read();
    return freshest(this.refresh(route, caller), read);
  }

  private async poll(routeId: string, hold: Hold): Promise<void> {
    if (hold.polling || !this.leadership.isActive) return;
    hold.polling = true;
    try {
      const route = await this.catalog.find(routeId);
      if (!route) return;
      if (this.feeds.greatestAge(route) >= FRESH_FOR) {
        const thriftiest = minBy(hold.holders, ({ caller }) => this.meter.spentTodayBy(caller));
        await this.refresh(route, thriftiest?.caller);
      }
      const fetchedAt = this.feeds.lastFetchedAt(route);
      if (fetchedAt === hold.announcedAt) return;
      hold.announcedAt = fetchedAt;
      // A city's routes arrive together.
      await this.pacer.wait();
      const facts = await this.catalog.getOnce(routeId);
      const live = facts && this.read(facts);
      if (live) this.updates.next(live);
    } catch (error) {
      this.logger.error(error);
    } finally {
      hold.polling = false;
    }
  }

  private refresh(route: Route, caller: CallerId | undefined): Promise<unknown> {
    const payer: Payer = { purpose: 'reminders', caller };
    return Promise.all([
      this.feeds.refreshEtas(route, payer),
      this.feeds.refreshVehicles(route, payer),
    ]);
  }

  private read(facts: RouteFacts, onlyStopId?: string): RouteLive | undefined {
    const etas = this.feeds.etasOnce(facts, onlyStopId);
    if (!etas) return undefined;
    return {
      facts,
      etas: etas.value,
      vehicles: this.feeds.vehicles(facts)?.value ?? [],
      offDuty: this.feeds.offDuty(facts.route),
      fetchedAt: etas.fetchedAt,
    };
  }
}
