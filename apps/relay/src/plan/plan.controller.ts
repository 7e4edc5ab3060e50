import { itinerarySchema, planRequestSchema } from '@lailo/contract/plan';
import { findStop } from '@lailo/network';
import type { Clock, Stop } from '@lailo/transit';
import type { Itinerary } from '@lailo/transit/plan';
import { Body, Controller, Header, HttpCode, Inject, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { createZodDto } from 'nestjs-zod';
import { BundleService } from '../bundle/bundle.service.ts';
import { CLOCK } from '../config/config.module.ts';
import { RelayError } from '../http/relay-error.ts';
import { PlannerPool } from './planner-pool.ts';

class PlanRequest extends createZodDto(planRequestSchema) {}
class PlannedItinerary extends createZodDto(itinerarySchema) {}

@Controller()
export class PlanController {
  constructor(
    private readonly bundle: BundleService,
    private readonly planners: PlannerPool,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  @Post('plan')
  @HttpCode(200)
  @Header('cache-control', 'no-store')
  @ApiOperation({ summary: 'Up to five ways between two stops by bus, coach, metro and foot' })
  @ApiOkResponse({ type: [PlannedItinerary] })
  async plan(@Body() request: PlanRequest): Promise<Itinerary[]> {
    const origin = await this.stopAt('origin', request);
    const destination = await this.stopAt('destination', request);
    if (origin.id === destination.id) {
      throw new RelayError('same_place', 'The origin and the destination are the same stop.');
    }
    const departAt = request.departAt ? Date.parse(request.departAt) : this.clock.now();
    return this.planners.plan({ origin, destination, departAt });
  }

  private async stopAt(end: 'origin' | 'destination', request: PlanRequest): Promise<Stop> {
    const stop = await findStop(this.bundle, request[end].stopId);
    if (!stop) throw new RelayError('unknown_id', `${end}: no such stop.`);
    return stop;
  }
}
