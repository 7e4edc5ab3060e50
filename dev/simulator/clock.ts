import type { Clock, Instant } from '@lailo/transit';

/** The one clock of simulator, relay and app. It runs at real speed from wherever it is set. */
export class DevClock implements Clock {
  /** How far it is ahead of the machine's clock. */
  offsetMs = 0;

  constructor(now?: Instant) {
    if (now !== undefined) this.set(now);
  }

  now(): Instant {
    return Date.now() + this.offsetMs;
  }

  set(now: Instant): void {
    this.offsetMs = now - Date.now();
  }

  advance(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }
}
