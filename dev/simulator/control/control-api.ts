import { createReadStream } from 'node:fs';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import type { DevClock } from '../clock.ts';
import type { Feed } from '../feed.ts';
import type { Account } from '../tdx/account.ts';
import { clockSchema, outageSchema, type ClockReading, type StackConfig } from './schemas.ts';

interface ControlApiOptions {
  account: Account;
  bundlePath: string | undefined;
  clock: DevClock;
  config: StackConfig;
  feeds: Feed[];
}

export async function controlApi(
  server: FastifyInstance,
  { account, bundlePath, clock, config, feeds }: ControlApiOptions,
): Promise<void> {
  await server.register(cors, { methods: ['GET', 'PUT', 'POST', 'DELETE'] });

  server.get('/config', async () => config);
  if (bundlePath) {
    server.get('/bundle.db', async (_request, reply) =>
      reply.type('application/vnd.sqlite3').send(createReadStream(bundlePath)),
    );
  }

  const readClock = (): ClockReading => ({ now: clock.now(), offsetMs: clock.offsetMs });
  server.get('/clock', async () => readClock());
  server.put('/clock', async ({ body }) => {
    clock.set(clockSchema.parse(body).now);
    return readClock();
  });

  server.get('/usage', async () => account.usage);
  server.get('/outage', async () => account.outage ?? {});
  server.put('/outage', async ({ body }) => (account.outage = outageSchema.parse(body)));
  server.delete('/outage', async () => {
    account.outage = undefined;
    return {};
  });

  for (const [name, control] of feeds.flatMap((feed) => Object.entries(feed.controls ?? {}))) {
    server.post(`/${name}`, async ({ body }) => control(body) ?? {});
  }
  server.post('/reset', async () => {
    account.reset();
    for (const feed of feeds) feed.reset?.();
    return {};
  });
}
