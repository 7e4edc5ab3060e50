import { MINUTE, SECOND, type Instant } from '@lailo/transit';
import type { Subscription } from 'rxjs';
import { ageOf } from '../../timing/age.ts';
import { repeat, type Repetition } from '../../timing/repeat.ts';
import { waitAtMost } from '../../timing/wait.ts';
import type { Store } from '../storage/store.ts';
import type { Collaborators, Engine } from './engine.ts';

const TICK = SECOND / 5;
/** After a gap this long the buses have moved, so the feed is read before the clock. */
const GAP = 10 * SECOND;
const PATIENCE_WITH_FEED = 2 * SECOND;
const PATIENCE_WITH_DATABASE = SECOND;

/** One spell as the active relay: it drives the engine by polls and by the clock. */
export class Shift {
  private readonly updates: Subscription;
  private readonly ticking: Repetition;
  private tickedAt: Instant | undefined;
  private sweptAt: Instant | undefined;
  private closed = false;

  constructor(
    readonly engine: Engine,
    private readonly store: Store,
    private readonly collaborators: Collaborators,
  ) {
    const { arrivals, clock } = collaborators;
    this.updates = arrivals.updates$.subscribe((live) => engine.see(live, clock.now()));
    this.ticking = repeat(TICK, () => this.tick());
  }

  get isOver(): boolean {
    return this.closed || this.store.superseded;
  }

  async close(): Promise<void> {
    this.closed = true;
    this.updates.unsubscribe();
    await this.ticking.stop();
    this.engine.close();
    await this.engine.journal.flush().catch(() => undefined);
  }

  private async tick(): Promise<void> {
    const { clock } = this.collaborators;
    if (ageOf(this.tickedAt, clock.now()) > GAP) await waitAtMost(PATIENCE_WITH_FEED, this.look());
    const now = (this.tickedAt = clock.now());
    this.engine.tick(now);
    void this.dispatch();
    if (ageOf(this.sweptAt, now) > MINUTE) {
      this.sweptAt = now;
      this.store.forgetOutcomes(now).catch(() => undefined);
    }
  }

  private look(): Promise<unknown> {
    const { arrivals, clock } = this.collaborators;
    return Promise.allSettled(
      this.engine.watches.routeIds().map(async (routeId) => {
        const live = await arrivals.live(routeId);
        if (live) this.engine.see(live, clock.now());
      }),
    );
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
