import {
  PACKED_ESTIMATES,
  POSITIONS,
  STOP_EVENTS,
  liveQuery,
  unpackEstimates,
  wholeIsCheaper,
  type LiveFeed,
  type PackedEstimates,
} from '@lailo/tdx/live';
import {
  groupBy,
  type Clock,
  type Eta,
  type Instant,
  type Region,
  type Route,
  type Vehicle,
} from '@lailo/transit';
import {
  platesOffDuty,
  readEtas,
  readVehicles,
  type PositionReport,
  type StopEventReport,
  type VehicleReport,
} from '@lailo/transit/arrivals';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { BundleService } from '../bundle/bundle.service.ts';
import { CLOCK } from '../config/config.module.ts';
import type { Payer } from '../tdx/ration.ts';
import type { Fetched } from '../tdx/slot.ts';
import { TdxService } from '../tdx/tdx.service.ts';
import { ageOf } from '../timing/age.ts';
import { RegionFeed } from './region-feed.ts';
import { liveRoutes, type RouteFacts } from './route-catalog.ts';

const KEPT_READINGS = 200;

type RegionFeeds = {
  estimates: RegionFeed<PackedEstimates>;
  positions: RegionFeed<PositionReport>;
  stopEvents: RegionFeed<StopEventReport>;
};

/** The live bus feeds of every region, and what they last said about a route. */
@Injectable()
export class LiveFeeds implements OnModuleInit {
  private readonly regions = new Map<Region, RegionFeeds>();
  private readonly readings = new LRUCache<Fetched<PackedEstimates[]>, Fetched<Eta[]>>({
    max: KEPT_READINGS,
  });

  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly bundle: BundleService,
    private readonly tdx: TdxService,
  ) {}

  async onModuleInit(): Promise<void> {
    const routes = (await liveRoutes(this.bundle)).values();
    for (const [region, own] of groupBy(routes, (route) => route.region)) {
      const routeIds = own.map(({ id }) => id);
      this.regions.set(region, {
        estimates: this.open(PACKED_ESTIMATES, region, routeIds),
        positions: this.open(POSITIONS, region, routeIds),
        stopEvents: this.open(STOP_EVENTS, region, routeIds),
      });
    }
  }

  refreshEtas(route: Route, payer: Payer): Promise<void> {
    return this.feedsOf(route).estimates.refresh(route.id, payer);
  }

  async refreshVehicles(route: Route, payer: Payer): Promise<void> {
    const { positions, stopEvents } = this.feedsOf(route);
    await Promise.all([positions.refresh(route.id, payer), stopEvents.refresh(route.id, payer)]);
  }

  /** The age of the route's rows in whichever of the three feeds is furthest behind. */
  greatestAge(route: Route): number {
    const now = this.clock.now();
    const feeds = Object.values(this.feedsOf(route));
    return Math.max(...feeds.map((feed) => ageOf(feed.latest(route.id)?.fetchedAt, now)));
  }

  isLoading(route: Route): boolean {
    return Object.values(this.feedsOf(route)).some((feed) => feed.isLoading(route.id));
  }

  /** When any of the three feeds last answered for the route. */
  lastFetchedAt(route: Route): Instant {
    const feeds = Object.values(this.feedsOf(route));
    return Math.max(...feeds.map((feed) => feed.latest(route.id)?.fetchedAt ?? 0));
  }

  /** For riders, who ask about the same routes again and again. */
  etas(facts: RouteFacts): Fetched<Eta[]> | undefined {
    const packed = this.feedsOf(facts.route).estimates.latest(facts.route.id);
    if (!packed) return undefined;
    if (!this.readings.has(packed)) this.readings.set(packed, this.etasOnce(facts));
    return this.readings.get(packed);
  }

  /** For reminders, which can run through every route in the country and read each poll once. */
  etasOnce(facts: RouteFacts, onlyStopId?: string): Fetched<Eta[]> | undefined {
    const packed = this.feedsOf(facts.route).estimates.latest(facts.route.id);
    if (!packed) return undefined;
    const { fetchedAt } = packed;
    const reports = packed.value.flatMap(unpackEstimates);
    return { value: readEtas(facts, reports, fetchedAt, onlyStopId), fetchedAt };
  }

  /** Either of the two vehicle feeds is enough. */
  vehicles({ route, layout }: RouteFacts): Fetched<Vehicle[]> | undefined {
    const positions = this.feedsOf(route).positions.latest(route.id);
    const events = this.feedsOf(route).stopEvents.latest(route.id);
    if (!positions && !events) return undefined;
    const fetchedAt = Math.max(positions?.fetchedAt ?? 0, events?.fetchedAt ?? 0);
    const value = readVehicles(layout, positions?.value ?? [], events?.value ?? [], fetchedAt);
    return { value, fetchedAt };
  }

  offDuty(route: Route): string[] {
    const { positions, stopEvents } = this.feedsOf(route);
    const reports = [positions, stopEvents].flatMap(
      (feed): VehicleReport[] => feed.latest(route.id)?.value ?? [],
    );
    return platesOffDuty(reports, this.lastFetchedAt(route));
  }

  private feedsOf(route: Route): RegionFeeds {
    return this.regions.get(route.region)!;
  }

  private open<Row extends { routeId: string }>(
    feed: LiveFeed<Row>,
    region: Region,
    routeIds: string[],
  ): RegionFeed<Row> {
    return new RegionFeed(
      {
        routeIds,
        load: (wanted, payer) => this.tdx.rows(liveQuery(feed, region, wanted), payer),
        wholeIsCheaper: (wanted) => wholeIsCheaper(feed, wanted, routeIds.length),
        slowdown: (payer) => this.tdx.slowdown(payer),
      },
      this.clock,
    );
  }
}
