import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { copyApp } from './app-copy.ts';

vi.setConfig({ testTimeout: 300_000, hookTimeout: 60_000 });

let app;

beforeEach(async () => void (app = await copyApp()));
afterEach(() => app.remove());

/** The command that Xcode and Gradle run to put the app's code into a release. */
async function bundleRelease(relayUrl) {
  await app.configure(relayUrl);
  return app.run`expo export:embed --dev false --platform ios --entry-file index.ts --bundle-output main.jsbundle`;
}

test('a release refuses the sample bundle', async () => {
  await app.shipBundle();
  const { message } = await bundleRelease('https://relay.test').catch((error) => error);
  expect(message).toContain('holds the sample network');
  expect(message).not.toContain('EXPO_PUBLIC_RELAY_URL must');
});

test('a release names a missing bundle and a missing relay address', async () => {
  await expect(bundleRelease('')).rejects.toThrow(/can't be read.*EXPO_PUBLIC_RELAY_URL must/s);
});

test('a release refuses a relay without TLS', async () => {
  await app.shipBundle('tdx');
  await expect(bundleRelease('http://relay.test')).rejects.toThrow('must be the https:// address');
});
