import { epochSeconds, type Clock } from '@lailo/transit';
import { ApnsConnection, type ApnsAnswer } from './apns-connection.ts';
import { ProviderToken, type SigningKey } from './provider-token.ts';
import type { Push } from './push.ts';

export interface ApnsAccount extends SigningKey {
  url: string;
  bundleId: string;
}

/** Speaks to one APNs environment. */
export class ApnsGateway {
  private readonly connection: ApnsConnection;
  private readonly token: ProviderToken;

  constructor(
    private readonly account: ApnsAccount,
    clock: Clock,
  ) {
    this.connection = new ApnsConnection(account.url);
    this.token = new ProviderToken(account, clock);
  }

  /** Sends once more if a new token or a new connection is all that was missing. */
  async send(push: Push): Promise<ApnsAnswer> {
    const token = this.token.current();
    const answer = await this.post(push, await token.jwt);
    if (answer.reason === 'ExpiredProviderToken') this.token.discard(token);
    else if (answer.reason === 'IdleTimeout') this.connection.close();
    else return answer;
    return this.post(push, await this.token.current().jwt);
  }

  close(): void {
    this.connection.close();
  }

  private post(push: Push, jwt: string): Promise<ApnsAnswer> {
    const { bundleId } = this.account;
    const headers = {
      ':path': `/3/device/${push.token}`,
      authorization: `bearer ${jwt}`,
      'apns-topic': push.type === 'alert' ? bundleId : `${bundleId}.push-type.liveactivity`,
      'apns-push-type': push.type,
      'apns-priority': push.urgent ? 10 : 5,
      'apns-expiration': epochSeconds(push.expiresAt),
      'apns-collapse-id': push.collapseId,
    };
    return this.connection.post(headers, JSON.stringify(push.payload));
  }
}
