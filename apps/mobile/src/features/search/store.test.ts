import { prepareNetwork } from '@lailo/dev/stack/network.ts';
import { openBundleFile } from '@lailo/network/node';
import { searchNetwork } from '@lailo/network/search';
import { expect, onTestFinished, test, vi } from 'vitest';
import { placeHit, routeHit } from './hit.ts';
import { findRecents, rememberSearch, useRecentSearches } from './store.ts';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null, setItem: async () => undefined },
}));

test('a place is remembered whole and once, and a route by its id alone', async () => {
  const bundle = openBundleFile((await prepareNetwork()).bundlePath);
  onTestFinished(() => bundle.close());
  const route = routeHit((await searchNetwork(bundle, '307')).routes[0]);
  const place = placeHit({ label: '臺北市信義區信義路五段7號', lat: 25.0335, lon: 121.5646 });
  [place, route, place].forEach(rememberSearch);

  const { recents } = useRecentSearches.getState();
  expect(recents).toEqual([place, { kind: 'route', id: route.id }]);
  expect(await findRecents(bundle, recents)).toEqual([place, route]);
});
