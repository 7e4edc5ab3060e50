import { bundleInfo } from '@lailo/network';
import { Controller, Get, Header, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Registry } from 'prom-client';
import { BundleService } from '../bundle/bundle.service.ts';
import { LeadershipService } from '../leadership/leadership.service.ts';
import { PointsMeter } from '../tdx/points-meter.ts';
import { Metrics } from './metrics.ts';

interface Health {
  role: 'active' | 'standby';
  database: 'up' | 'down';
  bundle: string;
}

@Controller()
export class OperationsController {
  constructor(
    private readonly bundle: BundleService,
    private readonly leadership: LeadershipService,
    private readonly metrics: Metrics,
    meter: PointsMeter,
  ) {
    metrics.gauge('lailo_active', '1 on the active relay', () => Number(leadership.isActive));
    metrics.gauge('lailo_database_up', '1 while PostgreSQL answers', () =>
      Number(leadership.reachesDatabase),
    );
    metrics.gauge('lailo_tdx_points', 'Points spent this month', () => meter.spentThisMonth);
    metrics.gauge('lailo_tdx_slowdown', 'How many times longer data is kept, to save points', () =>
      meter.slowdown({ purpose: 'riders', caller: undefined }),
    );
  }

  @Get('health')
  @Header('cache-control', 'no-store')
  @ApiOperation({ summary: 'Readiness: 200 on the active relay, 503 on a standby' })
  async health(@Res({ passthrough: true }) reply: FastifyReply): Promise<Health> {
    const { isActive, reachesDatabase } = this.leadership;
    reply.status(isActive ? 200 : 503);
    return {
      role: isActive ? 'active' : 'standby',
      database: reachesDatabase ? 'up' : 'down',
      bundle: (await bundleInfo(this.bundle)).version,
    };
  }

  @Get('metrics')
  @Header('cache-control', 'no-store')
  @Header('content-type', Registry.PROMETHEUS_CONTENT_TYPE)
  @ApiOperation({ summary: 'Figures for Prometheus' })
  scrape(): Promise<string> {
    return this.metrics.registry.metrics();
  }
}
