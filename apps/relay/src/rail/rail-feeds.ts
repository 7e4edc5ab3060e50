import { noticesQuery, PLATFORM_REPORTS, seatsQuery, trainReportsQuery } from '@lailo/tdx/rail';
import { dateOf, groupBy, MINUTE, SECOND, type Clock, type RailKind } from '@lailo/transit';
import {
  RAIL_LIVE_FOR,
  type PlatformReport,
  type RailLive,
  type RailNotice,
  type SeatsByLeg,
  type TrainReport,
} from '@lailo/transit/rail';
import { Inject, Injectable } from '@nestjs/common';
import { CLOCK } from '../config/config.module.ts';
import type { CachedFeed } from '../tdx/cached-feed.ts';
import type { Payer } from '../tdx/ration.ts';
import type { Fetched } from '../tdx/slot.ts';
import { TdxService } from '../tdx/tdx.service.ts';
import { ageOf } from '../timing/age.ts';
import { ifAvailable } from './if-available.ts';

/** Delays, platforms, seats and alerts. Riders share each feed, and one that fails is left out. */
@Injectable()
export class RailFeeds {
  private readonly reports: CachedFeed<'tra', Map<string, TrainReport>>;
  private readonly platforms: CachedFeed<'tra', Map<string, PlatformReport[]>>;
  private readonly seats: CachedFeed<string, Map<string, SeatsByLeg>>;
  private readonly alerts: CachedFeed<RailKind, RailNotice[]>;

  constructor(
    tdx: TdxService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {
    this.reports = tdx.feed({
      ttl: 30 * SECOND,
      max: 1,
      async load(_kind, payer) {
        const reports = await tdx.rows(trainReportsQuery(clock.now()), payer);
        // A train can be listed twice, and its newer report wins.
        reports.sort((a, b) => a.at - b.at);
        return new Map(reports.map((report) => [report.trainNo, report]));
      },
    });
    this.platforms = tdx.feed({
      ttl: MINUTE,
      max: 1,
      load: async (_kind, payer): Promise<Map<string, PlatformReport[]>> =>
        groupBy(await tdx.rows(PLATFORM_REPORTS, payer), ({ trainNo }) => trainNo),
    });
    this.seats = tdx.feed({
      ttl: 2 * MINUTE,
      max: 1,
      load: async (date, payer) => new Map(await tdx.rows(seatsQuery(date), payer)),
    });
    this.alerts = tdx.feed({
      ttl: 2 * MINUTE,
      max: 2,
      load: (kind, payer) => tdx.rows(noticesQuery(kind), payer),
    });
  }

  async live(kind: RailKind, payer: Payer): Promise<RailLive> {
    if (kind === 'thsr') {
      const seats = await this.ifRecent(this.seats.get(dateOf(this.clock.now()), payer));
      return { at: seats?.fetchedAt, seats: seats?.value };
    }
    const [reports, platforms] = await Promise.all([
      this.ifRecent(this.reports.get(kind, payer)),
      this.ifRecent(this.platforms.get(kind, payer)),
    ]);
    return { at: reports?.fetchedAt, reports: reports?.value, platforms: platforms?.value };
  }

  async notices(kind: RailKind, payer: Payer): Promise<RailNotice[]> {
    return (await ifAvailable(this.alerts.get(kind, payer)))?.value ?? [];
  }

  private async ifRecent<Value>(
    loading: Promise<Fetched<Value>>,
  ): Promise<Fetched<Value> | undefined> {
    const fetched = await ifAvailable(loading);
    return ageOf(fetched?.fetchedAt, this.clock.now()) <= RAIL_LIVE_FOR ? fetched : undefined;
  }
}
