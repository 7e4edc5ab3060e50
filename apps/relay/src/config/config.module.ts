import type { Clock } from '@lailo/transit';
import { Global, Module, type DynamicModule } from '@nestjs/common';
import type { Settings } from './settings.ts';

export const SETTINGS = Symbol('Settings');
export const CLOCK = Symbol('Clock');

/** What an entry point hands to the relay. */
export interface RelayOptions {
  settings: Settings;
  clock: Clock;
}

@Global()
@Module({})
export class ConfigModule {
  static with({ settings, clock }: RelayOptions): DynamicModule {
    return {
      module: ConfigModule,
      providers: [
        { provide: SETTINGS, useValue: settings },
        { provide: CLOCK, useValue: clock },
      ],
      exports: [SETTINGS, CLOCK],
    };
  }
}
