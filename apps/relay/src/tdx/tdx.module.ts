import { Global, Module } from '@nestjs/common';
import { PointsMeter } from './points-meter.ts';
import { TdxService } from './tdx.service.ts';

@Global()
@Module({ providers: [PointsMeter, TdxService], exports: [PointsMeter, TdxService] })
export class TdxModule {}
