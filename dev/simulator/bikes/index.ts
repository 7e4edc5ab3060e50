import { BIKE_CITIES } from '@lailo/transit/bikes';
import { BadRequest, type Feed, type FeedContext, type FeedRequest } from '../feed.ts';
import {
  availabilityOf,
  overrideSchema,
  type Override,
  type StationRecord,
} from './availability.ts';

export function createBikeFeed({ snapshot, clock }: FeedContext): Feed {
  const overrides = new Map<string, Override>();

  function stationsOf({ params: { city } }: FeedRequest): StationRecord[] {
    if (!BIKE_CITIES.some((code) => code === city)) {
      throw new BadRequest(`City: '${city}' is not accepted`);
    }
    return snapshot.read<StationRecord[]>(`/v2/Bike/Station/City/${city}`) ?? [];
  }

  return {
    paths: {
      '/v2/Bike/Station/City/:city': stationsOf,
      '/v2/Bike/Availability/City/:city': (request) =>
        stationsOf(request).map((station) =>
          availabilityOf(station, clock.now(), overrides.get(station.StationUID)),
        ),
    },
    controls: {
      'bikes/station'(body) {
        const override = overrideSchema.parse(body);
        overrides.set(override.stationId, override);
      },
    },
    reset: () => overrides.clear(),
  };
}
