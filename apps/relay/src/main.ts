import { readSettings } from './config/settings.ts';
import { createRelay } from './create-relay.ts';
import { PlannerPool } from './plan/planner-pool.ts';

try {
  const settings = readSettings(process.env);
  const planWorker = { filename: import.meta.resolve('./plan.worker.js') };
  const relay = await createRelay({ settings, clock: Date, planWorker });
  relay.enableShutdownHooks();
  await relay.listen(settings.PORT, '0.0.0.0');
  console.log(`The relay is listening on ${await relay.getUrl()}`);
  await relay.get(PlannerPool).warm();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
