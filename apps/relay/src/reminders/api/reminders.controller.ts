import { reminderRequestSchema } from '@lailo/contract/reminders';
import { Body, Controller, Delete, Get, Header, HttpCode, Param, Put } from '@nestjs/common';
import { ApiBearerAuth, ApiOperation } from '@nestjs/swagger';
import { createZodDto } from 'nestjs-zod';
import { Caller, type CallerId } from '../../http/caller.ts';
import type { Status } from '../watch.ts';
import { IdParams, Owner, handleOf } from './owner.ts';
import { WatchesService } from './watches.service.ts';

class ReminderBody extends createZodDto(reminderRequestSchema) {}

@ApiBearerAuth()
@Controller('reminders/:id')
export class RemindersController {
  constructor(private readonly watches: WatchesService) {}

  @Put()
  @ApiOperation({ summary: 'Arm a reminder, or replace its channel' })
  arm(
    @Owner() owner: string,
    @Param() params: IdParams,
    @Body() body: ReminderBody,
    @Caller() caller: CallerId,
  ): Promise<Status> {
    return this.watches.put(handleOf(owner, 'reminder', params), body, caller);
  }

  @Get()
  @Header('cache-control', 'no-store')
  @ApiOperation({ summary: "A reminder's progress, or how it ended" })
  read(@Owner() owner: string, @Param() params: IdParams): Promise<Status> {
    return this.watches.get(handleOf(owner, 'reminder', params));
  }

  @Delete()
  @HttpCode(204)
  @ApiOperation({ summary: 'Cancel a reminder, or acknowledge its ending' })
  cancel(@Owner() owner: string, @Param() params: IdParams): Promise<void> {
    return this.watches.delete(handleOf(owner, 'reminder', params));
  }
}
