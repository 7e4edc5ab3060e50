import type { CoreServices, Device } from '../ports/index.ts';
import { createRelayClient } from '../relay/client.ts';
import { createRelayClock } from '../relay/clock.ts';
import { createTripService } from '../relay/trips.ts';
import { openShippedBundle } from './bundle.ts';
import { connection } from './connection.ts';
import { location } from './location.ts';
import { createMap } from './map/index.ts';
import { createReminderServices } from './reminders/index.ts';
import { createSurfaceServices } from './surfaces/index.ts';
import { createSyncStore } from './sync/index.ts';

/** The phone's own services, built once and outside React. */
export function createDevice(): Device {
  const url = process.env.EXPO_PUBLIC_RELAY_URL;
  if (!url) throw new Error('Set EXPO_PUBLIC_RELAY_URL to the address of the relay.');

  const clock = createRelayClock(Date);
  const core: CoreServices = {
    bundle: openShippedBundle(),
    clock,
    connection,
    location,
    relay: createRelayClient({ url, fetch, onResponse: clock.observe }),
  };
  return {
    ...core,
    map: createMap(),
    sync: createSyncStore(),
    trips: createTripService(core.relay),
    ...createReminderServices(core),
    ...createSurfaceServices(core),
  };
}
