import { SECOND, type Instant } from '@lailo/transit';
import type { Subscription } from 'rxjs';
import { FRESH_FOR } from '../../arrivals/region-feed.ts';
import { ageOf } from '../../timing/age.ts';
import { repeat, type Repetition } from '../../timing/repeat.ts';
import { waitAtMost } from '../../timing/wait.ts';
import type { Store } from '../storage/store.ts';
import type { Collaborators, Engine } from './engine.ts';

const TICK = SECOND / 5;
const UPKEEP = 2 * SECOND;
const PATIENCE_WITH_FEED = 2 * SECOND;
const PATIENCE_WITH_DATABASE = SECOND;

/** One spell as the active relay: it drives the engine by polls and by the clock. */
export class Shift {
  private readonly updates: Subscription;
  private readonly ticking: Repetition;
  private readonly upkeep: Repetition;
  private readonly seenAt = new Map<string, Instant>();
  private patience = 0;
  private tickedAt: Instant | undefined;
  private closed = false;

  constructor(
    readonly engine: Engine,
    private readonly store: Store,
    private readonly collaborators: Collaborators,
  ) {
    const { arrivals, clock } = collaborators;
    this.updates = arrivals.updates$.subscribe((live) => {
      this.seenAt.set(live.facts.route.id, live.fetchedAt);
      engine.see(live, clock.now());
    });
    this.ticking = repeat(TICK, () => this.tick());
    this.upkeep = repeat(UPKEEP, () => store.upkeep(clock.now()).catch(() => undefined));
  }

  get isOver(): boolean {
    return this.closed || this.store.superseded;
  }

  async close(): Promise<void> {
    this.closed = true;
    this.updates.unsubscribe();
    await Promise.all([this.ticking.stop(), this.upkeep.stop()]);
    this.engine.close();
    await this.engine.journal.flush().catch(() => undefined);
  }

  private async tick(): Promise<void> {
    const now = this.collaborators.clock.now();
    if (!this.waitsForFeed(now)) this.engine.tick(now);
    void this.dispatch();
  }

  /** After a takeover or a jump of the clock the buses have moved, so the feed speaks first. */
  private waitsForFeed(now: Instant): boolean {
    if (ageOf(this.tickedAt, now) > FRESH_FOR) this.patience = PATIENCE_WITH_FEED;
    this.tickedAt = now;
    const isUnseen = (routeId: string): boolean => ageOf(this.seenAt.get(routeId), now) > FRESH_FOR;
    const waits = this.patience > 0 && this.engine.watches.routeIds().some(isUnseen);
    this.patience = waits ? this.patience - TICK : 0;
    return waits;
  }

  /**
   * Endings are stored before they are sent, so that the next relay won't fire them again. If
   * PostgreSQL is out of reach they go all the same: the phone shows each id once.
   */
  private async dispatch(): Promise<void> {
    const { outbox, journal } = this.engine;
    const keys = outbox.takeUnsent();
    await waitAtMost(
      PATIENCE_WITH_DATABASE,
      journal.flush().catch(() => undefined),
    );
    if (!this.isOver) await Promise.all(keys.map((key) => outbox.send(key)));
  }
}
