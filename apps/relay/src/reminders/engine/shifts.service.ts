import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND, groupBy, type Clock } from '@lailo/transit';
import { planWatch } from '@lailo/transit/reminders';
import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { ArrivalsService } from '../../arrivals/arrivals.service.ts';
import { RouteCatalog } from '../../arrivals/route-catalog.ts';
import { CLOCK } from '../../config/config.module.ts';
import { DatabaseService } from '../../database/database.service.ts';
import { RelayError } from '../../http/relay-error.ts';
import { LeadershipService } from '../../leadership/leadership.service.ts';
import { Metrics } from '../../operations/metrics.ts';
import { ApnsService } from '../../push/apns.service.ts';
import { repeat, type Repetition } from '../../timing/repeat.ts';
import { Journal } from '../storage/journal.ts';
import type { WatchRow } from '../storage/reminders.tables.ts';
import { Store } from '../storage/store.ts';
import { watchOf, type Watch } from '../watch.ts';
import { Engine, type Collaborators } from './engine.ts';
import { Shift } from './shift.ts';

/** Keeps a shift running for as long as this relay is the active one. */
@Injectable()
export class ShiftsService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(ShiftsService.name);
  private readonly collaborators: Collaborators;
  private shift: Shift | undefined;
  private following: Repetition | undefined;

  constructor(
    private readonly database: DatabaseService,
    private readonly leadership: LeadershipService,
    private readonly catalog: RouteCatalog,
    arrivals: ArrivalsService,
    apns: ApnsService,
    metrics: Metrics,
    @Inject(CLOCK) clock: Clock,
  ) {
    const endings = metrics.counter('lailo_reminders_ended_total', 'Endings', ['kind', 'state']);
    const armed = (): number => this.shift?.engine.watches.size ?? 0;
    metrics.gauge('lailo_reminders_armed', 'Armed reminders and running countdowns', armed);
    this.collaborators = { arrivals, apns, clock, endings };
  }

  /** Refuses on a standby, and while the stored reminders are being loaded. */
  activeEngine(): Engine {
    this.leadership.assertActive();
    if (this.shift && !this.shift.isOver) return this.shift.engine;
    throw new RelayError('unavailable', 'Reminders are starting. Try again in a moment.');
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.followRole();
    this.following = repeat(SECOND / 4, () => this.followRole());
  }

  async onModuleDestroy(): Promise<void> {
    await this.following?.stop();
    await this.shift?.close();
  }

  private async followRole(): Promise<void> {
    const { isActive, reachesDatabase } = this.leadership;
    if (this.shift && (!isActive || this.shift.isOver)) {
      await this.shift.close();
      this.shift = undefined;
    } else if (!this.shift && isActive && reachesDatabase) {
      await this.takeOver().catch(() => this.logger.warn('Could not load the stored reminders.'));
    }
  }

  private async takeOver(): Promise<void> {
    const store = await Store.takeOver(this.database);
    const [rows, messages] = await store.load();
    const journal = new Journal(store);
    const watches = await this.restore(rows, journal);

    const engine = new Engine(journal, this.collaborators);
    for (const message of messages) engine.outbox.add(message);
    for (const watch of watches) engine.watches.add(watch);
    this.shift = new Shift(engine, store, this.collaborators);
  }

  private async restore(rows: WatchRow[], journal: Journal): Promise<Watch[]> {
    const watches: Watch[] = [];
    for (const [routeId, onRoute] of groupBy(rows, (row) => row.routeId)) {
      // Unpacking the whole country takes seconds, so other requests get a turn between routes.
      await nextTurn();
      const facts = await this.catalog.getOnce(routeId);
      for (const row of onRoute) {
        const plan = facts && planWatch(row.kind, row.wish, facts);
        if (plan) watches.push(watchOf(row, plan));
        // A new bundle no longer has its route or stop.
        else journal.erase(row.key);
      }
    }
    return watches;
  }
}
