import { workerData } from 'node:worker_threads';
import { openBundleFile } from '@lailo/network/node';
import { readWholeNetwork } from '@lailo/network/plan';
import { Planner, buildNetwork, type TripQuery } from '@lailo/planner';
import type { Itinerary } from '@lailo/transit/plan';

async function loadPlanner(bundlePath: string): Promise<Planner> {
  const bundle = openBundleFile(bundlePath);
  try {
    return new Planner(buildNetwork(await readWholeNetwork(bundle)));
  } finally {
    bundle.close();
  }
}

let loading: Promise<Planner> | undefined;

/** Without a query it only loads the network. */
export default async function plan(query: TripQuery | null): Promise<Itinerary[]> {
  const planner = await (loading ??= loadPlanner(workerData as string));
  if (query) return planner.plan(query);
  // Loading leaves twice the network's size in garbage, which an idle thread is slow to notice.
  // The first collection frees it, and the second closes the gaps.
  globalThis.gc?.();
  globalThis.gc?.();
  return [];
}
