import pLimit from 'p-limit';
import { shallow } from 'zustand/shallow';
import type { CountdownCard } from '../../../ports/countdown.ts';
import type { Wording } from '../../../ports/notifications.ts';
import { wordCard, wordWatching } from '../wording.ts';
import { tryAgainLater, type AgentContext } from './context.ts';
import { isArmed } from './state.ts';

/** Shows outside the app what is running inside it, and touches only what has changed. */
export class LockScreen {
  private readonly context: AgentContext;
  private readonly inTurn = pLimit(1);
  /** Undefined until first drawn, since an earlier run may have left something behind. */
  private card: string | undefined;
  private reason: Wording | null = null;

  constructor(context: AgentContext) {
    this.context = context;
  }

  redraw(): Promise<void> {
    return this.inTurn(async () => {
      const { store, clock, words } = this.context;
      const { countdown, reminders } = store.getState();
      const armed = reminders.filter(isArmed);
      const card = countdown && wordCard(words(), countdown, clock.now());
      const reason = armed.length > 0 ? wordWatching(words(), armed) : null;
      await this.showCard(card).catch(tryAgainLater);
      await this.showReason(reason).catch(tryAgainLater);
    });
  }

  private async showCard(card: CountdownCard | null): Promise<void> {
    const { countdown } = this.context;
    if (!countdown || JSON.stringify(card) === this.card) return;
    const running = await countdown.running();
    if (card) await (running.includes(card.id) ? countdown.update(card) : countdown.start(card));
    for (const id of running) if (id !== card?.id) await countdown.end(id);
    this.card = JSON.stringify(card);
  }

  private async showReason(reason: Wording | null): Promise<void> {
    const { background } = this.context;
    if (!background || shallow(reason, this.reason)) return;
    await (reason ? background.hold(reason) : background.release());
    this.reason = reason;
  }
}
