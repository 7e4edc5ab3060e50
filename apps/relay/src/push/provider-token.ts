import type { KeyObject } from 'node:crypto';
import { epochSeconds, MINUTE, type Clock, type Instant } from '@lailo/transit';
import { SignJWT } from 'jose';
import { ageOf } from '../timing/age.ts';

/** APNs refuses a token older than an hour, and one replaced within twenty minutes. */
const REPLACE_AFTER = 45 * MINUTE;

export interface SigningKey {
  teamId: string;
  keyId: string;
  key: KeyObject;
}

export interface SignedToken {
  jwt: Promise<string>;
  signedAt: Instant;
}

export class ProviderToken {
  private signed: SignedToken | undefined;

  constructor(
    private readonly signingKey: SigningKey,
    private readonly clock: Clock,
  ) {}

  current(): SignedToken {
    const now = this.clock.now();
    if (!this.signed || ageOf(this.signed.signedAt, now) > REPLACE_AFTER) {
      const { teamId, keyId, key } = this.signingKey;
      const jwt = new SignJWT({ iss: teamId, iat: epochSeconds(now) })
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .sign(key);
      this.signed = { jwt, signedAt: now };
    }
    return this.signed;
  }

  /** Pushes that were refused together share one replacement. */
  discard(refused: SignedToken): void {
    if (this.signed === refused) this.signed = undefined;
  }
}
