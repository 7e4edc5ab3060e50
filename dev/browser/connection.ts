import type { ConnectionService } from '@lailo/mobile/src/ports/connection.ts';
import { usePhone } from './phone.ts';

for (const event of ['online', 'offline']) {
  window.addEventListener(event, () => usePhone.setState({ online: navigator.onLine }));
}

export const connection: ConnectionService = {
  watch(listener) {
    listener(usePhone.getState().online);
    return usePhone.subscribe(({ online }, before) => {
      if (online !== before.online) listener(online);
    });
  },
};

/** Skips the browser's cache, whose lifetimes don't follow jumps of the shared clock. */
export const fetchWhileOnline: typeof fetch = (input, init) =>
  usePhone.getState().online
    ? fetch(input, { ...init, cache: 'no-cache' })
    : Promise.reject(new TypeError('Network request failed'));
