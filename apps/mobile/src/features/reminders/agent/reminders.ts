import type { ReminderStatus } from '@lailo/contract/reminders';
import { callKey, DAY, toTaipeiIso } from '@lailo/transit';
import pLimit from 'p-limit';
import { Announcer } from './announcer.ts';
import { amendReminder, tryAgainLater, type AgentContext } from './context.ts';
import type { Outbox } from './outbox.ts';
import { isArmed, targetSchema, wishAgain, type Reminder, type Wish } from './state.ts';

/** Keeps the phone's reminders in step with the relay's. */
export class Reminders {
  private readonly context: AgentContext;
  private readonly outbox: Outbox;
  private readonly announcer: Announcer;
  /** The same ending can come by the stream and in an answer at once. */
  private readonly inTurn = pLimit(1);

  constructor(context: AgentContext, outbox: Outbox) {
    this.context = context;
    this.outbox = outbox;
    this.announcer = new Announcer(context);
  }

  get armed(): Reminder[] {
    return this.context.store.getState().reminders.filter(isArmed);
  }

  findArmed(id: string): Reminder | undefined {
    return this.armed.find((reminder) => reminder.id === id);
  }

  /** Replaces one of its type at the same call. Nothing is saved unless the relay accepts it. */
  async arm(wish: Wish): Promise<void> {
    const { push, newId } = this.context;
    const channel = await push.register();
    const id = newId();
    const replaced = this.armed.filter(
      (other) => other.type === wish.type && callKey(other) === callKey(wish),
    );
    const status = await this.outbox.create({ kind: 'reminder', id }, async () => {
      const answer = await push.arm({ ...targetSchema.parse(wish), id, channel });
      this.keep({ ...wish, id, delivery: channel.kind });
      return answer;
    });
    await this.hear(status).catch(tryAgainLater);
    await Promise.all(replaced.map((other) => this.cancel(other.id)));
  }

  cancel(id: string): Promise<void> {
    return this.hear({ id, state: 'cancelled', at: toTaipeiIso(this.context.clock.now()) });
  }

  /** Takes an ended reminder off the list. */
  forget(id: string): void {
    this.context.store.setState(({ reminders }) => ({
      reminders: reminders.filter((each) => each.id !== id || isArmed(each)),
    }));
  }

  hear(status: ReminderStatus): Promise<void> {
    return this.inTurn(async () => {
      const reminder = this.findArmed(status.id);
      if (reminder) await this.apply(reminder, status);
    });
  }

  /** Asks after one, and arms it again if the relay has lost it or may hold an old token. */
  async recheck(reminder: Reminder): Promise<void> {
    const { push } = this.context;
    const { id, delivery } = reminder;
    const status = await push.check(id);
    await (status ? this.hear(status) : this.judgeAlone(id));
    if ((status && delivery === 'stream') || !this.findArmed(id)) return;
    const channel = await push.register();
    await this.hear(await push.arm({ ...targetSchema.parse(wishAgain(reminder)), id, channel }));
  }

  /** Without word from the relay, ends one whose time has come by the last that was heard. */
  async judgeAlone(id: string): Promise<void> {
    const reminder = this.findArmed(id);
    if (!reminder?.progress) return;
    const { expiresAt } = reminder.progress;
    const overdue = this.announcer.overdueAlarm(reminder);
    if (overdue) return this.hear(overdue);
    if (this.context.clock.now() >= Date.parse(expiresAt)) {
      await this.hear({ id, state: 'expired', reason: 'timeout', at: expiresAt });
    }
  }

  private keep(accepted: Wish & Pick<Reminder, 'id' | 'delivery'>): void {
    const now = this.context.clock.now();
    this.context.store.setState(({ reminders }) => ({
      reminders: [
        ...reminders.filter(({ endedAt = now }) => now - endedAt < DAY),
        { ...accepted, state: 'armed', createdAt: toTaipeiIso(now), heardAt: now },
      ],
    }));
  }

  private async apply(reminder: Reminder, status: ReminderStatus): Promise<void> {
    const { store, clock } = this.context;
    if (await this.announcer.hasRung(reminder)) {
      return this.end(reminder, { state: 'fired', endedAt: reminder.alarmAt });
    }
    if (status.state === 'armed') {
      amendReminder(store, reminder.id, { progress: status, heardAt: clock.now() });
      return this.announcer.setAlarm(reminder, status);
    }
    const outcome = await this.announcer.announce(reminder, status);
    const reason = outcome.state === 'expired' ? outcome.reason : undefined;
    this.end(reminder, { state: outcome.state, endedAt: Date.parse(status.at), reason });
  }

  private end({ id, delivery }: Reminder, ending: Partial<Reminder>): void {
    // Acknowledging a push that is still on its way through APNs would withdraw it.
    if (delivery === 'stream' || ending.state === 'cancelled') {
      this.outbox.send({ kind: 'reminder', id });
    }
    amendReminder(this.context.store, id, ending);
  }
}
