import type { Bundle } from '@lailo/network';
import type { Clock } from '@lailo/transit';
import type { RelayClient } from '../relay/client.ts';
import type { ConnectionService } from './connection.ts';
import type { LocationService } from './location.ts';
import type { MapService } from './map.ts';
import type { ReminderServices } from './reminders.ts';
import type { SurfaceServices } from './surfaces.ts';
import type { SyncStore } from './sync.ts';
import type { TripService } from './trips.ts';

/** What the other services are built on. */
export interface CoreServices {
  bundle: Bundle;
  clock: Clock;
  connection: ConnectionService;
  location: LocationService;
  relay: RelayClient;
}

/** Everything outside the app, as an entry point hands it in. */
export interface Device extends CoreServices, ReminderServices, SurfaceServices {
  map: MapService;
  sync: SyncStore;
  trips: TripService;
}
