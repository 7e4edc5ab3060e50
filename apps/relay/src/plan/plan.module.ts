import { Module } from '@nestjs/common';
import { PlanController } from './plan.controller.ts';
import { PlannerPool } from './planner-pool.ts';

@Module({ controllers: [PlanController], providers: [PlannerPool] })
export class PlanModule {}
