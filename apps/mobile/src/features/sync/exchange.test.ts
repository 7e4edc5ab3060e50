import { createMemorySyncStore } from '@lailo/dev/browser/sync/memory-store.ts';
import { DAY, MINUTE } from '@lailo/transit';
import {
  addFavourite,
  moveFavourite,
  pinFavourite,
  restoreFavourite,
  starredStop,
} from '@lailo/transit/favourites';
import { removeItem } from '@lailo/transit/ledger';
import { savePlace } from '@lailo/transit/places';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exchange } from './exchange.ts';

function household() {
  const cloud = createMemorySyncStore();
  let time = Date.parse('2027-01-07');
  let ids = 0;
  const now = () => (time += MINUTE);
  const newId = () => `id${(++ids * 7919) % 10_007}`;

  function phone() {
    const empty = { items: [], tombstones: [] };
    const state = {
      device: null,
      file: { format: 1, seen: {}, origins: {}, favourites: empty, places: empty },
    };
    const find = (stop) => state.file.favourites.items.find(({ refId }) => refId === stop);
    const starred = (id) => ({
      id: newId(),
      ...starredStop({ id, name: { zh: id, en: id }, lat: 25, lon: 121, heading: null }),
    });
    function edit(change, subject) {
      const result = change(state.file.favourites, subject, now());
      if (typeof result !== 'string') state.file.favourites = result;
    }
    return {
      state,
      find,
      stops: () => state.file.favourites.items.map(({ refId }) => refId).sort(),
      star: (stop) => edit(addFavourite, starred(stop)),
      pin: (stop) => edit(pinFavourite, starred(stop)),
      raise: (stop) => find(stop) && edit(moveFavourite, { id: find(stop).id, to: 0 }),
      restore: (favourite) => edit(restoreFavourite, favourite),
      unstar(stop) {
        const id = find(stop)?.id;
        if (id) edit(removeItem, id);
        delete state.file.origins[id];
      },
      moveHome(address) {
        state.file.places = savePlace(
          state.file.places,
          { id: newId(), label: 'Home', address, lat: 25, lon: 121 },
          now(),
        );
      },
      sync: () =>
        exchange(cloud, {
          now,
          newDeviceId: newId,
          read: () => state,
          save: (device, file) => Object.assign(state, { device, file }),
        }),
      waitAMonth: () => (time += 31 * DAY),
    };
  }
  const phones = [phone(), phone(), phone()];
  async function syncAll() {
    for (const each of [...phones, ...phones, ...phones]) await each.sync();
  }
  return { cloud, phones, syncAll };
}

test('three devices converge under any order of edits and syncs, and lose nothing undeleted', async () => {
  const step = fc.tuple(
    fc.nat(2),
    fc.constantFrom('star', 'pin', 'raise', 'unstar', 'moveHome', 'sync', 'sync', 'waitAMonth'),
    fc.constantFrom(...'ABCDEF'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
      const { phones, syncAll } = household();
      for (const [index, action, stop] of steps) await phones[index][action](stop);
      await syncAll();

      const [first, ...rest] = phones.map(({ state }) => [
        state.file.favourites.items,
        state.file.places.items,
      ]);
      expect(rest).toEqual([first, first]);
      expect(first[0].filter((favourite) => favourite.pinnedToWidget).length).toBeLessThanOrEqual(
        4,
      );
      expect(first[1].length).toBeLessThanOrEqual(1);
      const stopsOf = (wanted) =>
        steps.filter(([, action]) => action === wanted).map(([, , stop]) => stop);
      const neverDeleted = stopsOf('star').filter((stop) => !stopsOf('unstar').includes(stop));
      expect(phones[0].stops()).toEqual(expect.arrayContaining(neverDeleted));
      expect(first[1][0]?.address).toBe(stopsOf('moveHome').at(-1));
    }),
    { seed: 1, numRuns: 150 },
  );
});

test("a device that was away for over 30 days doesn't bring a deleted favourite back", async () => {
  const {
    phones: [home, away],
    syncAll,
  } = household();
  home.star('A');
  await syncAll();
  away.pin('A');
  away.star('B');
  home.unstar('A');
  home.waitAMonth();
  await home.sync();
  expect(home.state.file.favourites.tombstones).toEqual([]);
  await syncAll();
  expect([home.stops(), away.stops()]).toEqual([['B'], ['B']]);
});

test('an undone deletion holds against a device that only saw the deletion', async () => {
  const {
    phones: [home, away],
    syncAll,
  } = household();
  home.star('A');
  await syncAll();
  const favourite = home.find('A');
  home.unstar('A');
  await syncAll();
  home.restore(favourite);
  await home.sync();
  away.waitAMonth();
  away.star('B');
  await syncAll();
  expect(away.stops()).toEqual(['A', 'B']);
});

test('a phone that lost its stored favourites gets them back', async () => {
  const {
    phones: [unlucky, other],
    syncAll,
  } = household();
  other.star('A');
  await syncAll();
  unlucky.state.file.favourites = { items: [], tombstones: [] };
  await syncAll();
  expect([unlucky.stops(), other.stops()]).toEqual([['A'], ['A']]);
});

test('a merge past the limit of 50 loses no favourite', async () => {
  const { phones, syncAll } = household();
  for (let stop = 0; stop < 80; stop++) phones[stop % 2].star(`stop${stop}`);
  await syncAll();
  expect(phones[2].stops()).toHaveLength(80);
});

test.each(['{"format":2}', '{"format":1,"favou'])(
  'leaves %s alone, even as its own file',
  async (text) => {
    const {
      cloud,
      phones: [first, second],
      syncAll,
    } = household();
    first.star('A');
    await first.sync();
    const [name] = cloud.files.keys();
    cloud.files.set(name, text);
    await syncAll();
    expect(cloud.files.get(name)).toBe(text);
    expect(second.stops()).toEqual(['A']);
  },
);

test('signed out, data stays local without an error', async () => {
  const {
    cloud,
    phones: [phone],
  } = household();
  cloud.signedIn = false;
  phone.star('A');
  expect(await phone.sync()).toBe(false);
  expect([phone.stops(), cloud.files.size]).toEqual([['A'], 0]);
});
