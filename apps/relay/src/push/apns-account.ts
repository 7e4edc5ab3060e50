import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { ApnsEnvironment } from '@lailo/contract/reminders';
import type { Settings } from '../config/settings.ts';
import type { ApnsAccount } from './apns-gateway.ts';

function readKey(setting: string, path: string): KeyObject {
  try {
    const key = createPrivateKey(readFileSync(path));
    if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Not a P-256 key');
    return key;
  } catch (cause) {
    throw new Error(`${setting}: no APNs key (.p8) at ${path}.`, { cause });
  }
}

/** Undefined where no key is set. Settings that are half filled in stop the relay from starting. */
export function readApnsAccount(
  settings: Settings,
  environment: ApnsEnvironment,
): ApnsAccount | undefined {
  const sandbox = environment === 'sandbox';
  // Older keys serve both environments.
  const hasOwnKey = sandbox && (settings.APNS_SANDBOX_KEY_ID ?? settings.APNS_SANDBOX_KEY_PATH);
  const prefix = hasOwnKey ? 'APNS_SANDBOX' : 'APNS';
  if (!settings[`${prefix}_KEY_ID`] && !settings[`${prefix}_KEY_PATH`]) return undefined;

  const need = (name: keyof Settings & `APNS_${string}`): string => {
    const value = settings[name];
    if (!value) throw new Error(`${name}: is not set, and APNs needs it.`);
    return value;
  };
  return {
    url: sandbox ? settings.APNS_SANDBOX_URL : settings.APNS_URL,
    teamId: need('APNS_TEAM_ID'),
    bundleId: need('APNS_BUNDLE_ID'),
    keyId: need(`${prefix}_KEY_ID`),
    key: readKey(`${prefix}_KEY_PATH`, need(`${prefix}_KEY_PATH`)),
  };
}
