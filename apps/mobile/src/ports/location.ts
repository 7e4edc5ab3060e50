import type { LatLon } from '@lailo/transit';
import type { Permission } from './permission.ts';

export interface LocationService {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Where a denied permission can be changed. */
  openSettings(): Promise<void>;
  /** Resolves with how to stop, and rejects when the phone's location is switched off. */
  watch(listener: (position: LatLon) => void): Promise<() => void>;
}
