import type { CoreServices, Device } from '@lailo/mobile/src/ports/index.ts';
import { createRelayClient } from '@lailo/mobile/src/relay/client.ts';
import { createTripService } from '@lailo/mobile/src/relay/trips.ts';
import { downloadBundle } from './bundle.ts';
import { followSharedClock } from './clock.ts';
import { connection, fetchWhileOnline } from './connection.ts';
import { location } from './location.ts';
import { createBrowserMap } from './map/index.ts';
import { createBrowserReminderServices } from './reminders/index.ts';
import { readControl } from './simulator.ts';
import { createBrowserSurfaceServices } from './surfaces/index.ts';
import { createMemorySyncStore } from './sync/memory-store.ts';

/** Stands in for the phone. */
export async function createBrowserDevice(): Promise<Device> {
  const [bundle, clock, { relayUrl }] = await Promise.all([
    downloadBundle(),
    followSharedClock(),
    readControl<{ relayUrl: string }>('config'),
  ]);
  const relay = createRelayClient({ url: relayUrl, fetch: fetchWhileOnline });
  const core: CoreServices = { bundle, clock, connection, location, relay };
  return {
    ...core,
    map: createBrowserMap(core),
    sync: createMemorySyncStore(),
    trips: createTripService(relay),
    ...createBrowserReminderServices(core),
    ...createBrowserSurfaceServices(core),
  };
}
