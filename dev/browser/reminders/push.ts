import type { Vault } from '@lailo/mobile/src/device/reminders/install-secret.ts';
import type { OpenStream } from '@lailo/mobile/src/device/reminders/relay-push.ts';
import { EventSource } from 'eventsource';
import { fetchWhileOnline } from '../connection.ts';

const SECRET_KEY = 'lailo-dev.install-secret';

export const vault: Vault = {
  read: async () => localStorage.getItem(SECRET_KEY),
  write: async (secret) => localStorage.setItem(SECRET_KEY, secret),
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
};

/** The browser's own EventSource can't send the secret. */
export const openStream: OpenStream = (url, headers, { onMessage, onError }) => {
  const source = new EventSource(url, {
    fetch: (input, init) =>
      fetchWhileOnline(input, { ...init, headers: { ...init.headers, ...headers } }),
  });
  source.onmessage = ({ data }) => onMessage(data);
  source.onerror = onError;
  return () => source.close();
};
