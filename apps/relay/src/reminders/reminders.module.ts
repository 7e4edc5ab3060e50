import { Module } from '@nestjs/common';
import { ArrivalsModule } from '../arrivals/arrivals.module.ts';
import { PushModule } from '../push/push.module.ts';
import { CountdownsController } from './api/countdowns.controller.ts';
import { EventsController } from './api/events.controller.ts';
import { PlanningService } from './api/planning.service.ts';
import { RemindersController } from './api/reminders.controller.ts';
import { WatchesService } from './api/watches.service.ts';
import { ShiftsService } from './engine/shifts.service.ts';

@Module({
  imports: [ArrivalsModule, PushModule],
  controllers: [RemindersController, CountdownsController, EventsController],
  providers: [ShiftsService, PlanningService, WatchesService],
})
export class RemindersModule {}
