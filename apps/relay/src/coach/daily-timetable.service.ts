import { MAX_FILTER_VALUES } from '@lailo/tdx';
import { dailyTimetables } from '@lailo/tdx/coach';
import { dateOf, groupBy, HOUR, type Clock } from '@lailo/transit';
import { correctionsOf, type Correction, type DailyListing } from '@lailo/transit/coach';
import { Inject, Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { RouteCatalog } from '../arrivals/route-catalog.ts';
import { CLOCK } from '../config/config.module.ts';
import type { CachedFeed } from '../tdx/cached-feed.ts';
import type { Payer } from '../tdx/ration.ts';
import { TdxService } from '../tdx/tdx.service.ts';

/** TDX itself looks for changes every four hours. */
const FRESH_FOR = 2 * HOUR;
const KEPT_ROUTES = 600;

type Request = [routeId: string, payer: Payer];

/** Kept by route, and fetched for many routes in one call. */
@Injectable()
export class DailyTimetableService {
  private readonly days: CachedFeed<string, Correction[]>;
  private readonly listings = new DataLoader(this.fetch.bind(this), {
    cache: false,
    maxBatchSize: MAX_FILTER_VALUES,
  });

  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly tdx: TdxService,
    private readonly catalog: RouteCatalog,
  ) {
    this.days = tdx.feed({ ttl: FRESH_FOR, max: KEPT_ROUTES, load: this.load.bind(this) });
  }

  /** Ids that aren't coach routes are left out. */
  async today(routeIds: readonly string[], payer: Payer): Promise<Correction[]> {
    const date = dateOf(this.clock.now());
    const known = await Promise.all([...new Set(routeIds)].map((id) => this.catalog.find(id)));
    const days = await Promise.all(
      known.flatMap((route) =>
        route?.mode === 'coach' ? this.days.get(`${date},${route.id}`, payer) : [],
      ),
    );
    return days.flatMap(({ value }) => value);
  }

  private async load(
    key: string,
    payer: Payer,
    previous: Correction[] = [],
  ): Promise<Correction[]> {
    const [date, routeId = ''] = key.split(',');
    const listings = await this.listings.load([routeId, payer]);
    const patterns = (await this.catalog.get(routeId))?.patterns ?? [];
    const corrections = listings
      .filter((listing) => listing.date === date)
      .flatMap((listing) => correctionsOf(listing, patterns));
    return corrections.length > 0 ? corrections : previous;
  }

  private async fetch(requests: readonly Request[]): Promise<DailyListing[][]> {
    const routeIds = requests.map(([routeId]) => routeId);
    const [, payer] = requests[0]!;
    const listings = await this.tdx.rows(dailyTimetables(routeIds), payer);
    const byRoute = groupBy(listings, (listing) => listing.routeId);
    return routeIds.map((id) => byRoute.get(id) ?? []);
  }
}
