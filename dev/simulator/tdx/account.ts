import { DAY, MINUTE, SECOND, type Clock, type Instant } from '@lailo/transit';
import type { Outage, TdxCall, TdxUsage } from '../control/schemas.ts';

export const FAKE_KEYS = { clientId: 'lailo-dev', clientSecret: 'not-a-secret' };

const TOKEN_LIFE = DAY;
const LOGGED_CALLS = 1000;

const noUsage = (): TdxUsage => ({ calls: 0, bytes: 0, tokens: 0, log: [] });

/** The simulated TDX member: its tokens, its plan's rate, what it has used and what ails it. */
export class Account {
  outage: Outage | undefined;
  usage = noUsage();
  private recentCalls: Instant[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly callsPerMinute?: number,
  ) {}

  issueToken(): object {
    this.usage.tokens++;
    return {
      access_token: `simulated.${this.clock.now() + TOKEN_LIFE}`,
      expires_in: TOKEN_LIFE / SECOND,
      token_type: 'Bearer',
    };
  }

  accepts(authorization: string): boolean {
    const expiry = /^Bearer simulated\.(\d+)$/.exec(authorization)?.[1];
    return Number(expiry) > this.clock.now();
  }

  /** Counts a call against the plan's rate, unless it would pass it. */
  admitCall(): boolean {
    if (this.callsPerMinute === undefined) return true;
    const now = this.clock.now();
    this.recentCalls = this.recentCalls.filter((at) => at > now - MINUTE && at <= now);
    if (this.recentCalls.length >= this.callsPerMinute) return false;
    this.recentCalls.push(now);
    return true;
  }

  record(call: Omit<TdxCall, 'at'>): void {
    this.usage.calls++;
    this.usage.bytes += call.bytes;
    this.usage.log.push({ ...call, at: this.clock.now() });
    if (this.usage.log.length > LOGGED_CALLS) this.usage.log.shift();
  }

  reset(): void {
    this.outage = undefined;
    this.usage = noUsage();
    this.recentCalls = [];
  }
}
