import {
  COUNTDOWN_BASIS,
  COUNTDOWN_PHASE,
  type ArmedReminder,
  type Channel,
  type CountdownStatus,
  type RelayEvent,
  type ReminderStatus,
} from '@lailo/contract/reminders';
import type { PushListener, PushService } from '@lailo/mobile/src/ports/push.ts';
import { toTaipeiIso, type Clock } from '@lailo/transit';
import { REMINDER_LIFE, type Fired } from '@lailo/transit/reminders';

type Argument<Method extends 'arm' | 'startCountdown'> = Parameters<PushService[Method]>[0];

const ON_ITS_WAY = { stops: null, basis: 'live', lastBus: false } as const;

/** A `PushService` without a relay. It records what it is asked, and a test says what happens. */
export class RecordingPush implements PushService {
  readonly armed: Argument<'arm'>[] = [];
  readonly cancelled: string[] = [];
  readonly started: Argument<'startCountdown'>[] = [];
  readonly stopped: string[] = [];
  readonly listeners = new Set<PushListener>();
  /** What a relay would now say of each id. */
  readonly reminders = new Map<string, ReminderStatus>();
  readonly countdowns = new Map<string, CountdownStatus>();
  channel: Channel = { kind: 'stream' };
  /** While set, every call fails with it and no event gets through. */
  failure: Error | undefined;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async register(): Promise<Channel> {
    return this.channel;
  }

  async arm(reminder: Argument<'arm'>): Promise<ReminderStatus> {
    const { id } = reminder;
    const expiresAt = toTaipeiIso(this.clock.now() + REMINDER_LIFE);
    const fresh = { id, state: 'armed', fireAt: null, dueAt: null, expiresAt } as const;
    const status = (await this.check(id)) ?? { ...fresh, ...ON_ITS_WAY };
    this.armed.push(reminder);
    this.reminders.set(id, status);
    return status;
  }

  async check(id: string): Promise<ReminderStatus | null> {
    if (this.failure) throw this.failure;
    return this.reminders.get(id) ?? null;
  }

  async cancel(id: string): Promise<void> {
    if ((await this.check(id))?.state === 'armed') {
      this.reminders.set(id, { id, state: 'cancelled', at: toTaipeiIso(this.clock.now()) });
    }
    this.cancelled.push(id);
  }

  async startCountdown(countdown: Argument<'startCountdown'>): Promise<CountdownStatus> {
    const { id } = countdown;
    const status = (await this.checkCountdown(id)) ?? {
      id,
      state: 'active',
      content: { phase: COUNTDOWN_PHASE.running, basis: COUNTDOWN_BASIS.live, lastBus: 0 },
    };
    this.started.push(countdown);
    this.countdowns.set(id, status);
    return status;
  }

  async checkCountdown(id: string): Promise<CountdownStatus | null> {
    if (this.failure) throw this.failure;
    return this.countdowns.get(id) ?? null;
  }

  async stopCountdown(id: string): Promise<void> {
    if (await this.checkCountdown(id)) this.countdowns.delete(id);
    this.stopped.push(id);
  }

  listen(listener: PushListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: RelayEvent): void {
    if (!this.failure) [...this.listeners].forEach((listener) => listener.onEvent(event));
  }

  fire(id: string, details: Partial<Fired> = {}): void {
    const at = toTaipeiIso(this.clock.now());
    const status = { id, at, state: 'fired', minutes: 4, ...ON_ITS_WAY, ...details } as const;
    this.reminders.set(id, status);
    this.emit({ type: 'fired', ...status });
  }

  /** Sends a heartbeat in which every armed reminder has made this progress. */
  beat(progress: Partial<ArmedReminder> = {}): void {
    const reminders = [...this.reminders.values()].flatMap((status) =>
      status.state === 'armed' ? { ...status, ...progress } : [],
    );
    for (const status of reminders) this.reminders.set(status.id, status);
    this.emit({ type: 'heartbeat', now: toTaipeiIso(this.clock.now()), reminders });
  }
}
