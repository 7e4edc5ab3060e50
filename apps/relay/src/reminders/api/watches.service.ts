import type { ReminderRequest } from '@lailo/contract/reminders';
import type { Clock } from '@lailo/transit';
import { etaAt, withoutStale } from '@lailo/transit/reminders';
import { Inject, Injectable } from '@nestjs/common';
import { ArrivalsService } from '../../arrivals/arrivals.service.ts';
import { CLOCK } from '../../config/config.module.ts';
import type { CallerId } from '../../http/caller.ts';
import { RelayError } from '../../http/relay-error.ts';
import { ApnsService } from '../../push/apns.service.ts';
import { Pacer } from '../../timing/pacer.ts';
import { runningStatus } from '../delivery/statuses.ts';
import type { Engine } from '../engine/engine.ts';
import { ShiftsService } from '../engine/shifts.service.ts';
import type { Handle, Status, Watch } from '../watch.ts';
import { assertRoom } from './limits.ts';
import { PlanningService } from './planning.service.ts';
import { Turns } from './turns.ts';

function unreachable(): never {
  throw new RelayError('unavailable', 'The relay cannot reach its database. Try again soon.');
}

/** What phones do to their reminders and countdowns. Each answer follows the commit. */
@Injectable()
export class WatchesService {
  private readonly turns = new Turns();
  private readonly pacer = new Pacer();

  constructor(
    private readonly shifts: ShiftsService,
    private readonly planning: PlanningService,
    private readonly arrivals: ArrivalsService,
    private readonly apns: ApnsService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  put(handle: Handle, request: ReminderRequest, caller: CallerId): Promise<Status> {
    const { channel } = request;
    if (channel.kind === 'apns' && !this.apns.serves(channel.environment)) {
      const cause = `channel: this relay has no APNs key for ${channel.environment}`;
      throw new RelayError('invalid_request', cause);
    }
    return this.turns.take(handle.key, async () => {
      const engine = this.shifts.activeEngine();
      const running = engine.watches.get(handle.key);
      if (running) {
        engine.redirect(running, channel);
        await engine.journal.flush().catch(unreachable);
      } else if (!(await this.find(handle))) await this.arm(handle, request, caller);
      return this.get(handle);
    });
  }

  async get(handle: Handle): Promise<Status> {
    const status = await this.find(handle);
    if (!status) throw new RelayError('not_found', `This install has no such ${handle.kind}.`);
    return status;
  }

  delete({ key }: Handle): Promise<void> {
    return this.turns.take(key, async () => {
      const engine = this.shifts.activeEngine();
      const running = engine.watches.get(key);
      if (running) engine.end(running, { state: 'cancelled' }, this.clock.now());
      engine.outbox.remove(key);
      await engine.journal.flush().catch(unreachable);
    });
  }

  private async find({ key }: Handle): Promise<Status | undefined> {
    const { watches, journal } = this.shifts.activeEngine();
    const running = watches.get(key);
    if (running) return runningStatus(running, this.clock.now());
    return journal.outcomeOf(key).catch(unreachable);
  }

  private async arm(handle: Handle, request: ReminderRequest, caller: CallerId): Promise<void> {
    await this.pacer.wait();
    const [engine, watch] = await this.start(handle, request, caller);
    await engine.journal.flush().catch(() => {
      // One that has fired already is on its way, stored or not.
      if (engine.watches.get(watch.key) !== watch) return;
      engine.drop(watch);
      unreachable();
    });
  }

  private async start(
    handle: Handle,
    request: ReminderRequest,
    caller: CallerId,
  ): Promise<[Engine, Watch]> {
    const { watch, plan, facts } = await this.planning.plan(
      handle,
      request,
      caller,
      this.clock.now(),
    );
    // Other stops tell only what became of a bus that is already awaited.
    const live = await this.arrivals.live(facts, caller, plan.target.stop.id);
    const now = this.clock.now();
    if (live && etaAt(plan.target, withoutStale(live, now).etas)?.reason === 'skipped') {
      throw new RelayError('not_served', 'Buses are skipping that stop.');
    }

    const engine = this.shifts.activeEngine();
    assertRoom(engine.watches, watch);
    engine.start(watch, live, now);
    return [engine, watch];
  }
}
