import { Module } from '@nestjs/common';
import { GeocodeController } from './geocode.controller.ts';
import { GeocodeService } from './geocode.service.ts';
import { Register } from './register.ts';

@Module({ controllers: [GeocodeController], providers: [GeocodeService, Register] })
export class GeocodeModule {}
