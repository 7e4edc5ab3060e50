import { addressMatchSchema, geocodeQuerySchema } from '@lailo/contract/geocode';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { createZodDto } from 'nestjs-zod';
import { Read } from '../http/read.ts';
import { GeocodeService } from './geocode.service.ts';

class GeocodeQuery extends createZodDto(geocodeQuerySchema) {}
class AddressMatch extends createZodDto(addressMatchSchema) {}

const MAX_AGE_SECONDS = 3600;

@Controller()
export class GeocodeController {
  constructor(private readonly geocoder: GeocodeService) {}

  @Get('geocode')
  @ApiOperation({ summary: 'Addresses, roads and landmarks for typed text, best first' })
  @ApiOkResponse({ type: [AddressMatch] })
  async find(@Query() { q }: GeocodeQuery, @Res() reply: FastifyReply): Promise<void> {
    new Read(await this.geocoder.find(q), MAX_AGE_SECONDS).send(reply);
  }
}
