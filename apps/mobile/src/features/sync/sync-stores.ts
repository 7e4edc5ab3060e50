import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { Device } from '../../ports/index.ts';
import { useFavourites } from '../favourites/store.ts';
import { tendFavourites } from '../favourites/upkeep.ts';
import { usePlaceLedger } from '../places/store.ts';
import { exchange } from './exchange.ts';
import { useSyncState } from './store.ts';

/** One exchange between the app's stores and the cloud. False when signed out. */
export async function syncStores({ sync, clock, bundle }: Device): Promise<boolean> {
  const hardwareId = await sync.hardwareId();
  const signedIn = await exchange(sync, {
    newDeviceId: randomUUID,
    now: () => clock.now(),
    read() {
      const { device, seen, origins } = useSyncState.getState();
      const data = { favourites: useFavourites.getState(), places: usePlaceLedger.getState() };
      return {
        device: device?.hardwareId === hardwareId ? device.id : null,
        file: { format: 1, seen, origins, ...data },
      };
    },
    save(id, { seen, origins, favourites, places }) {
      useSyncState.setState({ device: { id, hardwareId }, seen, origins });
      useFavourites.setState((old) => replaceEqualDeep(old, favourites));
      usePlaceLedger.setState((old) => replaceEqualDeep(old, places));
    },
  });
  useSyncState.setState({ syncedAt: signedIn ? clock.now() : null });
  // Another phone can carry another release, with other ids.
  await tendFavourites({ bundle });
  return signedIn;
}

/**
 * Drops the origins of deleted items, even while sync is off. An item that is missing but still
 * has its origin was lost, not deleted, and the next exchange brings it back.
 */
export function forgetDeleted(): void {
  const { origins } = useSyncState.getState();
  const tombstones = [
    ...useFavourites.getState().tombstones,
    ...usePlaceLedger.getState().tombstones,
  ];
  const deleted = new Set(tombstones.map(({ id }) => id).filter((id) => origins[id]));
  if (deleted.size === 0) return;
  useSyncState.setState({
    origins: Object.fromEntries(Object.entries(origins).filter(([id]) => !deleted.has(id))),
  });
}
