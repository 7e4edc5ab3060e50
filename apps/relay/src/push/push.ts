import type { ApnsEnvironment } from '@lailo/contract/reminders';
import type { Instant } from '@lailo/transit';

export interface Device {
  token: string;
  environment: ApnsEnvironment;
}

/** One request to APNs. It is stored as JSON until it has been sent. */
export interface Push extends Device {
  type: 'alert' | 'liveactivity';
  /** Otherwise the phone may hold it back to save power. */
  urgent: boolean;
  expiresAt: Instant;
  collapseId?: string;
  payload: object;
}

/** `gone` is a token that APNs has retired. Only a `failed` push is worth sending again. */
export type PushResult = 'sent' | 'gone' | 'refused' | 'failed';
