import { countdownRequestSchema } from '@lailo/contract/reminders';
import { Body, Controller, Delete, Get, Header, HttpCode, Param, Put } from '@nestjs/common';
import { ApiBearerAuth, ApiOperation } from '@nestjs/swagger';
import { createZodDto } from 'nestjs-zod';
import { Caller, type CallerId } from '../../http/caller.ts';
import type { Status } from '../watch.ts';
import { IdParams, Owner, handleOf } from './owner.ts';
import { WatchesService } from './watches.service.ts';

class CountdownBody extends createZodDto(countdownRequestSchema) {}

@ApiBearerAuth()
@Controller('countdowns/:id')
export class CountdownsController {
  constructor(private readonly watches: WatchesService) {}

  @Put()
  @ApiOperation({ summary: 'Start a live countdown, or replace its channel' })
  start(
    @Owner() owner: string,
    @Param() params: IdParams,
    @Body() body: CountdownBody,
    @Caller() caller: CallerId,
  ): Promise<Status> {
    return this.watches.put(handleOf(owner, 'countdown', params), body, caller);
  }

  @Get()
  @Header('cache-control', 'no-store')
  @ApiOperation({ summary: 'What a live countdown shows' })
  read(@Owner() owner: string, @Param() params: IdParams): Promise<Status> {
    return this.watches.get(handleOf(owner, 'countdown', params));
  }

  @Delete()
  @HttpCode(204)
  @ApiOperation({ summary: 'Stop a live countdown, or acknowledge its ending' })
  stop(@Owner() owner: string, @Param() params: IdParams): Promise<void> {
    return this.watches.delete(handleOf(owner, 'countdown', params));
  }
}
