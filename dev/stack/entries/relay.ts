import { PlannerPool } from '@lailo/relay/plan/planner-pool.ts';
import { DevClock } from '../../simulator/clock.ts';
import { Control } from '../../simulator/control/client.ts';
import { startRelay } from '../relay.ts';

const FOLLOW_EVERY_MS = 100;

const control = new Control(process.env.SIMULATOR_URL ?? 'http://127.0.0.1:3001');
const clock = new DevClock();

async function followSimulator(): Promise<void> {
  clock.offsetMs = (await control.readClock()).offsetMs;
}

await followSimulator();
// While the simulator is away, the clock runs on from its last reading.
setInterval(() => followSimulator().catch(() => undefined), FOLLOW_EVERY_MS).unref();

const planWorker = { filename: import.meta.resolve('./plan.worker.js') };
const relay = await startRelay(process.env, clock, { planWorker, forBrowsers: false });
relay.enableShutdownHooks();
await relay.get(PlannerPool).warm();
process.send?.(await relay.getUrl());
