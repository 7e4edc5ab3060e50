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
import { exchange } from '../exchange.ts';

/** Three phones on one cloud. Each reading of the time is a minute after the last. */
export function household(idsUsed = 0) {
  const cloud = createMemorySyncStore();
  let time = Date.parse('2027-01-07');
  // Scattered, so that ids don't sort in the order they were made.
  const newId = () => `id${(++idsUsed * 7919) % 10_007}`;

  function phone() {
    const empty = { items: [], tombstones: [] };
    const state = {
      clockError: 0,
      device: null,
      file: { format: 1, seen: {}, origins: {}, favourites: empty, places: empty },
    };
    const now = () => (time += MINUTE) + state.clockError;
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
  const [home, away] = phones;
  return { cloud, phones, home, away, syncAll };
}
