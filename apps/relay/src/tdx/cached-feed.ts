import { SECOND, type Clock, type Instant } from '@lailo/transit';
import { LRUCache } from 'lru-cache';
import { ageOf } from '../timing/age.ts';
import { waitAtMost } from '../timing/wait.ts';

/** How long a rider waits for a newer value when there is an older one to show. */
export const PATIENCE = 2 * SECOND;
/** How long a failure is believed before TDX is asked again. */
export const RETRY_AFTER = 5 * SECOND;

/** The same object is returned until a load succeeds, so it can key a `WeakMap`. */
export interface Fetched<Value> {
  value: Value;
  fetchedAt: Instant;
}

export interface FeedOptions<Key, Value> {
  /** Milliseconds for which a value is fresh. */
  ttl: number;
  /** How many keys to keep. */
  max: number;
  /** Throw to keep the previous value. */
  load(key: Key, previous: Value | undefined): Promise<Value>;
}

interface Slot<Value> {
  fetched?: Fetched<Value>;
  failure?: { error: unknown; at: Instant };
  loading?: Promise<void> | undefined;
}

/** Values loaded on demand, once for all who ask together, and kept through failures. */
export class CachedFeed<Key extends string, Value> {
  private readonly slots: LRUCache<Key, Slot<Value>>;

  constructor(
    private readonly options: FeedOptions<Key, Value>,
    private readonly clock: Clock,
    private readonly slowdown: () => number,
  ) {
    this.slots = new LRUCache({ max: options.max });
  }

  /** Fails only if `key` has never loaded. */
  async get(key: Key): Promise<Fetched<Value>> {
    const slot = this.slots.get(key) ?? {};
    if (this.isDue(slot)) {
      this.slots.set(key, slot);
      slot.loading ??= this.load(key, slot).finally(() => (slot.loading = undefined));
      await (slot.fetched ? waitAtMost(PATIENCE, slot.loading) : slot.loading);
    }
    if (!slot.fetched) throw slot.failure?.error;
    return slot.fetched;
  }

  private isDue({ fetched, failure }: Slot<Value>): boolean {
    const now = this.clock.now();
    const age = ageOf(fetched?.fetchedAt, now);
    const { ttl } = this.options;
    return age >= ttl && age >= ttl * this.slowdown() && ageOf(failure?.at, now) >= RETRY_AFTER;
  }

  private async load(key: Key, slot: Slot<Value>): Promise<void> {
    const fetchedAt = this.clock.now();
    try {
      slot.fetched = { value: await this.options.load(key, slot.fetched?.value), fetchedAt };
      delete slot.failure;
    } catch (error) {
      slot.failure = { error, at: this.clock.now() };
    }
  }
}
