import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { versionedStorage, type StoredFormat } from './versioned-storage.ts';

export const useStorageStatus = create(() => ({ loading: 0, failedWrites: 0 }));

/** A store of plain data that outlives the app. Change it through functions beside it. */
export function stored<State extends object>(
  name: string,
  format: StoredFormat<State> & { initial: NoInfer<State> },
): UseBoundStore<StoreApi<State>> {
  const countFailure = (): void =>
    useStorageStatus.setState(({ failedWrites }) => ({ failedWrites: failedWrites + 1 }));
  const countLoading = (change: number): void =>
    useStorageStatus.setState(({ loading }) => ({ loading: loading + change }));

  return create<State>()(
    persist(() => format.initial, {
      name: `lailo.${name}`,
      storage: versionedStorage(AsyncStorage, format, countFailure),
      onRehydrateStorage() {
        countLoading(1);
        return () => countLoading(-1);
      },
    }),
  );
}

/** For background handlers, which run without the app's own wait. */
export function storesLoaded(): Promise<void> {
  return new Promise((resolve) => {
    if (useStorageStatus.getState().loading === 0) return resolve();
    const stop = useStorageStatus.subscribe(({ loading }) => {
      if (loading > 0) return;
      stop();
      resolve();
    });
  });
}
