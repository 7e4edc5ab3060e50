import type { ReminderRequest } from '@lailo/contract/reminders';
import { findStop } from '@lailo/network';
import { DAY, type Instant } from '@lailo/transit';
import { REMINDER_LIFE, arm, planWatch } from '@lailo/transit/reminders';
import { Injectable } from '@nestjs/common';
import { compact } from '../../arrivals/compact.ts';
import { RouteCatalog } from '../../arrivals/route-catalog.ts';
import { BundleService } from '../../bundle/bundle.service.ts';
import { RelayError } from '../../http/relay-error.ts';
import { gistOf, type Handle, type Watch } from '../watch.ts';

/** Checks a request against the network. */
@Injectable()
export class PlanningService {
  constructor(
    private readonly bundle: BundleService,
    private readonly catalog: RouteCatalog,
  ) {}

  async watchFor(handle: Handle, request: ReminderRequest, now: Instant): Promise<Watch> {
    const { routeId, channel, ...asked } = request;
    const wait = asked.departure ? Date.parse(asked.departure) - now : 0;
    if (wait < -DAY || wait > REMINDER_LIFE) {
      throw new RelayError('invalid_request', 'departure: must be under way or within two hours');
    }
    const line = await this.catalog.get(routeId);
    if (!line) throw new RelayError('unknown_id', 'No bus or coach has that routeId.');
    const wish = compact({
      ...asked,
      stopId: await this.stopOf(asked.stopId),
      boardStopId: asked.boardStopId && (await this.stopOf(asked.boardStopId)),
    });
    const plan = planWatch(handle.kind, wish, line);
    if (!plan) throw new RelayError('not_served', 'The route does not call there, going that way.');
    const armed = arm(plan, now);
    const { key, owner, kind, id } = compact(handle);
    return { key, owner, kind, id, routeId, wish, channel, plan, armed, stored: gistOf(armed) };
  }

  private async stopOf(poleId: string): Promise<string> {
    const stop = await findStop(this.bundle, poleId);
    if (!stop) throw new RelayError('unknown_id', 'No stop has that id.');
    return stop.id;
  }
}
