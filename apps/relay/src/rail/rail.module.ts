import { Module } from '@nestjs/common';
import { RecentReads } from '../arrivals/recent-reads.ts';
import { RailFeeds } from './rail-feeds.ts';
import { RailController } from './rail.controller.ts';
import { RailService } from './rail.service.ts';
import { Tariffs } from './tariffs.ts';
import { Timetables } from './timetables.ts';

@Module({
  controllers: [RailController],
  providers: [RailService, Timetables, RailFeeds, Tariffs, RecentReads],
})
export class RailModule {}
