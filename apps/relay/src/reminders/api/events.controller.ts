import type { OutgoingHttpHeaders } from 'node:http';
import type { Clock } from '@lailo/transit';
import { Controller, Get, Inject, Res } from '@nestjs/common';
import { ApiBearerAuth, ApiOperation, ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { CLOCK } from '../../config/config.module.ts';
import { Caller, type CallerId } from '../../http/caller.ts';
import { ShiftsService } from '../engine/shifts.service.ts';
import { Owner } from './owner.ts';
import { Seats } from './seats.ts';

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
  private readonly seats = new Seats();

  constructor(
    private readonly shifts: ShiftsService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  @Get()
  @ApiProduces(STREAM_HEADERS['content-type'])
  @ApiOperation({ summary: "Server-sent events for an install's reminders and countdowns" })
  listen(@Owner() owner: string, @Caller() caller: CallerId, @Res() reply: FastifyReply): void {
    const engine = this.shifts.activeEngine();
    // A phone that has hung up already would never give its seat back.
    if (reply.raw.destroyed) return;
    this.seats.take(caller);
    reply.raw.on('close', () => this.seats.leave(caller));

    // Straight to the response: a stream piped into it would add kilobytes to each connection.
    const headers = reply.headers(STREAM_HEADERS).hijack().getHeaders() as OutgoingHttpHeaders;
    reply.raw.writeHead(200, headers).flushHeaders();
    engine.listen(owner, reply.raw, this.clock.now());
  }
}
