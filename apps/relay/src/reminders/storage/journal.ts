import type { Status } from '../watch.ts';
import { coalesced } from './coalesced.ts';
import type { Entry, Store } from './store.ts';

const BATCH_SIZE = 500;

/** Gathers changes and lookups, so that a rush of riders needs only two connections. */
export class Journal {
  private readonly unwritten = new Map<string, Entry>();
  private readonly asked: string[] = [];
  private readonly lookUp = coalesced(() => this.store.outcomesOf(this.asked.splice(0)));

  /** Resolves once everything recorded so far is committed. What fails stays to be retried. */
  readonly flush = coalesced(() => this.writeAll());

  constructor(private readonly store: Store) {}

  record(entry: Entry): void {
    this.unwritten.set(entry.key, entry);
  }

  /** Leaves only the outcome, if there is one. */
  erase(key: string): void {
    this.record({ key, outcome: this.unwritten.get(key)?.outcome });
  }

  async outcomeOf(key: string): Promise<Status | undefined> {
    const outcome = this.unwritten.get(key)?.outcome;
    if (outcome) return outcome.status;
    this.asked.push(key);
    return (await this.lookUp()).get(key);
  }

  private async writeAll(): Promise<void> {
    const entries = [...this.unwritten.values()];
    while (entries.length > 0) {
      const batch = entries.splice(0, BATCH_SIZE);
      await this.store.write(batch);
      for (const entry of batch) {
        if (this.unwritten.get(entry.key) === entry) this.unwritten.delete(entry.key);
      }
    }
  }
}
