import { allRoutes, patternsOfRoute, scheduleOfRoute } from '@lailo/network';
import { surroundingsOf } from '@lailo/network/nearby';
import { sitesOutside } from '@lailo/network/outside';
import { readWholeNetwork } from '@lailo/network/plan';
import { searchNetwork } from '@lailo/network/search';
import { findWalk } from '@lailo/transit/plan';
import { expect, test } from 'vitest';
import { build, busFiles } from '../testing/build.ts';
import { sequence, stop } from '../testing/records.ts';

const QUAY = { lat: 22.6205, lon: 120.27 };

/** One bus, which ends beside the Gushan pier. */
async function harbour() {
  const StopPosition = { PositionLat: QUAY.lat, PositionLon: QUAY.lon };
  const stops = [stop('KHH1', '甲', 0), stop('KHH2', '濱海路', 0, 0, { StopPosition })];
  return (await build(busFiles('Kaohsiung', { StopOfRoute: [sequence('KHH50', stops)] }))).bundle;
}

const ids = (found) => found.map(({ id }) => id);

test('keeps only a ferry that a stop leads to, with its crossing both ways', async () => {
  const bundle = await harbour();
  expect(ids(await allRoutes(bundle)).sort()).toEqual(['FERRY-CIJIN', 'KHH50']);
  const patterns = await patternsOfRoute(bundle, 'FERRY-CIJIN');
  expect(
    patterns.map(({ calls }) => calls.map((call) => `${call.stopId} ${call.runSeconds}`)),
  ).toEqual([
    ['FERRY-GUSHAN 0', 'FERRY-CIJIN 420'],
    ['FERRY-CIJIN 0', 'FERRY-GUSHAN 420'],
  ]);
  const band = { start: 5 * 60, end: 26 * 60, maxMinutes: 10 };
  expect(await scheduleOfRoute(bundle, 'FERRY-CIJIN')).toMatchObject({
    trips: [],
    bands: [band, band],
  });
});

test('Search finds it by either bank, and a pier by any word for one', async () => {
  const bundle = await harbour();
  for (const text of ['旗津渡輪', 'Cijin Ferry', '鼓山渡船', '渡輪']) {
    expect(ids((await searchNetwork(bundle, text)).routes), text).toEqual(['FERRY-CIJIN']);
  }
  for (const text of ['鼓山輪渡站', '鼓山渡輪站', '鼓山碼頭', 'Gushan Ferry Pier']) {
    const { stops, stations } = await searchNetwork(bundle, text);
    expect(ids([...stops, ...stations]), text).toEqual(['FERRY-GUSHAN']);
  }
});

test('a pier is listed once nearby, as a station, and leads to the bus beside it', async () => {
  const bundle = await harbour();
  const { entries } = await surroundingsOf(bundle, QUAY);
  expect(entries.map(({ key }) => key)).toEqual(['stop KHH2', 'ferry FERRY-GUSHAN']);
  const around = async (place) => (await sitesOutside(bundle, place)).map((site) => site.stop.id);
  expect(await around(entries[1].station)).toEqual(['KHH2']);
  expect(await around(entries[0].stop)).toEqual(['FERRY-GUSHAN']);
});

test('nobody walks across its water, though no bus runs on the far bank', async () => {
  const { barriers } = await readWholeNetwork(await harbour());
  expect(findWalk(barriers, QUAY, { lat: 22.6125, lon: 120.2685 })).toBeUndefined();
  expect(findWalk(barriers, QUAY, { lat: 22.62, lon: 120.2815 })).toMatchObject({ via: undefined });
});
