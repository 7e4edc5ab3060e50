import { HOUR, SECOND } from '@lailo/transit';
import { z } from 'zod';
import { TdxError } from './errors.ts';
import { TDX_TOKEN_URL } from './request.ts';
import { jsonOf, type Wire } from './wire.ts';

export interface TdxCredentials {
  clientId: string;
  clientSecret: string;
  tokenUrl?: string | undefined;
}

const RENEW_AFTER = 6 * HOUR;
/** TDX takes 20 requests for a token a minute. */
const ASK_AGAIN_AFTER = 3 * SECOND;

const grantSchema = z.object({ access_token: z.string().min(1), expires_in: z.number() });

/** One access token, shared by every call until it is old or refused. */
export class TokenSource {
  private token: Promise<string> | undefined;
  private granted: string | undefined;
  private renewAt = Infinity;

  constructor(
    private readonly wire: Wire,
    private readonly credentials: TdxCredentials,
  ) {}

  get(): Promise<string> {
    if (!this.token || Date.now() >= this.renewAt) this.token = this.renew();
    return this.token;
  }

  /** Calls that are refused together cause one renewal. */
  discard(refused: string): void {
    if (refused === this.granted) this.token = this.granted = undefined;
  }

  private async renew(): Promise<string> {
    this.renewAt = Infinity;
    try {
      const grant = await this.requestGrant();
      this.renewAt = Date.now() + Math.min(RENEW_AFTER, (grant.expires_in * SECOND) / 2);
      this.granted = grant.access_token;
      return this.granted;
    } catch (error) {
      this.renewAt = Date.now() + ASK_AGAIN_AFTER;
      // A token is renewed long before it expires, so it serves until TDX refuses it.
      if (this.granted) return this.granted;
      throw error;
    }
  }

  private async requestGrant(): Promise<z.output<typeof grantSchema>> {
    const { clientId, clientSecret, tokenUrl = TDX_TOKEN_URL } = this.credentials;
    const form = new URLSearchParams({
      grant_type: 'client_credentials',
      client_id: clientId,
      client_secret: clientSecret,
    });
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const answer = await this.wire.send(tokenUrl, headers, form.toString());
    const { status } = answer;
    if (status === 400 || status === 401) {
      throw new TdxError(
        'credentials',
        "TDX refused TDX_CLIENT_ID and TDX_CLIENT_SECRET: they are wrong, or the month's points are spent.",
      );
    }
    if (status !== 200) {
      throw new TdxError('unavailable', `TDX answered ${status} when asked for a token.`);
    }
    const grant = grantSchema.safeParse(await jsonOf(answer));
    if (!grant.success) throw new TdxError('malformed', 'TDX answered without a token.');
    return grant.data;
  }
}
