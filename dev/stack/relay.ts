import { join } from 'node:path';
import type { WorkerScript } from '@lailo/relay/config/config.module.ts';
import { readSettings } from '@lailo/relay/config/settings.ts';
import { createRelay } from '@lailo/relay/create-relay.ts';
import type { Clock } from '@lailo/transit';
import { LOOPBACK } from '../simulator/loopback.ts';
import { ROOT } from './paths.ts';

export type Relay = Awaited<ReturnType<typeof createRelay>>;
export type Environment = Record<string, string | undefined>;

const UNCOMPILED_WORKER: WorkerScript = {
  filename: join(ROOT, 'apps/relay/src/plan/plan.worker.ts'),
  execArgv: ['--import', 'tsx'],
};

/** What a browser needs and a phone does not. */
const CORS = {
  methods: ['GET', 'HEAD', 'PUT', 'POST', 'PATCH', 'DELETE'],
  exposedHeaders: ['Date', 'Age', 'ETag', 'Retry-After'],
  maxAge: 600,
};

/** The real relay on loopback. */
export async function startRelay(
  environment: Environment,
  clock: Clock,
  { planWorker = UNCOMPILED_WORKER, forBrowsers = true } = {},
): Promise<Relay> {
  const settings = readSettings(environment);
  const relay = await createRelay({ settings, clock, planWorker });
  if (forBrowsers) relay.enableCors(CORS);
  try {
    await relay.listen(settings.PORT, LOOPBACK);
  } catch (error) {
    await relay.close();
    throw error;
  }
  return relay;
}
