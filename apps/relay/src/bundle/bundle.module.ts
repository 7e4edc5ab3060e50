import { Global, Module } from '@nestjs/common';
import { BundleService } from './bundle.service.ts';

@Global()
@Module({ providers: [BundleService], exports: [BundleService] })
export class BundleModule {}
