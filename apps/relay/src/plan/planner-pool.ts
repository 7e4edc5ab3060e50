import type { TripQuery } from '@lailo/planner';
import type { Itinerary } from '@lailo/transit/plan';
import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { PLAN_WORKER, SETTINGS, type WorkerScript } from '../config/config.module.ts';
import type { Settings } from '../config/settings.ts';
import { RelayError } from '../http/relay-error.ts';
import { Metrics } from '../operations/metrics.ts';

/** A few seconds of work, so that the last in line is answered before its phone gives up. */
export const MAX_PENDING_PLANS = 40;

/** Plans on a thread of its own, so that no arrival or reminder waits. It starts on first use. */
@Injectable()
export class PlannerPool implements OnApplicationShutdown {
  private readonly logger = new Logger(PlannerPool.name);
  private pool: Piscina<TripQuery | null, Itinerary[]> | undefined;
  private pending = 0;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(PLAN_WORKER) private readonly worker: WorkerScript,
    metrics: Metrics,
  ) {
    metrics.gauge('lailo_plans_pending', 'Plans being made or waiting', () => this.pending);
  }

  async plan(query: TripQuery): Promise<Itinerary[]> {
    if (this.pending >= MAX_PENDING_PLANS) {
      throw new RelayError('busy', 'Too many trips are being planned. Try again shortly.');
    }
    this.pending++;
    try {
      return await this.started().run(query);
    } finally {
      this.pending--;
    }
  }

  /** Loads the network now, so that the first rider doesn't wait for it. */
  async warm(): Promise<void> {
    await this.started().run(null);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool?.destroy();
  }

  private started(): Piscina<TripQuery | null, Itinerary[]> {
    return (this.pool ??= new Piscina({
      ...this.worker,
      workerData: this.settings.BUNDLE_PATH,
      minThreads: 1,
      maxThreads: 1,
      // A thread that blocks between plans never gets to tidy its heap.
      atomics: 'disabled',
      // Without a limit the heap keeps what loading the network left behind.
      resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 8 },
    }).on('error', (error: Error) => this.logger.error(error.name)));
  }
}
