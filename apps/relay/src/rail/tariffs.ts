import { THSR_FARES, traFaresQuery } from '@lailo/tdx/rail';
import { DAY } from '@lailo/transit';
import type { RailPair, Tariff } from '@lailo/transit/rail';
import { Injectable } from '@nestjs/common';
import type { CachedFeed } from '../tdx/cached-feed.ts';
import type { Payer } from '../tdx/ration.ts';
import { TdxService } from '../tdx/tdx.service.ts';
import { ifAvailable } from './if-available.ts';

/** Fares, kept for a day. */
@Injectable()
export class Tariffs {
  private readonly tra: CachedFeed<string, Tariff[]>;
  private readonly thsr: CachedFeed<'thsr', Tariff[]>;

  constructor(tdx: TdxService) {
    this.thsr = tdx.feed({ ttl: DAY, max: 1, load: (_kind, payer) => tdx.rows(THSR_FARES, payer) });
    this.tra = tdx.feed({
      ttl: DAY,
      max: 10_000,
      load: (pair, payer) => {
        const [from = '', to = ''] = pair.split(',');
        return tdx.rows(traFaresQuery(from, to), payer);
      },
    });
  }

  /** Empty while they can't be had. */
  async between({ kind, from, to }: RailPair, payer: Payer): Promise<Tariff[]> {
    const loading =
      kind === 'tra' ? this.tra.get(`${from},${to}`, payer) : this.thsr.get(kind, payer);
    const tariffs = (await ifAvailable(loading))?.value ?? [];
    return tariffs.filter((tariff) => tariff.from === from && tariff.to === to);
  }
}
