import {
  TdxClient,
  TdxError,
  pointsOfCall,
  type TdxClientOptions,
  type TdxQuery,
  type WireAnswer,
} from '@lailo/tdx';
import { MINUTE, SECOND, type Clock } from '@lailo/transit';
import { Inject, Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { CLOCK, SETTINGS } from '../config/config.module.ts';
import type { Settings } from '../config/settings.ts';
import { RelayError } from '../http/relay-error.ts';
import { LeadershipService } from '../leadership/leadership.service.ts';
import { Metrics } from '../operations/metrics.ts';
import { CachedFeed, type FeedOptions } from './cached-feed.ts';
import { PointsMeter } from './points-meter.ts';
import { PURPOSES, type Payer } from './ration.ts';

const KEPT_ANSWER_BYTES = 16e6;
const DEPOSIT = pointsOfCall(0);

export function tdxAccountOf(settings: Settings): TdxClientOptions {
  return {
    clientId: settings.TDX_CLIENT_ID,
    clientSecret: settings.TDX_CLIENT_SECRET,
    tokenUrl: settings.TDX_TOKEN_URL,
    baseUrl: settings.TDX_BASE_URL,
    callsPerMinute: settings.TDX_CALLS_PER_MINUTE,
  };
}

/** The relay's one way to TDX: paced, metered, and closed on a standby. */
@Injectable()
export class TdxService implements OnModuleDestroy {
  private readonly logger = new Logger(TdxService.name);
  private readonly loggedFaults = new LRUCache<string, true>({ max: 10, ttl: MINUTE });
  private readonly client: TdxClient;
  private closed = false;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly leadership: LeadershipService,
    private readonly meter: PointsMeter,
    private readonly metrics: Metrics,
  ) {
    this.client = new TdxClient({
      ...tdxAccountOf(settings),
      timeout: 15 * SECOND,
      patience: 30 * SECOND,
      // Caches and pollers ask again by themselves, and meanwhile answer with what they have.
      retries: 0,
      answers: new LRUCache<string, WireAnswer>({
        max: 500,
        maxSize: KEPT_ANSWER_BYTES,
        sizeCalculation: (answer, url) => answer.bytes.length + url.length,
      }),
    });
  }

  /** Fails with a `RelayError`, whose `cause` is the `TdxError` if TDX was asked. */
  async rows<Row>(query: TdxQuery<Row>, payer: Payer): Promise<Row[]> {
    this.leadership.assertActive();
    // Within a purpose, those who have spent least go first, so no one's burst holds up the rest.
    const priority =
      PURPOSES.indexOf(payer.purpose) + 1 / (1 + this.meter.spentTodayBy(payer.caller));
    // Counted while it waits too, or a burst would pass before any of it was paid for.
    this.meter.spend(DEPOSIT, payer);
    try {
      return await this.client.rows(query, {
        priority,
        onAnswer: (answer) => this.count(answer, payer),
      });
    } catch (cause) {
      if (!(cause instanceof TdxError)) throw cause;
      // The end of a path can name the stations or the route that a rider asked about.
      const resource = query.path.split('/', 5).join('/');
      this.report(cause.fault, cause.message.replace(query.path, resource));
      throw new RelayError('source_unavailable', 'TDX is not answering.', { cause });
    } finally {
      this.meter.spend(-DEPOSIT, payer);
    }
  }

  /** How many times longer than usual to keep data before `payer` may ask again. */
  slowdown(payer: Payer): number {
    const slowdown = this.meter.slowdown(payer);
    if (slowdown === Infinity) {
      this.report('rationed', `Some ${payer.purpose} have spent their share of today's points.`);
    }
    return slowdown;
  }

  /** A cache for something loaded from TDX. Its values last longer when points are short. */
  feed<Key extends string, Value>(options: FeedOptions<Key, Value>): CachedFeed<Key, Value> {
    return new CachedFeed(options, this.clock, (payer) => this.slowdown(payer));
  }

  async onModuleDestroy(): Promise<void> {
    this.closed = true;
    await this.client.close();
  }

  private count({ status, bytes }: WireAnswer, payer: Payer): void {
    this.metrics.tdxCalls.inc({ status });
    this.metrics.tdxBytes.inc(bytes.length);
    if (status === 200) this.meter.spend(pointsOfCall(bytes.length), payer);
  }

  private report(fault: string, message: string): void {
    this.metrics.tdxFaults.inc({ fault });
    if (this.closed || this.loggedFaults.has(fault)) return;
    this.loggedFaults.set(fault, true);
    this.logger.warn(message);
  }
}
