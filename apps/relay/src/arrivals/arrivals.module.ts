import { Module } from '@nestjs/common';
import { ArrivalsController } from './arrivals.controller.ts';
import { ArrivalsService } from './arrivals.service.ts';
import { LiveFeeds } from './live-feeds.ts';
import { LookupsService } from './lookups.service.ts';
import { RecentReads } from './recent-reads.ts';
import { RouteCatalog } from './route-catalog.ts';

@Module({
  controllers: [ArrivalsController],
  providers: [ArrivalsService, LiveFeeds, LookupsService, RecentReads, RouteCatalog],
  exports: [ArrivalsService, RecentReads, RouteCatalog],
})
export class ArrivalsModule {}
