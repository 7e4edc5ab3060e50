import { SECOND, addDays, dateOf, type Clock, type LocalDate } from '@lailo/transit';
import {
  Inject,
  Injectable,
  type BeforeApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { gte, sql } from 'drizzle-orm';
import { CLOCK, SETTINGS } from '../config/config.module.ts';
import type { Settings } from '../config/settings.ts';
import { DatabaseService } from '../database/database.service.ts';
import type { CallerId } from '../http/caller.ts';
import { repeat, type Repetition } from '../timing/repeat.ts';
import { rationAt, slowdown, spentInMonth, type Payer } from './ration.ts';
import { tdxSpending } from './tdx.tables.ts';

const SYNC_EVERY = 5 * SECOND;

function addTo<Key>(spending: Map<Key, number>, key: Key, points: number): void {
  spending.set(key, (spending.get(key) ?? 0) + points);
}

/** Counts the points spent at TDX in memory, and shares the count through PostgreSQL. */
@Injectable()
export class PointsMeter implements OnModuleInit, BeforeApplicationShutdown {
  private spending = new Map<LocalDate, number>();
  private readonly unsaved = new Map<LocalDate, number>();
  private callers = { day: '', spending: new Map<CallerId | undefined, number>() };
  private syncing: Repetition | undefined;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DatabaseService,
  ) {}

  get spentThisMonth(): number {
    return spentInMonth(this.spending, dateOf(this.clock.now()));
  }

  spentTodayBy(caller: CallerId | undefined): number {
    return this.callersToday().get(caller) ?? 0;
  }

  spend(points: number, { caller }: Payer): void {
    const today = dateOf(this.clock.now());
    addTo(this.spending, today, points);
    addTo(this.unsaved, today, points);
    if (caller !== undefined) addTo(this.callersToday(), caller, points);
  }

  slowdown({ purpose, caller }: Payer): number {
    const ration = rationAt(this.spending, this.settings.TDX_MONTHLY_POINTS, this.clock.now());
    return slowdown(ration, purpose, this.spentTodayBy(caller));
  }

  async onModuleInit(): Promise<void> {
    await this.sync();
    this.syncing = repeat(SYNC_EVERY, () => this.sync());
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.syncing?.stop();
    await this.sync();
  }

  private callersToday(): Map<CallerId | undefined, number> {
    const day = dateOf(this.clock.now());
    if (this.callers.day !== day) this.callers = { day, spending: new Map() };
    return this.callers.spending;
  }

  private async sync(): Promise<void> {
    try {
      await this.save();
      await this.load();
    } catch {
      // What is unsaved stays counted here until PostgreSQL is back.
    }
  }

  private async save(): Promise<void> {
    for (const [day, points] of [...this.unsaved]) {
      await this.database.db
        .insert(tdxSpending)
        .values({ day, points })
        .onConflictDoUpdate({
          target: tdxSpending.day,
          set: { points: sql`${tdxSpending.points} + ${points}` },
        });
      addTo(this.unsaved, day, -points);
      if (this.unsaved.get(day) === 0) this.unsaved.delete(day);
    }
  }

  private async load(): Promise<void> {
    const since = addDays(dateOf(this.clock.now()), -31);
    const rows = await this.database.db
      .select()
      .from(tdxSpending)
      .where(gte(tdxSpending.day, since));
    this.spending = new Map(this.unsaved);
    for (const { day, points } of rows) addTo(this.spending, day, points);
  }
}
