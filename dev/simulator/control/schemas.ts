import type { Instant } from '@lailo/transit';
import { z } from 'zod';

export const OUTAGE_KINDS = [
  'slow',
  'empty',
  'malformed',
  'unauthorized',
  'rateLimited',
  'serverError',
  'outOfPoints',
] as const;
export type OutageKind = (typeof OUTAGE_KINDS)[number];

export const outageSchema = z.object({
  kind: z.enum(OUTAGE_KINDS),
  /** How long a slow TDX takes to answer. */
  delayMs: z.int().min(0).max(600_000).default(30_000),
});
export type Outage = z.output<typeof outageSchema>;

export const clockSchema = z.object({ now: z.int().min(0).max(Date.UTC(2100, 0)) });

export interface ClockReading {
  now: Instant;
  /** Lets another process on the machine follow the clock exactly. */
  offsetMs: number;
}

export interface StackConfig {
  relayUrl: string | null;
  /** False when the relay has real keys and asks TDX itself. */
  simulated: boolean;
}

export interface TdxCall {
  url: string;
  status: number;
  /** On the wire. */
  bytes: number;
  at: Instant;
}

/** Since the last reset. The log keeps the latest thousand data calls. */
export interface TdxUsage {
  calls: number;
  bytes: number;
  tokens: number;
  log: TdxCall[];
}
