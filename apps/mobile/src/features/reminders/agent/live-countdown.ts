import type { Channel, CountdownStatus } from '@lailo/contract/reminders';
import { MINUTE, SECOND, toTaipeiIso } from '@lailo/transit';
import { COUNTDOWN_LIFE } from '@lailo/transit/reminders';
import type { CountdownChange } from '../../../ports/countdown.ts';
import { tryAgainLater, type AgentContext } from './context.ts';
import type { Outbox } from './outbox.ts';
import { targetSchema, type Countdown, type Wish } from './state.ts';

/** With no word from the relay, a bus this far overdue is taken to have arrived. */
const OVERDUE = 3 * MINUTE;

/** Keeps the phone's one countdown in step with the relay's. */
export class LiveCountdown {
  private readonly context: AgentContext;
  private readonly outbox: Outbox;
  /** The lock-screen card's own channel, until the relay has it. */
  private unsent: { id: string; channel: Channel } | undefined;

  constructor(context: AgentContext, outbox: Outbox) {
    this.context = context;
    this.outbox = outbox;
  }

  get running(): Countdown | null {
    return this.context.store.getState().countdown;
  }

  /** Replaces the running one, once the relay has accepted it. */
  start({ leadMin, ...wish }: Wish): Promise<void> {
    const { clock, newId, push, store } = this.context;
    const id = newId();
    return this.outbox.create({ kind: 'countdown', id }, async () => {
      const channel = { kind: 'stream' } as const;
      const status = await push.startCountdown({ ...targetSchema.parse(wish), id, channel });
      if (status.state === 'ended') return;
      const [replaced, heardAt] = [this.running, clock.now()];
      const createdAt = toTaipeiIso(heardAt);
      store.setState({ countdown: { ...wish, id, createdAt, heardAt, content: status.content } });
      if (replaced) this.outbox.send({ kind: 'countdown', id: replaced.id });
    });
  }

  stop(): void {
    if (this.running) this.outbox.send({ kind: 'countdown', id: this.running.id });
    this.context.store.setState({ countdown: null });
  }

  hear({ id, state, content }: CountdownStatus): void {
    const { clock, store } = this.context;
    if (this.running?.id !== id) return;
    if (state === 'ended') this.stop();
    else store.setState({ countdown: { ...this.running, content, heardAt: clock.now() } });
  }

  /** The relay sends a countdown only when it changes, so a live stream vouches for the last. */
  async confirm(): Promise<void> {
    if (!this.running) return;
    this.hear({ ...this.running, state: 'active' });
    if (this.unsent || this.seemsOver()) await this.recheck();
  }

  follow(change: CountdownChange): void {
    if (change.id !== this.running?.id) return;
    if (change.type === 'dismissed') return this.stop();
    this.unsent = { id: change.id, channel: change.channel };
    this.recheck().catch(tryAgainLater);
  }

  async recheck(): Promise<void> {
    const { push } = this.context;
    const { running, unsent } = this;
    if (!running) return;
    const status = await (unsent?.id === running.id
      ? push.startCountdown({ ...targetSchema.parse(running), ...unsent })
      : push.checkCountdown(running.id));
    if (this.unsent === unsent) this.unsent = undefined;
    this.hear(status ?? { ...running, state: 'ended' });
  }

  /** While the relay can't be reached, ends it by the last that was heard. */
  judgeAlone(): void {
    if (this.seemsOver()) this.stop();
  }

  private seemsOver(): boolean {
    if (!this.running) return false;
    const { createdAt, content } = this.running;
    const arrived = (content.dueAt ?? Infinity) * SECOND + OVERDUE;
    return this.context.clock.now() >= Math.min(arrived, Date.parse(createdAt) + COUNTDOWN_LIFE);
  }
}
