import { setImmediate as nextTurn } from 'node:timers/promises';

/** Few, as Node accepts only one new connection in a turn. */
const TASKS_PER_TURN = 8;

/**
 * Spreads a rush of short tasks over turns of the event loop, so that timers stay punctual. Each
 * task also runs by itself up to its first real wait, so what it allocates dies young.
 */
export class Pacer {
  private turn: Promise<void> = Promise.resolve();
  private admitted = 0;

  async wait(): Promise<void> {
    if (this.admitted++ % TASKS_PER_TURN === 0) this.turn = this.turn.then(() => nextTurn());
    await this.turn;
    await nextTurn();
  }
}
