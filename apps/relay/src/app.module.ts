import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ZodValidationPipe } from 'nestjs-zod';
import { ArrivalsModule } from './arrivals/arrivals.module.ts';
import { BikesModule } from './bikes/bikes.module.ts';
import { BundleModule } from './bundle/bundle.module.ts';
import { CoachModule } from './coach/coach.module.ts';
import { ConfigModule, type RelayOptions } from './config/config.module.ts';
import { DatabaseModule } from './database/database.module.ts';
import { GeocodeModule } from './geocode/geocode.module.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { LeadershipModule } from './leadership/leadership.module.ts';
import { OperationsModule } from './operations/operations.module.ts';
import { PlanModule } from './plan/plan.module.ts';
import { RailModule } from './rail/rail.module.ts';
import { RemindersModule } from './reminders/reminders.module.ts';
import { TdxModule } from './tdx/tdx.module.ts';

@Module({
  imports: [
    BundleModule,
    DatabaseModule,
    LeadershipModule,
    OperationsModule,
    TdxModule,
    ArrivalsModule,
    RemindersModule,
    CoachModule,
    RailModule,
    BikesModule,
    GeocodeModule,
    PlanModule,
  ],
  providers: [
    { provide: APP_PIPE, useClass: ZodValidationPipe },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {
  static with(options: RelayOptions): DynamicModule {
    return { module: AppModule, imports: [ConfigModule.with(options)] };
  }
}
