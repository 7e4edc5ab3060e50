import { addressMatchesSchema } from '@lailo/contract/geocode';
import { itinerariesSchema } from '@lailo/contract/plan';
import type { TripService } from '../ports/trips.ts';
import type { RelayClient } from './client.ts';

export function createTripService(relay: RelayClient): TripService {
  return {
    geocode: (q, signal) => relay.call('/geocode', addressMatchesSchema, { query: { q }, signal }),
    plan: (body, signal) =>
      relay.call('/plan', itinerariesSchema, { method: 'POST', body, signal }),
  };
}
