import { servicesAtStops } from '@lailo/network';
import { alertsQuery } from '@lailo/tdx/live';
import {
  MINUTE,
  REGIONS,
  groupBy,
  hasLiveFeed,
  type Clock,
  type Direction,
  type Eta,
  type Region,
  type ServiceAlert,
  type Vehicle,
} from '@lailo/transit';
import { alertsOfRoute, type AlertReport } from '@lailo/transit/arrivals';
import { Inject, Injectable } from '@nestjs/common';
import { BundleService } from '../bundle/bundle.service.ts';
import { CLOCK } from '../config/config.module.ts';
import { RelayError } from '../http/relay-error.ts';
import type { CachedFeed } from '../tdx/cached-feed.ts';
import type { Payer } from '../tdx/ration.ts';
import type { Fetched } from '../tdx/slot.ts';
import { TdxService } from '../tdx/tdx.service.ts';
import { freshest } from './freshest.ts';
import { LiveFeeds } from './live-feeds.ts';
import { RouteCatalog } from './route-catalog.ts';

function noLiveData(): never {
  throw new RelayError('source_unavailable', 'There is no live data at the moment.');
}

function only<Item>(fetched: Fetched<Item[]>, keep: (item: Item) => boolean): Fetched<Item[]> {
  return { ...fetched, value: fetched.value.filter(keep) };
}

function heading(direction: Direction | undefined): (item: Eta | Vehicle) => boolean {
  return (item) => direction === undefined || item.direction === direction;
}

/** Answers riders. An id without a live feed gets an empty list, and costs no call to TDX. */
@Injectable()
export class LookupsService {
  private readonly alertFeed: CachedFeed<Region, AlertReport[]>;

  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly bundle: BundleService,
    private readonly catalog: RouteCatalog,
    private readonly feeds: LiveFeeds,
    tdx: TdxService,
  ) {
    this.alertFeed = tdx.feed({
      ttl: 5 * MINUTE,
      max: REGIONS.length,
      async load(region: Region, payer) {
        const query = alertsQuery(region);
        return query ? tdx.rows(query, payer) : [];
      },
    });
  }

  async etasOfRoute(
    routeId: string,
    direction: Direction | undefined,
    payer: Payer,
  ): Promise<Fetched<Eta[]>> {
    return only((await this.etas(routeId, payer)) ?? noLiveData(), heading(direction));
  }

  /** Leaves out the routes of a city whose feed is down, unless that is all of them. */
  async etasAtStops(stopIds: string[], payer: Payer): Promise<Fetched<Eta[]>> {
    const services = await servicesAtStops(this.bundle, stopIds);
    const byRoute = groupBy(
      services.filter(({ route }) => hasLiveFeed(route)),
      ({ route }) => route.id,
    );
    if (byRoute.size === 0) return this.nothing();
    const answers = await Promise.all(
      [...byRoute].map(async ([routeId, calls]) => {
        const etas = await this.etas(routeId, payer);
        return etas ? [only(etas, (eta) => calls.some(({ stopId }) => stopId === eta.stopId))] : [];
      }),
    );
    const found = answers.flat();
    if (found.length === 0) noLiveData();
    return {
      value: found.flatMap(({ value }) => value),
      fetchedAt: Math.min(...found.map(({ fetchedAt }) => fetchedAt)),
    };
  }

  async vehicles(
    routeId: string,
    direction: Direction | undefined,
    payer: Payer,
  ): Promise<Fetched<Vehicle[]>> {
    const facts = await this.catalog.get(routeId);
    if (!facts) return this.nothing();
    const refreshing = this.feeds.refreshVehicles(facts.route, payer);
    const vehicles = await freshest(refreshing, () => this.feeds.vehicles(facts));
    return only(vehicles ?? noLiveData(), heading(direction));
  }

  async alerts(routeId: string, payer: Payer): Promise<ServiceAlert[]> {
    const facts = await this.catalog.get(routeId);
    if (!facts) return [];
    const { value } = await this.alertFeed.get(facts.route.region, payer);
    return alertsOfRoute(value, facts.route, facts.patterns, this.clock.now());
  }

  private async etas(routeId: string, payer: Payer): Promise<Fetched<Eta[]> | undefined> {
    const facts = await this.catalog.get(routeId);
    if (!facts) return this.nothing();
    return freshest(this.feeds.refreshEtas(facts.route, payer), () => this.feeds.etas(facts));
  }

  private nothing(): Fetched<never[]> {
    return { value: [], fetchedAt: this.clock.now() };
  }
}
