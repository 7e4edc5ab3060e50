import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';

/** Lets calls through evenly spaced, so that no window of TDX's own choosing sees a burst. */
export class Turnstile {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly closing = new AbortController();
  private opensAt = 0;

  constructor(private readonly spacing: number) {}

  /** Waits for a turn, higher priorities first. False if none comes within `patience`. */
  async pass(priority: number, patience: number): Promise<boolean> {
    const deadline = performance.now() + patience;
    const { signal } = this.closing;
    const takeTurn = async (): Promise<boolean> => {
      while (performance.now() < this.opensAt) {
        if (this.opensAt > deadline) return false;
        await sleep(this.opensAt - performance.now(), undefined, { signal });
      }
      this.opensAt = performance.now() + this.spacing;
      return true;
    };
    return (await this.queue.add(takeTurn, { priority }).catch(() => false)) === true;
  }

  holdFor(duration: number): void {
    this.opensAt = Math.max(this.opensAt, performance.now() + duration);
  }

  close(): void {
    this.closing.abort();
  }
}
