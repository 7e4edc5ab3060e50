import { Global, Module } from '@nestjs/common';
import { Metrics } from './metrics.ts';
import { OperationsController } from './operations.controller.ts';

@Global()
@Module({ controllers: [OperationsController], providers: [Metrics], exports: [Metrics] })
export class OperationsModule {}
