import { useEffect } from 'react';
import { tendFavourites } from '../features/favourites/upkeep.ts';
import { useSurfaces } from '../features/surfaces/useSurfaces.ts';
import { useCloudSync } from '../features/sync/useCloudSync.ts';
import { useDevice } from '../hooks/useDevice.ts';

/** Work on the rider's stored data that goes on whichever screen is open. */
export function Upkeep(): null {
  const device = useDevice();
  useEffect(() => void tendFavourites(device), [device]);
  useCloudSync();
  useSurfaces();
  return null;
}
