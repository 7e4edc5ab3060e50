import type { ArmedReminder, RelayEvent } from '@lailo/contract/reminders';
import { tryAgainLater, type AgentContext } from './context.ts';
import { LiveCountdown } from './live-countdown.ts';
import { LockScreen } from './lock-screen.ts';
import { Outbox } from './outbox.ts';
import { Reminders } from './reminders.ts';

/** The phone's side of reminders and the countdown. It needs no screen, and outlives them all. */
export class ReminderAgent {
  readonly reminders: Reminders;
  readonly countdown: LiveCountdown;
  private readonly context: AgentContext;
  private readonly outbox: Outbox;
  private readonly lockScreen: LockScreen;
  private stopListening: (() => void) | undefined;

  constructor(context: AgentContext) {
    this.context = context;
    this.outbox = new Outbox(context);
    this.reminders = new Reminders(context, this.outbox);
    this.countdown = new LiveCountdown(context, this.outbox);
    this.lockScreen = new LockScreen(context);
  }

  /** Call once the store has loaded. */
  start(): void {
    const { store, connection, countdown } = this.context;
    store.subscribe(() => this.followStore());
    countdown?.watch((change) => this.countdown.follow(change));
    connection.watch(() => void this.reconcile());
  }

  /** Catches up after time away. A connection held through that time can't be trusted. */
  async reconcile(): Promise<void> {
    const { reminders, countdown } = this;
    this.hangUp();
    this.followStore();
    await Promise.allSettled([
      this.outbox.flush(),
      countdown.recheck().catch(() => countdown.judgeAlone()),
      ...reminders.armed.map((each) =>
        reminders.recheck(each).catch(() => reminders.judgeAlone(each.id)),
      ),
    ]);
  }

  private followStore(): void {
    if (this.reminders.armed.length === 0 && !this.countdown.running) this.hangUp();
    else {
      this.stopListening ??= this.context.push.listen({
        onEvent: (event) => void this.hear(event).catch(tryAgainLater),
        onLost: () => this.carryOnAlone(),
      });
    }
    void this.lockScreen.redraw();
  }

  private hangUp(): void {
    this.stopListening?.();
    this.stopListening = undefined;
  }

  private async hear(event: RelayEvent): Promise<void> {
    if (event.type === 'heartbeat') return this.hearHeartbeat(event.reminders);
    await this.outbox.answered(event.id);
    return event.type === 'countdown' ? this.countdown.hear(event) : this.reminders.hear(event);
  }

  private async hearHeartbeat(listed: ArmedReminder[]): Promise<void> {
    await Promise.allSettled([
      this.countdown.confirm(),
      this.outbox.flush(),
      ...this.reminders.armed.map((reminder) => {
        const status = listed.find(({ id }) => id === reminder.id);
        return status ? this.reminders.hear(status) : this.reminders.recheck(reminder);
      }),
    ]);
  }

  private carryOnAlone(): void {
    this.countdown.judgeAlone();
    for (const { id } of this.reminders.armed) this.reminders.judgeAlone(id).catch(tryAgainLater);
    void this.lockScreen.redraw();
  }
}
