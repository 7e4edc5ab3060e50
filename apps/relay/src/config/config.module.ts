import type { Clock } from '@lailo/transit';
import { Global, Module, type DynamicModule } from '@nestjs/common';
import type { Settings } from './settings.ts';

export const SETTINGS = Symbol('Settings');
export const CLOCK = Symbol('Clock');
export const PLAN_WORKER = Symbol('PlanWorker');

/** A thread's file, and any options that Node needs to load it. */
export interface WorkerScript {
  filename: string;
  execArgv?: string[];
}

/** What an entry point hands to the relay. */
export interface RelayOptions {
  settings: Settings;
  clock: Clock;
  planWorker: WorkerScript;
}

@Global()
@Module({})
export class ConfigModule {
  static with({ settings, clock, planWorker }: RelayOptions): DynamicModule {
    return {
      module: ConfigModule,
      providers: [
        { provide: SETTINGS, useValue: settings },
        { provide: CLOCK, useValue: clock },
        { provide: PLAN_WORKER, useValue: planWorker },
      ],
      exports: [SETTINGS, CLOCK, PLAN_WORKER],
    };
  }
}
