/** The best way found so far to each stop, and the stops that the present round has improved. */
export class Frontier {
  /** The time there, plus all that the rider minded on the way. */
  readonly costs: Float64Array;
  readonly times: Int16Array;
  /** Whether a stop is among `improved`. */
  readonly fresh: Uint8Array;
  private readonly queue: Int32Array;
  private queued = 0;

  constructor(stops: number) {
    this.costs = new Float64Array(stops);
    this.times = new Int16Array(stops);
    this.fresh = new Uint8Array(stops);
    this.queue = new Int32Array(stops);
  }

  get improved(): Int32Array {
    return this.queue.subarray(0, this.queued);
  }

  improve(stop: number, time: number, cost: number): void {
    this.costs[stop] = cost;
    this.times[stop] = time;
    if (this.fresh[stop]) return;
    this.fresh[stop] = 1;
    this.queue[this.queued++] = stop;
  }

  startRound(): void {
    this.fresh.fill(0);
    this.queued = 0;
  }

  clear(): void {
    this.costs.fill(Infinity);
    this.startRound();
  }
}
