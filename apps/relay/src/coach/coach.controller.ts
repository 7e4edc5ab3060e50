import { coachFaresQuerySchema, coachTimetableQuerySchema } from '@lailo/contract/coach';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { createZodDto } from 'nestjs-zod';
import { Read } from '../http/read.ts';
import { DailyTimetableService } from './daily-timetable.service.ts';
import { CoachFaresService } from './fares.service.ts';

class CoachTimetableQuery extends createZodDto(coachTimetableQuerySchema) {}
class CoachFaresQuery extends createZodDto(coachFaresQuerySchema) {}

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
  async timetable(@Query() query: CoachTimetableQuery, @Res() reply: FastifyReply): Promise<void> {
    new Read(await this.timetables.today(query.route), TIMETABLE_MAX_AGE_SECONDS).send(reply);
  }

  @Get('fares')
  @ApiOperation({ summary: "Each operator's fares along one pattern of a coach route" })
  async fareTables(@Query() query: CoachFaresQuery, @Res() reply: FastifyReply): Promise<void> {
    new Read(await this.fares.along(query.route, query.pattern), FARES_MAX_AGE_SECONDS).send(reply);
  }
}
