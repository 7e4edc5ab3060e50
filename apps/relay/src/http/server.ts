import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { MINUTE, SECOND } from '@lailo/transit';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { RelayOptions } from '../config/config.module.ts';
import type { Settings } from '../config/settings.ts';
import { Metrics } from '../operations/metrics.ts';

const BODY_LIMIT_BYTES = 4096;

export function createServer({ TRUST_PROXY }: Settings): FastifyAdapter {
  return new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 15 * SECOND,
    trustProxy: TRUST_PROXY ?? false,
  });
}

/** What every request passes through, whatever its endpoint. */
export async function addHooks(
  relay: NestFastifyApplication,
  { settings, clock }: RelayOptions,
): Promise<void> {
  const server = relay.getHttpAdapter().getInstance();
  const { requests } = relay.get(Metrics);

  server.addHook('onRequest', (_request, reply, done) => {
    // The app sets its clock by this.
    reply.raw.setHeader('date', new Date(clock.now()).toUTCString());
    done();
  });
  server.addHook('onResponse', (request, reply, done) => {
    const endpoint = request.routeOptions.url ?? 'unknown';
    requests.observe({ endpoint, status: reply.statusCode }, reply.elapsedTime / SECOND);
    done();
  });
  await relay.register(helmet);
  await relay.register(rateLimit, { max: settings.RATE_LIMIT_PER_MINUTE, timeWindow: MINUTE });
}
