import { Module } from '@nestjs/common';
import { ArrivalsModule } from '../arrivals/arrivals.module.ts';
import { CoachController } from './coach.controller.ts';
import { DailyTimetableService } from './daily-timetable.service.ts';
import { CoachFaresService } from './fares.service.ts';

@Module({
  imports: [ArrivalsModule],
  controllers: [CoachController],
  providers: [DailyTimetableService, CoachFaresService],
})
export class CoachModule {}
