import { SECOND, type Clock, type Instant } from '@lailo/transit';
import type { ApnsService } from '../../push/apns.service.ts';
import { Groups } from '../groups.ts';
import type { Journal } from '../storage/journal.ts';
import type { Message } from '../storage/reminders.tables.ts';
import type { Streams } from './streams.ts';

const FIRST_RETRY = 2 * SECOND;

interface Parcel extends Message {
  attempts: number;
  retryAt: Instant;
}

/** Holds each ending until APNs takes it, the phone acknowledges it, or it is of no more use. */
export class Outbox {
  private readonly parcels = new Map<string, Parcel>();
  private readonly byOwner = new Groups<Parcel>();
  private unsent: string[] = [];

  constructor(
    private readonly journal: Journal,
    private readonly streams: Streams,
    private readonly apns: ApnsService,
    private readonly clock: Clock,
  ) {}

  add(message: Message): void {
    const parcel = { ...message, attempts: 0, retryAt: Infinity };
    this.parcels.set(parcel.key, parcel);
    this.byOwner.add(parcel.owner, parcel);
    this.unsent.push(parcel.key);
  }

  /** The keys added since the last call, to `send` once they are stored. */
  takeUnsent(): string[] {
    return this.unsent.splice(0);
  }

  async send(key: string): Promise<void> {
    const parcel = this.parcels.get(key);
    if (!parcel) return;
    if (parcel.attempts++ === 0) this.streams.send(parcel.owner, parcel.event);
    if (!parcel.push) return;
    if ((await this.apns.send(parcel.push)) !== 'failed') this.remove(key);
    else parcel.retryAt = this.clock.now() + FIRST_RETRY * 2 ** (parcel.attempts - 1);
  }

  /** What an install that has just connected may have missed. */
  sentTo(owner: string, now: Instant): Message[] {
    return [...this.byOwner.of(owner)].filter((each) => each.attempts > 0 && now < each.expiresAt);
  }

  remove(key: string): void {
    const parcel = this.parcels.get(key);
    if (!parcel) return;
    this.parcels.delete(key);
    this.byOwner.delete(parcel.owner, parcel);
    this.journal.erase(key);
  }

  tick(now: Instant): void {
    for (const parcel of this.parcels.values()) {
      if (now >= parcel.expiresAt) this.remove(parcel.key);
      else if (now >= parcel.retryAt) {
        parcel.retryAt = Infinity;
        void this.send(parcel.key);
      }
    }
  }
}
