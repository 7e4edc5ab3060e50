import { APNS_ENVIRONMENTS, type ApnsEnvironment } from '@lailo/contract/reminders';
import type { Clock } from '@lailo/transit';
import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import type { Counter } from 'prom-client';
import { CLOCK, SETTINGS } from '../config/config.module.ts';
import type { Settings } from '../config/settings.ts';
import { Metrics } from '../operations/metrics.ts';
import { readApnsAccount } from './apns-account.ts';
import type { ApnsAnswer } from './apns-connection.ts';
import { ApnsGateway } from './apns-gateway.ts';
import type { Push, PushResult } from './push.ts';

function resultOf({ status, reason }: ApnsAnswer): PushResult {
  if (status === 200) return 'sent';
  if (status === 410) return 'gone';
  return status === 429 || status >= 500 || reason === 'IdleTimeout' ? 'failed' : 'refused';
}

@Injectable()
export class ApnsService implements OnApplicationShutdown {
  private readonly logger = new Logger(ApnsService.name);
  private readonly gateways = new Map<ApnsEnvironment, ApnsGateway>();
  private readonly pushes: Counter;

  constructor(@Inject(SETTINGS) settings: Settings, @Inject(CLOCK) clock: Clock, metrics: Metrics) {
    this.pushes = metrics.counter('lailo_pushes_total', 'Pushes to APNs', ['result']);
    for (const environment of APNS_ENVIRONMENTS) {
      const account = readApnsAccount(settings, environment);
      if (account) this.gateways.set(environment, new ApnsGateway(account, clock));
    }
  }

  serves(environment: ApnsEnvironment): boolean {
    return this.gateways.has(environment);
  }

  /** Never rejects. */
  async send(push: Push): Promise<PushResult> {
    const gateway = this.gateways.get(push.environment);
    const answer = await gateway?.send(push).catch(() => undefined);
    const result = answer ? resultOf(answer) : 'failed';
    if (result === 'refused') this.logger.warn(`APNs refused a push: ${answer?.reason}`);
    this.pushes.inc({ result });
    return result;
  }

  onApplicationShutdown(): void {
    for (const gateway of this.gateways.values()) gateway.close();
  }
}
