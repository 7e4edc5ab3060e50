import { PassThrough } from 'node:stream';
import type { Clock } from '@lailo/transit';
import { Controller, Get, Inject, Res } from '@nestjs/common';
import { ApiBearerAuth, ApiOperation, ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { CLOCK } from '../../config/config.module.ts';
import { ShiftsService } from '../engine/shifts.service.ts';
import { Owner } from './caller.ts';

const STREAM_HEADERS = {
  'content-type': 'text/event-stream',
  'cache-control': 'no-store, no-transform',
  // nginx would otherwise hold events back.
  'x-accel-buffering': 'no',
  // Lets the relay shut down as soon as it has ended the stream.
  connection: 'close',
};

@ApiBearerAuth()
@Controller('events')
export class EventsController {
  constructor(
    private readonly shifts: ShiftsService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  @Get()
  @ApiProduces(STREAM_HEADERS['content-type'])
  @ApiOperation({ summary: "Server-sent events for an install's reminders and countdowns" })
  listen(@Owner() owner: string, @Res() reply: FastifyReply): void {
    const stream = new PassThrough();
    this.shifts.activeEngine().listen(owner, stream, this.clock.now());
    reply.raw.on('close', () => stream.destroy());
    reply.headers(STREAM_HEADERS).send(stream);
  }
}
