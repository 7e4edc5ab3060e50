import { SECOND, type Instant } from '@lailo/transit';
import { tick } from '@lailo/transit/reminders';
import { ageOf } from '../../timing/age.ts';
import type { Watch } from '../watch.ts';
import type { Watchlist } from './watchlist.ts';

const HORIZON = 10 * SECOND;

/** The few watches that the next seconds can change, so that a tick need not visit them all. */
export class Agenda {
  private readonly near = new Set<Watch>();
  private drawnUpAt: Instant = 0;

  constructor(private readonly watches: Watchlist) {}

  at(now: Instant): Iterable<Watch> {
    if (ageOf(this.drawnUpAt, now) >= HORIZON) {
      this.drawnUpAt = now;
      for (const watch of this.watches.all()) this.review(watch);
    }
    return this.near;
  }

  /** For a watch that is new or has changed. */
  review(watch: Watch): void {
    const { kind, outline, armed } = watch;
    const isNear = kind === 'countdown' || tick(outline, armed, this.drawnUpAt + HORIZON) !== armed;
    if (isNear) this.near.add(watch);
    else this.remove(watch);
  }

  remove(watch: Watch): void {
    this.near.delete(watch);
  }
}
