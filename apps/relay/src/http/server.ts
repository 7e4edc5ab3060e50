import rateLimit from '@fastify/rate-limit';
import { MINUTE, SECOND, type Clock } from '@lailo/transit';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyReply } from 'fastify';
import type { RelayOptions } from '../config/config.module.ts';
import type { Settings } from '../config/settings.ts';
import { Metrics } from '../operations/metrics.ts';
import { networkOf } from './caller.ts';
import { refuse } from './error.filter.ts';
import { RelayError } from './relay-error.ts';

const BODY_LIMIT_BYTES = 4096;
const COUNTED_CALLERS = 100_000;
const GRACE_ON_STOPPING = 5 * SECOND;

/** Those that mean something for JSON. The rest would double the size of a typical answer. */
const SECURITY_HEADERS = {
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export function createServer({ TRUST_PROXY }: Settings): FastifyAdapter {
  return new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 15 * SECOND,
    trustProxy: TRUST_PROXY ?? false,
    return503OnClosing: false,
    skipMiddie: true,
    frameworkErrors: (_error: Error, _request: unknown, reply: FastifyReply) =>
      refuse(reply, new RelayError('invalid_request', 'The URL is malformed.')),
  });
}

/** Formats once a second, as Node does for its own clock. */
function httpDateOf(clock: Clock): () => string {
  let last = { second: NaN, text: '' };
  return () => {
    const second = Math.floor(clock.now() / SECOND);
    if (second !== last.second) last = { second, text: new Date(second * SECOND).toUTCString() };
    return last.text;
  };
}

/** What every request passes through, whatever its endpoint. */
export async function addHooks(
  relay: NestFastifyApplication,
  { settings, clock }: RelayOptions,
): Promise<void> {
  const server = relay.getHttpAdapter().getInstance();
  const { requests } = relay.get(Metrics);
  const date = httpDateOf(clock);

  server.addHook('onRequest', (_request, reply, done) => {
    // The app sets its clock by this.
    reply.header('date', date()).headers(SECURITY_HEADERS);
    done();
  });
  server.addHook('onResponse', (request, reply, done) => {
    const endpoint = request.routeOptions.url ?? 'unknown';
    requests.observe({ endpoint, status: reply.statusCode }, reply.elapsedTime / SECOND);
    done();
  });
  server.addHook('preClose', (done) => {
    // Fastify closes only the connections that are idle now, and the rest may stay for a minute.
    setTimeout(() => server.server.closeAllConnections(), GRACE_ON_STOPPING).unref();
    done();
  });
  await relay.register(rateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE,
    cache: COUNTED_CALLERS,
    keyGenerator: ({ ip }) => networkOf(ip),
    allowList: (request) => request.url === '/health',
    // One caller's count has no place in an answer that caches share.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}
