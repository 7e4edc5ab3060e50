import type { Permission } from '@lailo/mobile/src/ports/permission.ts';
import type { LatLon } from '@lailo/transit';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The state of the pretend phone, which the panel and the browser journeys steer. */
export interface Phone {
  online: boolean;
  /** Null while there is no fix. */
  position: LatLon | null;
  /** An `askable` permission is granted when the app asks. */
  locationPermission: Permission;
  notificationPermission: Permission;
  /** The rider's text size: 2 is 200%. */
  fontScale: number;
  /** The link of the notification whose tap starts the app. */
  launchedBy?: string | undefined;
}

const TAIPEI_MAIN_STATION = { lat: 25.0468, lon: 121.5172 };

export const usePhone = create<Phone>()(
  persist(
    (): Phone => ({
      online: true,
      position: TAIPEI_MAIN_STATION,
      locationPermission: 'granted',
      notificationPermission: 'granted',
      fontScale: 1,
    }),
    { name: 'lailo-dev.phone', storage: createJSONStorage(() => sessionStorage) },
  ),
);

export function answerPrompt(
  permission: 'locationPermission' | 'notificationPermission',
): Permission {
  if (usePhone.getState()[permission] === 'askable') usePhone.setState({ [permission]: 'granted' });
  return usePhone.getState()[permission];
}

declare global {
  interface Window {
    steerPhone(changes: Partial<Phone>): void;
  }
}

window.steerPhone = (changes) => void usePhone.setState(changes);
