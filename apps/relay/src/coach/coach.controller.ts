import {
  coachFaresQuerySchema,
  coachTimetableQuerySchema,
  correctionsSchema,
  fareTablesSchema,
} from '@lailo/contract/coach';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { createZodDto } from 'nestjs-zod';
import { Rider } from '../http/caller.ts';
import { Read } from '../http/read.ts';
import type { Payer } from '../tdx/ration.ts';
import { DailyTimetableService } from './daily-timetable.service.ts';
import { CoachFaresService } from './fares.service.ts';

class CoachTimetableQuery extends createZodDto(coachTimetableQuerySchema) {}
class CoachFaresQuery extends createZodDto(coachFaresQuerySchema) {}
class Corrections extends createZodDto(correctionsSchema) {}
class FareTables extends createZodDto(fareTablesSchema) {}

const TIMETABLE_MAX_AGE_SECONDS = 300;
const FARES_MAX_AGE_SECONDS = 6 * 3600;

@Controller('coach')
export class CoachController {
  constructor(
    private readonly timetables: DailyTimetableService,
    private readonly fares: CoachFaresService,
  ) {}

  @Get('timetable')
  @ApiOperation({ summary: "Today's trips on coach routes, where their operators list them" })
  @ApiOkResponse({ type: Corrections })
  async timetable(
    @Query() query: CoachTimetableQuery,
    @Rider() payer: Payer,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const corrections = await this.timetables.today(query.route, payer);
    new Read(corrections, TIMETABLE_MAX_AGE_SECONDS).send(reply);
  }

  @Get('fares')
  @ApiOperation({ summary: "Each operator's fares along one pattern of a coach route" })
  @ApiOkResponse({ type: FareTables })
  async fareTables(
    @Query() query: CoachFaresQuery,
    @Rider() payer: Payer,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const tables = await this.fares.along(query.route, query.pattern, payer);
    new Read(tables, FARES_MAX_AGE_SECONDS).send(reply);
  }
}
