import { bikesQuerySchema, bikeStationSchema } from '@lailo/contract/bikes';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { createZodDto } from 'nestjs-zod';
import { Rider } from '../http/caller.ts';
import type { Payer } from '../tdx/ration.ts';
import { BikesService } from './bikes.service.ts';

class BikesQuery extends createZodDto(bikesQuerySchema) {}
class BikeStation extends createZodDto(bikeStationSchema) {}

@Controller()
export class BikesController {
  constructor(private readonly bikes: BikesService) {}

  @Get('bikes')
  @ApiOperation({ summary: 'Every bike-share station of the city at a point' })
  @ApiOkResponse({ type: [BikeStation] })
  async stations(
    @Query() point: BikesQuery,
    @Rider() payer: Payer,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    (await this.bikes.ofCityAt(point, payer)).send(reply);
  }
}
