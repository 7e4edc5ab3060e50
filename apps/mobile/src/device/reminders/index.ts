import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import EventSource from 'react-native-sse';
import { agentOf } from '../../features/reminders/useAgent.ts';
import type { CoreServices, Device } from '../../ports/index.ts';
import type { PushService } from '../../ports/push.ts';
import type { ReminderServices } from '../../ports/reminders.ts';
import type { Vault } from './install-secret.ts';
import { createRelayPush, type OpenStream } from './relay-push.ts';

const SECRET_KEY = 'lailo.install-secret';
// It is needed while the phone is locked, and must not follow a backup to another phone.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const vault: Vault = {
  read: () => SecureStore.getItemAsync(SECRET_KEY, ACCESS),
  write: (secret) => SecureStore.setItemAsync(SECRET_KEY, secret, ACCESS),
  randomBytes: getRandomBytes,
};

const openStream: OpenStream = (url, headers, { onMessage, onError }) => {
  const source = new EventSource(url, { headers, timeoutBeforeConnection: 0 });
  source.addEventListener('message', ({ data }) => onMessage(data ?? ''));
  source.addEventListener('error', onError);
  return () => source.close();
};

export type PlatformServices = Omit<ReminderServices, 'push'> &
  Partial<Pick<PushService, 'register'>>;

/* eslint-disable @typescript-eslint/no-require-imports -- each links only its own native module */
function loadPlatform(): { createPlatformServices(): PlatformServices } {
  return Platform.OS === 'ios' ? require('./ios.ts') : require('./android/index.ts');
}
/* eslint-enable @typescript-eslint/no-require-imports */

export function createReminderServices({ relay }: CoreServices): ReminderServices {
  const { register, ...services } = loadPlatform().createPlatformServices();
  return { ...services, push: createRelayPush({ relay, vault, openStream, register }) };
}

/** Picks up armed reminders whenever the app's code runs, with or without a screen. */
export function handleRemindersInBackground(device: Device): void {
  agentOf(device);
}
