import { Module } from '@nestjs/common';
import { ArrivalsModule } from '../arrivals/arrivals.module.ts';
import { RailFeeds } from './rail-feeds.ts';
import { RailController } from './rail.controller.ts';
import { RailService } from './rail.service.ts';
import { Tariffs } from './tariffs.ts';
import { Timetables } from './timetables.ts';

@Module({
  imports: [ArrivalsModule],
  controllers: [RailController],
  providers: [RailService, Timetables, RailFeeds, Tariffs],
})
export class RailModule {}
