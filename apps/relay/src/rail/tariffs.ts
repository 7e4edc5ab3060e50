import { pointsOfCall } from '@lailo/tdx';
import { THSR_FARES, traFaresQuery } from '@lailo/tdx/rail';
import { dateOf, DAY, type Clock } from '@lailo/transit';
import type { RailPair, Tariff } from '@lailo/transit/rail';
import { Inject, Injectable } from '@nestjs/common';
import { CLOCK, SETTINGS } from '../config/config.module.ts';
import type { Settings } from '../config/settings.ts';
import { RelayError } from '../http/relay-error.ts';
import type { CachedFeed } from '../tdx/cached-feed.ts';
import { TdxService } from '../tdx/tdx.service.ts';
import { ifAvailable } from './if-available.ts';

/** TRA has some 58,000 pairs, and a caller who asks for them all must not starve bus arrivals. */
const DAILY_SHARE_OF_MONTH = 0.1 / 30;

/** Fares, kept for a day. */
@Injectable()
export class Tariffs {
  private readonly tra: CachedFeed<string, Tariff[]>;
  private readonly thsr: CachedFeed<'thsr', Tariff[]>;
  private readonly callsPerDay: number;
  private spent = { date: '', calls: 0 };

  constructor(
    tdx: TdxService,
    @Inject(SETTINGS) settings: Settings,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {
    this.callsPerDay = Math.round(
      (settings.TDX_MONTHLY_POINTS * DAILY_SHARE_OF_MONTH) / pointsOfCall(0),
    );
    this.thsr = tdx.feed({ ttl: DAY, max: 1, load: () => tdx.rows(THSR_FARES) });
    this.tra = tdx.feed({
      ttl: DAY,
      max: 10_000,
      load: (pair) => {
        const [from = '', to = ''] = pair.split(',');
        this.spendCall();
        return tdx.rows(traFaresQuery(from, to));
      },
    });
  }

  /** Empty while they can't be had. */
  async between({ kind, from, to }: RailPair): Promise<Tariff[]> {
    const loading = kind === 'tra' ? this.tra.get(`${from},${to}`) : this.thsr.get(kind);
    const tariffs = (await ifAvailable(loading))?.value ?? [];
    return tariffs.filter((tariff) => tariff.from === from && tariff.to === to);
  }

  private spendCall(): void {
    const date = dateOf(this.clock.now());
    if (this.spent.date !== date) this.spent = { date, calls: 0 };
    if (this.spent.calls >= this.callsPerDay) {
      throw new RelayError('source_unavailable', 'Today’s share of points for fares is spent.');
    }
    this.spent.calls++;
  }
}
