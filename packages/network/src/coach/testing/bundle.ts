import { prepareNetwork } from '@lailo/dev/stack/index.ts';
import { afterAll, beforeAll } from 'vitest';
import { openBundleFile } from '../../node/index.ts';
import { coachPlaces } from '../index.ts';

/** The sample's bundle, or a snapshot's. Its fields are there once the tests run. */
export function sharedNetwork(snapshotDir?: string) {
  const network = {};
  beforeAll(async () => {
    const bundle = openBundleFile((await prepareNetwork(snapshotDir)).bundlePath);
    const places = await coachPlaces(bundle);
    const named = (zh) => places.all.find(({ place }) => place.name.zh === zh).place;
    const pair = (from, to) => ({ from: named(from), to: named(to) });
    Object.assign(network, { bundle, places, named, pair });
  }, 600_000);
  afterAll(() => network.bundle?.close());
  return network;
}
