import { Module } from '@nestjs/common';
import { BikesController } from './bikes.controller.ts';
import { BikesService } from './bikes.service.ts';

@Module({ controllers: [BikesController], providers: [BikesService] })
export class BikesModule {}
