import type { Writable } from 'node:stream';
import { DAY, MINUTE, SECOND, STALE_AFTER, type Clock, type Instant } from '@lailo/transit';
import {
  observe,
  planWatch,
  tick,
  withoutStale,
  type Armed,
  type Outcome,
} from '@lailo/transit/reminders';
import type { Counter } from 'prom-client';
import type { ArrivalsService, RouteLive } from '../../arrivals/arrivals.service.ts';
import type { ApnsService } from '../../push/apns.service.ts';
import { liveActivityPush } from '../../push/payloads.ts';
import { countdownUpdate } from '../delivery/countdown-updates.ts';
import { endingOf } from '../delivery/endings.ts';
import { Heartbeats } from '../delivery/heartbeats.ts';
import { Outbox } from '../delivery/outbox.ts';
import { Streams, writeEvent } from '../delivery/streams.ts';
import type { Journal } from '../storage/journal.ts';
import { gistOf, type Gist, type Watch } from '../watch.ts';
import { Agenda } from './agenda.ts';
import { Watchlist } from './watchlist.ts';

const OUTCOME_LIFE = DAY;
/** Progress is stored a little at a time, so that an ending never queues behind much of it. */
const SAVES_PER_TICK = 200;

export interface Collaborators {
  arrivals: ArrivalsService;
  apns: ApnsService;
  clock: Clock;
  endings: Counter;
}

function differs(a: Gist, b: Gist, tolerance: number): boolean {
  const drift = Math.abs((a.fireAt ?? 0) - (b.fireAt ?? 0));
  return a.plate !== b.plate || a.basis !== b.basis || drift > tolerance;
}

/** Runs every watch through the state machine, in memory. */
export class Engine {
  readonly watches: Watchlist;
  readonly outbox: Outbox;
  private readonly agenda: Agenda;
  private readonly streams = new Streams();
  private readonly heartbeats: Heartbeats;
  private readonly drifted = new Set<Watch>();

  constructor(
    readonly journal: Journal,
    private readonly collaborators: Collaborators,
  ) {
    const { arrivals, apns, clock } = collaborators;
    this.watches = new Watchlist(arrivals);
    this.agenda = new Agenda(this.watches);
    this.outbox = new Outbox(journal, this.streams, apns, clock);
    this.heartbeats = new Heartbeats(this.watches, this.streams, clock);
  }

  start(watch: Watch, live: RouteLive | undefined, now: Instant): void {
    this.watches.add(watch);
    this.agenda.review(watch);
    if (live) this.see(live, now, [watch]);
    if (this.watches.get(watch.key)) this.save(watch);
  }

  redirect(watch: Watch, channel: Watch['channel']): void {
    watch.channel = channel;
    watch.shown = undefined;
    this.save(watch);
  }

  /** Forgets a watch and leaves no outcome. */
  drop(watch: Watch): void {
    this.watches.remove(watch);
    this.agenda.remove(watch);
    this.drifted.delete(watch);
    this.journal.erase(watch.key);
  }

  end(watch: Watch, outcome: Outcome, now: Instant): void {
    const { key, kind } = watch;
    const { status, message } = endingOf(watch, outcome, now);
    this.drop(watch);
    this.journal.record({ key, outcome: { key, status, expiresAt: now + OUTCOME_LIFE }, message });
    if (message) this.outbox.add(message);
    this.collaborators.endings.inc({ kind, state: outcome.state });
  }

  see(live: RouteLive, now: Instant, watches = this.watches.onRoute(live.facts.route.id)): void {
    if (now - live.fetchedAt > STALE_AFTER) return;
    const sighting = withoutStale(live, now);
    for (const watch of watches) {
      const plan = planWatch(watch.kind, watch.wish, live.facts)!;
      this.advance(watch, observe(plan, watch.armed, sighting, now), now);
    }
  }

  tick(now: Instant): void {
    for (const watch of this.agenda.at(now)) {
      const next = tick(watch.outline, watch.armed, now);
      if (next !== watch.armed) this.advance(watch, next, now);
      else if (watch.kind === 'countdown') void this.updateCountdown(watch, now);
    }
    let saves = 0;
    for (const watch of this.drifted) {
      if (saves++ === SAVES_PER_TICK) break;
      this.save(watch);
    }
    this.outbox.tick(now);
    this.heartbeats.sendOwed();
  }

  listen(owner: string, stream: Writable, now: Instant): void {
    this.streams.add(owner, stream);
    for (const { event } of this.outbox.sentTo(owner, now)) writeEvent(stream, event);
    for (const countdown of this.watches.ownedBy(owner, 'countdown')) countdown.shown = undefined;
    this.heartbeats.start(owner, stream);
  }

  close(): void {
    for (const watch of this.watches.all()) this.watches.remove(watch);
    this.streams.closeAll();
  }

  private save(watch: Watch): void {
    watch.stored = gistOf(watch.armed);
    this.drifted.delete(watch);
    this.journal.record({ key: watch.key, row: watch });
  }

  private advance(watch: Watch, next: Armed | Outcome, now: Instant): void {
    if (next.state !== 'armed') return this.end(watch, next, now);
    const moved = next.stops !== watch.armed.stops || differs(next, watch.armed, 5 * SECOND);
    if (moved && watch.kind === 'reminder') this.heartbeats.owe(watch.owner);
    if (differs(next, watch.stored, MINUTE)) this.drifted.add(watch);
    // In place: a new object at each poll would live just long enough to reach the old heap.
    Object.assign(watch.armed, next);
    this.agenda.review(watch);
  }

  private async updateCountdown(watch: Watch, now: Instant): Promise<void> {
    const update = countdownUpdate(watch, now);
    if (!update) return;
    const { key, owner, id, channel } = watch;
    watch.shown = update;
    this.streams.send(owner, { type: 'countdown', id, state: 'active', content: update.content });
    if (channel.kind !== 'apns') return;

    const push = liveActivityPush(channel, update.content, update);
    const dismissed = (await this.collaborators.apns.send(push)) === 'gone';
    if (dismissed && this.watches.get(key)?.channel === channel) {
      this.end(watch, { state: 'cancelled' }, now);
    }
  }
}
