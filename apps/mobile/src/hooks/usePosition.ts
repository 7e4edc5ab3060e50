import { stopsWithin, type Bundle } from '@lailo/network';
import { distanceMetres, type LatLon } from '@lailo/transit';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { LocationService } from '../ports/location.ts';
import type { Permission } from '../ports/permission.ts';
import { setPreferences } from '../storage/preferences.ts';
import { useDevice } from './useDevice.ts';
import { useVisible } from './useVisible.ts';

const CITY_CHECK_METRES = 1000;

export interface Whereabouts {
  /** Undefined until the phone has answered. */
  permission: Permission | undefined;
  position: LatLon | undefined;
  /** Location is allowed, but switched off on the phone. */
  unavailable: boolean;
}

const useWhereabouts = create<Whereabouts>(() => ({
  permission: undefined,
  position: undefined,
  unavailable: false,
}));

function notePermission(permission: Permission): Permission {
  useWhereabouts.setState({ permission, ...(permission !== 'granted' && { position: undefined }) });
  return permission;
}

let cityCheckedAt: LatLon | undefined;

async function notePosition(bundle: Bundle, position: LatLon): Promise<void> {
  useWhereabouts.setState({ position, unavailable: false });
  if (cityCheckedAt && distanceMetres(cityCheckedAt, position) < CITY_CHECK_METRES) return;
  cityCheckedAt = position;
  const [nearest] = await stopsWithin(bundle, position, CITY_CHECK_METRES);
  if (nearest) setPreferences({ city: nearest.stop.city });
}

export function askForLocation(location: LocationService): Promise<Permission> {
  return location.requestPermission().then(notePermission);
}

export function openLocationSettings(location: LocationService): Promise<Permission> {
  return location.openSettings().then(location.permission).then(notePermission);
}

/** Follows the rider while the screen can be seen. It never asks for permission by itself. */
export function usePosition(): Whereabouts {
  const { bundle, location } = useDevice();
  const visible = useVisible();
  const whereabouts = useWhereabouts(useShallow((all) => all));
  const following = visible && whereabouts.permission === 'granted';

  useEffect(() => {
    if (visible) void location.permission().then(notePermission);
  }, [location, visible]);

  useEffect(() => {
    if (!following) return;
    const watching = location
      .watch((position) => void notePosition(bundle, position))
      .catch(() => useWhereabouts.setState({ unavailable: true }));
    return () => void watching.then((stop) => stop?.());
  }, [bundle, location, following]);

  return whereabouts;
}

/** Keeps the position and city fresh for a screen that needn't redraw as they change. */
export function FollowRider(): null {
  usePosition();
  return null;
}
