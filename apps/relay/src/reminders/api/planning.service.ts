import type { ReminderRequest } from '@lailo/contract/reminders';
import { findStop } from '@lailo/network';
import { DAY, hasLiveFeed, type Instant } from '@lailo/transit';
import {
  REMINDER_LIFE,
  arm,
  offersAlighting,
  planWatch,
  type Plan,
} from '@lailo/transit/reminders';
import { Injectable } from '@nestjs/common';
import { RouteCatalog, type RouteFacts } from '../../arrivals/route-catalog.ts';
import { BundleService } from '../../bundle/bundle.service.ts';
import type { CallerId } from '../../http/caller.ts';
import { RelayError } from '../../http/relay-error.ts';
import { watchOf, type Handle, type Watch } from '../watch.ts';

interface Planned {
  watch: Watch;
  plan: Plan;
  facts: RouteFacts;
}

/** Checks a request against the network. */
@Injectable()
export class PlanningService {
  constructor(
    private readonly bundle: BundleService,
    private readonly catalog: RouteCatalog,
  ) {}

  async plan(
    handle: Handle,
    request: ReminderRequest,
    caller: CallerId,
    now: Instant,
  ): Promise<Planned> {
    const { routeId, channel, ...asked } = request;
    const wait = asked.departure ? Date.parse(asked.departure) - now : 0;
    if (wait < -DAY || wait > REMINDER_LIFE) {
      throw new RelayError('invalid_request', 'departure: must be under way or within two hours');
    }
    const facts = await this.catalog.getOnce(routeId);
    if (!facts) throw new RelayError('unknown_id', 'No route has that routeId.');
    if (asked.type === 'alight' && !offersAlighting(facts.route)) {
      throw new RelayError('invalid_request', 'type: a ferry has only boarding reminders');
    }
    const wish = {
      ...asked,
      stopId: await this.stopOf(asked.stopId),
      boardStopId: asked.boardStopId && (await this.stopOf(asked.boardStopId)),
    };
    const plan = planWatch(handle.kind, wish, facts);
    if (!plan) throw new RelayError('not_served', 'The route does not call there, going that way.');
    if (!hasLiveFeed(facts.route) && !plan.trip) {
      throw new RelayError(
        'invalid_request',
        'departure: a metro or ferry needs it, at a boarding stop',
      );
    }
    const watch = watchOf(
      { ...handle, routeId, wish, channel, armed: arm(plan, now) },
      plan,
      caller,
    );
    return { watch, plan, facts };
  }

  private async stopOf(poleId: string): Promise<string> {
    const stop = await findStop(this.bundle, poleId);
    if (!stop) throw new RelayError('unknown_id', 'No stop has that id.');
    return stop.id;
  }
}
