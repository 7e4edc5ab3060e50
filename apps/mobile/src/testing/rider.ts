import { jest } from '@jest/globals';
import { findStop, servicesAtStops } from '@lailo/network';
import { openBundleFile } from '@lailo/network/node';
import { starredStop } from '@lailo/transit/favourites';
import { useFavourites } from '../features/favourites/store.ts';
import { usePreferences } from '../storage/preferences.ts';
import { storesLoaded } from '../storage/stored.ts';

const MAIN_STATION = 'TPE15250';
const UPDATED_AT = '2027-01-07T08:00:00+08:00';

/** A rider with no favourites, on the sample network, for whom the 307 is five minutes away. */
export async function createRider() {
  await storesLoaded();
  useFavourites.setState({ items: [], tombstones: [] });
  usePreferences.setState({ language: 'zh-Hant' });

  const bundle = openBundleFile(process.env.SAMPLE_BUNDLE);
  const services = await servicesAtStops(bundle, [MAIN_STATION]);
  const { route, direction, stopId } = services.find(({ route }) => route.name.zh === '307');
  const eta = {
    routeId: route.id,
    direction,
    stopId,
    seconds: 300,
    status: 'normal',
    updatedAt: UPDATED_AT,
  };
  const clock = { now: jest.fn(() => Date.parse(UPDATED_AT)) };
  const relay = { url: 'https://relay.test', call: jest.fn(async () => [eta]) };
  const stop = await findStop(bundle, MAIN_STATION);

  return {
    core: { bundle, clock, relay },
    stop,
    /** Applies one of the rules of favourites to a stop. */
    edit: (rule, subject = stop) =>
      useFavourites.setState(
        rule(useFavourites.getState(), { ...starredStop(subject), id: subject.id }, clock.now()),
      ),
  };
}
