import { tryAgainLater, type AgentContext } from './context.ts';
import type { Deletion } from './state.ts';

/** The deletions that the phone owes the relay. They are stored, so they outlast a tunnel. */
export class Outbox {
  private readonly context: AgentContext;
  private readonly underWay = new Map<string, Promise<unknown>>();

  constructor(context: AgentContext) {
    this.context = context;
  }

  send(deletion: Deletion): void {
    this.owe(deletion);
    void this.flush();
  }

  /**
   * Runs a request that creates something on the relay. If it fails, or the app dies meanwhile, the
   * relay may have acted all the same, so a deletion is owed until it succeeds.
   */
  create<Answer>(undo: Deletion, request: () => Promise<Answer>): Promise<Answer> {
    this.owe(undo);
    return this.settleBy(undo.id, request);
  }

  /** An event can overtake the answer to the request that it is about. */
  async answered(id: string): Promise<void> {
    await this.underWay.get(id)?.catch(tryAgainLater);
  }

  async flush(): Promise<void> {
    const { push, store } = this.context;
    const due = store.getState().deletions.filter(({ id }) => !this.underWay.has(id));
    await Promise.allSettled(
      due.map(({ kind, id }) =>
        this.settleBy(id, () => (kind === 'reminder' ? push.cancel(id) : push.stopCountdown(id))),
      ),
    );
  }

  private owe(deletion: Deletion): void {
    this.context.store.setState({ deletions: [...this.owedBut(deletion.id), deletion] });
  }

  private owedBut(id: string): Deletion[] {
    return this.context.store.getState().deletions.filter((deletion) => deletion.id !== id);
  }

  private settleBy<Answer>(id: string, request: () => Promise<Answer>): Promise<Answer> {
    const settled = request()
      .then((answer) => {
        this.context.store.setState({ deletions: this.owedBut(id) });
        return answer;
      })
      .finally(() => this.underWay.delete(id));
    this.underWay.set(id, settled);
    return settled;
  }
}
