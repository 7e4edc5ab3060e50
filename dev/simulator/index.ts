import { instantAt, type Instant } from '@lailo/transit';
import { fastify, type FastifyError } from 'fastify';
import { z } from 'zod';
import { createBikeFeed } from './bikes/index.ts';
import { createBusFeed } from './bus/index.ts';
import { DevClock } from './clock.ts';
import { Control } from './control/client.ts';
import { controlApi } from './control/control-api.ts';
import type { StackConfig } from './control/schemas.ts';
import { LOOPBACK } from './loopback.ts';
import { createRailFeed } from './rail/index.ts';
import { Snapshot } from './snapshot.ts';
import { Account, FAKE_KEYS } from './tdx/account.ts';
import { DATA_PATH, dataApi } from './tdx/data-api.ts';
import { TOKEN_PATH, tokenApi } from './tdx/token-api.ts';

/** 08:00 on a working Thursday, so that tests see the same buses on any day. */
export const WEEKDAY_MORNING = instantAt('2027-01-07', 8 * 60);

export interface SimulatorOptions {
  snapshotDir: string;
  /** Served to the browser at `/control/bundle.db`. */
  bundlePath?: string | undefined;
  now?: Instant | undefined;
  port?: number | undefined;
  /** The plan's rate, past which calls get 429. Unlimited by default. */
  callsPerMinute?: number | undefined;
}

export interface Simulator {
  url: string;
  clock: DevClock;
  control: Control;
  /** What `/control/config` answers. */
  config: StackConfig;
  /** The settings that point a TDX client here. */
  environment: Record<`TDX_${'CLIENT_ID' | 'CLIENT_SECRET' | 'BASE_URL' | 'TOKEN_URL'}`, string>;
  stop(): Promise<void>;
}

export async function startSimulator(options: SimulatorOptions): Promise<Simulator> {
  const { snapshotDir, bundlePath, now = WEEKDAY_MORNING, port = 0, callsPerMinute } = options;
  const clock = new DevClock(now);
  const context = { clock, snapshot: new Snapshot(snapshotDir) };
  const feeds = [createBusFeed, createRailFeed, createBikeFeed].map((create) => create(context));
  const account = new Account(clock, callsPerMinute);
  const config: StackConfig = { relayUrl: null, simulated: true };

  const server = fastify({ forceCloseConnections: true });
  server.setErrorHandler<FastifyError>((error, _request, reply) =>
    error instanceof z.ZodError
      ? reply.code(400).send({ Message: z.prettifyError(error) })
      : reply.code(error.statusCode ?? 500).send({ Message: error.message }),
  );
  server.register(tokenApi, { account });
  server.register(dataApi, { prefix: DATA_PATH, ...context, account, feeds });
  server.register(controlApi, { prefix: '/control', account, bundlePath, clock, config, feeds });
  const url = await server.listen({ port, host: LOOPBACK });

  return {
    url,
    clock,
    config,
    control: new Control(url),
    environment: {
      TDX_CLIENT_ID: FAKE_KEYS.clientId,
      TDX_CLIENT_SECRET: FAKE_KEYS.clientSecret,
      TDX_BASE_URL: url + DATA_PATH,
      TDX_TOKEN_URL: url + TOKEN_PATH,
    },
    stop: () => server.close(),
  };
}
