import type { CallerId } from '../../http/caller.ts';
import { RelayError } from '../../http/relay-error.ts';

/** Anyone can make up an install, so open streams are bounded by address and in all. */
export const STREAMS_PER_CALLER = 5000;
export const STREAMS_PER_RELAY = 50_000;

export class Seats {
  private readonly byCaller = new Map<CallerId, number>();
  private taken = 0;

  take(caller: CallerId): void {
    if (this.of(caller) >= STREAMS_PER_CALLER || this.taken >= STREAMS_PER_RELAY) {
      throw new RelayError('busy', 'Too many event streams are open. Try again soon.');
    }
    this.count(caller, 1);
  }

  leave(caller: CallerId): void {
    this.count(caller, -1);
    if (this.of(caller) === 0) this.byCaller.delete(caller);
  }

  private of(caller: CallerId): number {
    return this.byCaller.get(caller) ?? 0;
  }

  private count(caller: CallerId, change: number): void {
    this.byCaller.set(caller, this.of(caller) + change);
    this.taken += change;
  }
}
