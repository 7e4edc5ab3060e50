import { Module } from '@nestjs/common';
import { ApnsService } from './apns.service.ts';

@Module({ providers: [ApnsService], exports: [ApnsService] })
export class PushModule {}
