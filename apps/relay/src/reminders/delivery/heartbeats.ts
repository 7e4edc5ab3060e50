import type { Writable } from 'node:stream';
import { HEARTBEAT_INTERVAL, type RelayEvent } from '@lailo/contract/reminders';
import { toTaipeiIso, type Clock } from '@lailo/transit';
import type { Watchlist } from '../engine/watchlist.ts';
import { armedReminder } from './statuses.ts';
import { writeEvent, type Streams } from './streams.ts';

/** Tells each connected install how its reminders stand, so that it can set its backup alarms. */
export class Heartbeats {
  private readonly owed = new Set<string>();

  constructor(
    private readonly watches: Watchlist,
    private readonly streams: Streams,
    private readonly clock: Clock,
  ) {}

  start(owner: string, stream: Writable): void {
    const beat = (): void => writeEvent(stream, this.heartbeatOf(owner));
    const timer = setInterval(beat, HEARTBEAT_INTERVAL).unref();
    stream.on('close', () => clearInterval(timer));
    beat();
  }

  /** One of the install's reminders has changed. */
  owe(owner: string): void {
    if (this.streams.has(owner)) this.owed.add(owner);
  }

  sendOwed(): void {
    for (const owner of this.owed) this.streams.send(owner, this.heartbeatOf(owner));
    this.owed.clear();
  }

  private heartbeatOf(owner: string): RelayEvent {
    const now = this.clock.now();
    const reminders = this.watches
      .ownedBy(owner, 'reminder')
      .map((each) => armedReminder(each, now));
    return { type: 'heartbeat', now: toTaipeiIso(now), reminders };
  }
}
