import type { Clock } from '@lailo/transit';
import { LRUCache } from 'lru-cache';
import { waitAtMost } from '../timing/wait.ts';
import { outOfPoints, type Payer } from './ration.ts';
import { PATIENCE, isDue, type Fetched, type Slot } from './slot.ts';

export interface FeedOptions<Key, Value> {
  /** Milliseconds for which a value is fresh. */
  ttl: number;
  /** How many keys to keep. */
  max: number;
  /** Throw to keep the previous value. */
  load(key: Key, payer: Payer, previous: Value | undefined): Promise<Value>;
}

/** Values loaded on demand, once for all who ask together, and kept through failures. */
export class CachedFeed<Key extends string, Value> {
  private readonly slots: LRUCache<Key, Slot<Value>>;

  constructor(
    private readonly options: FeedOptions<Key, Value>,
    private readonly clock: Clock,
    private readonly slowdown: (payer: Payer) => number,
  ) {
    this.slots = new LRUCache({ max: options.max });
  }

  /** Fails only if `key` has never loaded. */
  async get(key: Key, payer: Payer): Promise<Fetched<Value>> {
    const slot = this.slots.get(key) ?? {};
    if (isDue(slot, this.options.ttl * this.slowdown(payer), this.clock.now())) {
      this.slots.set(key, slot);
      slot.loading ??= this.load(key, payer, slot).finally(() => (slot.loading = undefined));
      await (slot.fetched ? waitAtMost(PATIENCE, slot.loading) : slot.loading);
    }
    if (!slot.fetched) throw slot.failure?.error ?? outOfPoints();
    return slot.fetched;
  }

  private async load(key: Key, payer: Payer, slot: Slot<Value>): Promise<void> {
    const fetchedAt = this.clock.now();
    try {
      slot.fetched = { value: await this.options.load(key, payer, slot.fetched?.value), fetchedAt };
      slot.failure = undefined;
    } catch (error) {
      slot.failure = { error, at: this.clock.now() };
    }
  }
}
