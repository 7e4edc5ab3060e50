import { SECOND } from '@lailo/transit';
import type { Ledger, LedgerItem } from '@lailo/transit/ledger';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConnected } from '../../hooks/useConnected.ts';
import { useDevice } from '../../hooks/useDevice.ts';
import { useVisible } from '../../hooks/useVisible.ts';
import { useFavourites } from '../favourites/store.ts';
import { usePlaceLedger } from '../places/store.ts';
import { useSyncState } from './store.ts';
import { forgetDeleted, syncStores } from './sync-stores.ts';

/** Lets a burst of edits go out as one. */
const SETTLE = SECOND;

function editsOf({ items, tombstones }: Ledger<LedgerItem>): string {
  return [...items.map((item) => item.updatedAt), ...tombstones.map(({ id }) => id)].join();
}

/** Syncs after each edit, and whenever the app comes to the front or back online. */
export function useCloudSync(): void {
  const device = useDevice();
  const enabled = useSyncState((state) => state.enabled);
  const edits = useFavourites(editsOf) + usePlaceLedger(editsOf);
  const [visible, connected] = [useVisible(), useConnected()];
  // The scope queues exchanges one behind another. One that fails leaves the data local.
  const { mutate: sync } = useMutation({
    mutationFn: () => syncStores(device),
    scope: { id: 'sync' },
    retry: 3,
  });

  useEffect(forgetDeleted, [edits]);
  useEffect(() => {
    if (!enabled || !visible || !connected) return;
    const timer = setTimeout(sync, SETTLE);
    return () => clearTimeout(timer);
  }, [connected, edits, enabled, sync, visible]);
}
