import type { Clock } from '@lailo/transit';
import { LRUCache } from 'lru-cache';
import { waitAtMost } from '../timing/wait.ts';
import { PATIENCE, isDue, type Fetched, type Slot } from './slot.ts';

export type { Fetched };

export interface FeedOptions<Key, Value> {
  /** Milliseconds for which a value is fresh. */
  ttl: number;
  /** How many keys to keep. */
  max: number;
  /** Throw to keep the previous value. */
  load(key: Key, previous: Value | undefined): Promise<Value>;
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
    if (isDue(slot, this.options.ttl, this.slowdown, this.clock.now())) {
      this.slots.set(key, slot);
      slot.loading ??= this.load(key, slot).finally(() => (slot.loading = undefined));
      await (slot.fetched ? waitAtMost(PATIENCE, slot.loading) : slot.loading);
    }
    if (!slot.fetched) throw slot.failure?.error;
    return slot.fetched;
  }

  private async load(key: Key, slot: Slot<Value>): Promise<void> {
    const fetchedAt = this.clock.now();
    try {
      slot.fetched = { value: await this.options.load(key, slot.fetched?.value), fetchedAt };
      slot.failure = undefined;
    } catch (error) {
      slot.failure = { error, at: this.clock.now() };
    }
  }
}
