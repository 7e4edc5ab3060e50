import {
  pairTimetableSchema,
  railPairSchema,
  stationBoardSchema,
  stationQuerySchema,
  tariffsSchema,
  trainDetailSchema,
  trainQuerySchema,
} from '@lailo/contract/rail';
import type { Clock } from '@lailo/transit';
import { Controller, Get, Inject, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { createZodDto } from 'nestjs-zod';
import { RecentReads } from '../arrivals/recent-reads.ts';
import { CLOCK } from '../config/config.module.ts';
import { Rider } from '../http/caller.ts';
import type { Payer } from '../tdx/ration.ts';
import { RailService } from './rail.service.ts';

class PairQuery extends createZodDto(railPairSchema) {}
class TrainQuery extends createZodDto(trainQuerySchema) {}
class StationQuery extends createZodDto(stationQuerySchema) {}
class PairTimetable extends createZodDto(pairTimetableSchema) {}
class RailTariffs extends createZodDto(tariffsSchema) {}
class TrainDetail extends createZodDto(trainDetailSchema) {}
class StationBoard extends createZodDto(stationBoardSchema) {}

@Controller('rail')
export class RailController {
  constructor(
    private readonly rail: RailService,
    private readonly recent: RecentReads,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  @Get()
  @ApiOperation({ summary: "Today's trains between two stations, direct and with one change" })
  @ApiOkResponse({ type: PairTimetable })
  pair(
    @Query() query: PairQuery,
    @Rider() payer: Payer,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.answer(reply, () => this.rail.pair(query, payer));
  }

  @Get('fares')
  @ApiOperation({ summary: 'The fares between two stations, by type of train and way round' })
  @ApiOkResponse({ type: RailTariffs })
  fares(
    @Query() query: PairQuery,
    @Rider() payer: Payer,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.answer(reply, () => this.rail.fares(query, payer));
  }

  @Get('train')
  @ApiOperation({ summary: "A train's calls and position, and the fares for a part of its run" })
  @ApiOkResponse({ type: TrainDetail })
  train(
    @Query() query: TrainQuery,
    @Rider() payer: Payer,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.answer(reply, () => this.rail.train(query, payer));
  }

  @Get('station')
  @ApiOperation({ summary: "A station's next departures each way" })
  @ApiOkResponse({ type: StationBoard })
  station(
    @Query() query: StationQuery,
    @Rider() payer: Payer,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.answer(reply, () => this.rail.station(query, payer));
  }

  private answer(reply: FastifyReply, lookUp: () => Promise<unknown>): Promise<void> {
    return this.recent.answer(reply, async () => ({
      fetchedAt: this.clock.now(),
      value: await lookUp(),
    }));
  }
}
