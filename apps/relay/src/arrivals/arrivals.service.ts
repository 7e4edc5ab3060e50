import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Eta, Instant, Vehicle } from '@lailo/transit';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Subject, type Observable } from 'rxjs';
import { LeadershipService } from '../leadership/leadership.service.ts';
import { Metrics } from '../operations/metrics.ts';
import { freshest } from './freshest.ts';
import { LiveFeeds } from './live-feeds.ts';
import { RouteCatalog, type RouteFacts } from './route-catalog.ts';

/** Milliseconds. A look costs nothing unless a route is due, and soon notices a changed clock. */
const LOOK_EVERY = 500;

export interface RouteLive {
  routeId: string;
  etas: Eta[];
  vehicles: Vehicle[];
  /** Plates that say that they have left service, as against just vanishing. */
  offDuty: string[];
  /** Of `etas`. */
  fetchedAt: Instant;
}

interface Hold {
  holders: number;
  facts: Promise<RouteFacts | undefined>;
  polling: boolean;
  announcedAt?: Instant;
}

/** Keeps routes up to date, ahead of riders' requests, for reminders and countdowns. */
@Injectable()
export class ArrivalsService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(ArrivalsService.name);
  private readonly holds = new Map<string, Hold>();
  private readonly updates = new Subject<RouteLive>();
  private timer: NodeJS.Timeout | undefined;
  private turn: Promise<void> = Promise.resolve();

  /** Each held route after each successful poll. Silent while TDX fails. */
  readonly updates$: Observable<RouteLive> = this.updates.asObservable();

  constructor(
    private readonly catalog: RouteCatalog,
    private readonly feeds: LiveFeeds,
    private readonly leadership: LeadershipService,
    metrics: Metrics,
  ) {
    metrics.gauge('lailo_held_routes', 'Routes polled for reminders', () => this.holds.size);
  }

  onModuleInit(): void {
    this.timer = setInterval(() => this.holds.forEach((hold) => this.poll(hold)), LOOK_EVERY);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
    this.updates.complete();
  }

  /** Polls the route until every holder has called the function that it was given. */
  hold(routeId: string): () => void {
    const hold = this.holds.get(routeId) ?? {
      holders: 0,
      facts: this.catalog.get(routeId),
      polling: false,
    };
    this.holds.set(routeId, hold);
    hold.holders++;
    let released = false;
    return () => {
      if (!released && --hold.holders === 0) this.holds.delete(routeId);
      released = true;
    };
  }

  /** The route now, or as last seen if TDX fails. Undefined if unknown or never seen. */
  async live(routeId: string, onlyStopId?: string): Promise<RouteLive | undefined> {
    const facts = await this.catalog.get(routeId);
    return facts && freshest(this.refresh(facts), () => this.read(facts, onlyStopId));
  }

  private async poll(hold: Hold): Promise<void> {
    if (hold.polling || !this.leadership.isActive) return;
    hold.polling = true;
    try {
      const facts = await hold.facts;
      if (!facts) return;
      await this.refresh(facts);
      const fetchedAt = this.feeds.lastFetchedAt(facts.route);
      if (fetchedAt === hold.announcedAt) return;
      hold.announcedAt = fetchedAt;
      // A city's routes arrive together. One to a turn of the event loop keeps timers punctual.
      await (this.turn = this.turn.then(() => nextTurn()));
      const live = this.read(facts);
      if (live) this.updates.next(live);
    } catch (error) {
      this.logger.error(error);
    } finally {
      hold.polling = false;
    }
  }

  private refresh({ route }: RouteFacts): Promise<unknown> {
    return Promise.all([
      this.feeds.refreshEtas(route, 'reminders'),
      this.feeds.refreshVehicles(route, 'reminders'),
    ]);
  }

  private read({ layout, ...rest }: RouteFacts, onlyStopId?: string): RouteLive | undefined {
    // One layout serves both readings.
    const facts = { layout, ...rest };
    const etas = this.feeds.etasOnce(facts, onlyStopId);
    if (!etas) return undefined;
    return {
      routeId: facts.route.id,
      etas: etas.value,
      vehicles: this.feeds.vehicles(facts)?.value ?? [],
      offDuty: this.feeds.offDuty(facts.route),
      fetchedAt: etas.fetchedAt,
    };
  }
}
