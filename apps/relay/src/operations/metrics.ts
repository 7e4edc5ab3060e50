import { Injectable } from '@nestjs/common';
import { Counter, Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';

const processMetrics = new Registry();
collectDefaultMetrics({ register: processMetrics });

/** Labels come from fixed sets, and never from what a caller sent. */
@Injectable()
export class Metrics {
  readonly registry = Registry.merge([processMetrics]);

  readonly requests = new Histogram({
    name: 'lailo_request_seconds',
    help: 'Time to answer, by endpoint and status',
    labelNames: ['endpoint', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2, 8],
    registers: [this.registry],
  });
  readonly tdxCalls = this.counter('lailo_tdx_calls_total', 'Answers from TDX', ['status']);
  readonly tdxBytes = this.counter('lailo_tdx_bytes_total', 'Compressed bytes from TDX');
  readonly tdxFaults = this.counter('lailo_tdx_faults_total', 'Failed calls to TDX', ['fault']);

  counter(name: string, help: string, labelNames: string[] = []): Counter {
    return new Counter({ name, help, labelNames, registers: [this.registry] });
  }

  /** A figure that is read at each scrape. */
  gauge(name: string, help: string, read: () => number): void {
    new Gauge({
      name,
      help,
      registers: [this.registry],
      collect() {
        this.set(read());
      },
    });
  }
}
