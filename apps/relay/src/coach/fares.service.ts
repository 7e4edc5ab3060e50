import { routeFares } from '@lailo/tdx/coach';
import { DAY } from '@lailo/transit';
import { fareTableOf, type FareTable } from '@lailo/transit/coach';
import { Injectable } from '@nestjs/common';
import { RouteCatalog } from '../arrivals/route-catalog.ts';
import type { CachedFeed } from '../tdx/cached-feed.ts';
import type { Payer } from '../tdx/ration.ts';
import { TdxService } from '../tdx/tdx.service.ts';

const KEPT_ROUTES = 600;

type TablesByPattern = Map<string, FareTable[]>;

/** A route's fares cost one call a day, however many of its patterns are asked for. */
@Injectable()
export class CoachFaresService {
  private readonly routes: CachedFeed<string, TablesByPattern>;

  constructor(
    private readonly tdx: TdxService,
    private readonly catalog: RouteCatalog,
  ) {
    this.routes = tdx.feed({ ttl: DAY, max: KEPT_ROUTES, load: this.load.bind(this) });
  }

  /** Empty for anything but a known pattern of a coach route. */
  async along(routeId: string, patternId: string, payer: Payer): Promise<FareTable[]> {
    const facts = await this.catalog.get(routeId);
    if (facts?.route.mode !== 'coach' || !facts.patterns.some(({ id }) => id === patternId)) {
      return [];
    }
    return (await this.routes.get(routeId, payer)).value.get(patternId) ?? [];
  }

  private async load(
    routeId: string,
    payer: Payer,
    previous?: TablesByPattern,
  ): Promise<TablesByPattern> {
    const listings = await this.tdx.rows(routeFares(routeId), payer);
    if (listings.length === 0 && previous) return previous;
    const patterns = (await this.catalog.get(routeId))?.patterns ?? [];
    return new Map(
      patterns.map((pattern) => [
        pattern.id,
        listings.flatMap((listing) => fareTableOf(listing, pattern) ?? []),
      ]),
    );
  }
}
