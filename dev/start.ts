import './stack/env-file.ts';
import { PlannerPool } from '@lailo/relay/plan/planner-pool.ts';
import { formatClock } from '@lailo/transit';
import { seedSnapshotAddresses } from './stack/addresses.ts';
import { planDev, type DevPlan } from './stack/dev-plan.ts';
import { createDatabase, nationalSnapshotDir, startStack } from './stack/index.ts';
import { requireFreePorts } from './stack/ports.ts';
import { startWebApp } from './stack/web-app.ts';

function announce({ usesRealTdx, morning }: DevPlan, url: string): void {
  console.log(usesRealTdx ? 'Live data comes from TDX, on your keys.' : 'Live data is simulated.');
  if (usesRealTdx && !nationalSnapshotDir) {
    console.log("Of the sample's routes only Taipei 307 has TDX's stop ids: set SNAPSHOT_DIR.");
  }
  if (morning) {
    const [real, shown] = [Date.now(), morning].map(formatClock);
    console.log(`It is ${real} in Taiwan and few buses run, so the clock starts at ${shown}.`);
  }
  console.log(`\n  來囉 Lailo  ${url}\n`);
  console.log('The first visit waits while the app is compiled. Ctrl-C stops everything.');
}

async function run(signal: AbortSignal): Promise<void> {
  const plan = planDev(process.env, Date.now());
  await requireFreePorts(plan.ports);
  const database = await createDatabase(plan.databaseName);

  console.log(`Preparing ${nationalSnapshotDir ?? 'the sample network'}…`);
  const stack = await startStack({
    snapshotDir: nationalSnapshotDir,
    now: plan.morning ?? Date.now(),
    relayPort: plan.ports.PORT,
    simulatorPort: plan.ports.SIMULATOR_PORT,
    settings: { ...plan.settings, DATABASE_URL: database.url },
  });
  try {
    if (nationalSnapshotDir) {
      const seeding = { databaseUrl: database.url, onProgress: console.log, signal };
      await seedSnapshotAddresses(nationalSnapshotDir, seeding);
    }
    await stack.relay.get(PlannerPool).warm();
    // Building the bundle has left the clock behind.
    if (!plan.morning) stack.clock.set(Date.now());
    const app = await startWebApp(plan.ports.APP_PORT, stack.simulatorUrl, signal);
    if (!signal.aborted) announce(plan, app.url);
    await app.stopped;
  } finally {
    await stack.stop();
  }
}

const interruption = new AbortController();
for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => interruption.abort());

try {
  await run(interruption.signal);
} catch (error) {
  if (!interruption.signal.aborted) console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
