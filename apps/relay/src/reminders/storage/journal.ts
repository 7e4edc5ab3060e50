import type { Status } from '../watch.ts';
import type { Entry, Store } from './store.ts';

const BATCH_SIZE = 500;

/** Gathers changes and writes them in order, many to a transaction. What fails stays to be retried. */
export class Journal {
  private readonly unwritten = new Map<string, Entry>();
  private writing: Promise<unknown> = Promise.resolve();
  private waiting: Promise<void> | undefined;

  constructor(private readonly store: Store) {}

  record(entry: Entry): void {
    this.unwritten.set(entry.key, entry);
  }

  /** Leaves only the outcome, if there is one. */
  erase(key: string): void {
    this.record({ key, outcome: this.unwritten.get(key)?.outcome });
  }

  async outcomeOf(key: string): Promise<Status | undefined> {
    return (this.unwritten.get(key)?.outcome ?? (await this.store.outcomeOf(key)))?.status;
  }

  /** Resolves once everything recorded so far is committed. */
  flush(): Promise<void> {
    if (!this.waiting) {
      this.waiting = this.writing.then(() => this.writeAll());
      this.writing = this.waiting.catch(() => undefined);
    }
    return this.waiting;
  }

  private async writeAll(): Promise<void> {
    this.waiting = undefined;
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
