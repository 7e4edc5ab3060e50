import {
  alertsQuerySchema,
  etaQuerySchema,
  etaSchema,
  serviceAlertSchema,
  vehicleSchema,
  vehiclesQuerySchema,
} from '@lailo/contract';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { createZodDto } from 'nestjs-zod';
import { Rider } from '../http/caller.ts';
import { Read } from '../http/read.ts';
import type { Payer } from '../tdx/ration.ts';
import { LookupsService } from './lookups.service.ts';
import { RecentReads } from './recent-reads.ts';

const ALERTS_MAX_AGE_SECONDS = 60;

class EtaQuery extends createZodDto(etaQuerySchema) {}
class VehiclesQuery extends createZodDto(vehiclesQuerySchema) {}
class AlertsQuery extends createZodDto(alertsQuerySchema) {}
class Eta extends createZodDto(etaSchema) {}
class Vehicle extends createZodDto(vehicleSchema) {}
class ServiceAlert extends createZodDto(serviceAlertSchema) {}

@Controller()
export class ArrivalsController {
  constructor(
    private readonly lookups: LookupsService,
    private readonly recent: RecentReads,
  ) {}

  @Get('eta')
  @ApiOperation({ summary: 'Arrivals along a route, or of every route at some stops' })
  @ApiOkResponse({ type: [Eta] })
  eta(
    @Query() { route, dir, stop = [] }: EtaQuery,
    @Rider() payer: Payer,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.recent.answer(reply, () =>
      route ? this.lookups.etasOfRoute(route, dir, payer) : this.lookups.etasAtStops(stop, payer),
    );
  }

  @Get('vehicles')
  @ApiOperation({ summary: 'The buses in service on a route' })
  @ApiOkResponse({ type: [Vehicle] })
  vehicles(
    @Query() { route, dir }: VehiclesQuery,
    @Rider() payer: Payer,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.recent.answer(reply, () => this.lookups.vehicles(route, dir, payer));
  }

  @Get('alerts')
  @ApiOperation({ summary: "A route's disruptions, from a day before they start" })
  @ApiOkResponse({ type: [ServiceAlert] })
  async alerts(
    @Query() { route }: AlertsQuery,
    @Rider() payer: Payer,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    new Read(await this.lookups.alerts(route, payer), ALERTS_MAX_AGE_SECONDS).send(reply);
  }
}
