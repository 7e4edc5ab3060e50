import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prepareNetwork } from '@lailo/dev/stack/index.ts';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';

const MOBILE = join(import.meta.dirname, '../../apps/mobile');
const NETWORK = join(MOBILE, 'assets/network.db');
const expo = execa({
  cwd: MOBILE,
  preferLocal: true,
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_RELAY_URL: 'https://relay.test',
    NODE_ENV: 'production',
  },
});

const borrowsSample = !existsSync(NETWORK);
let output;

beforeAll(async () => {
  if (borrowsSample) await copyFile((await prepareNetwork()).bundlePath, NETWORK);
  output = await mkdtemp(join(tmpdir(), 'lailo-export-'));
  await expo`expo export --platform ios --platform android --source-maps --output-dir ${output}`;
}, 1_200_000);

afterAll(async () => {
  if (borrowsSample) await rm(NETWORK, { force: true });
  await rm(output, { recursive: true });
});

test.each(['ios', 'android'])(
  'the %s bundle has the real adapters and no stand-in',
  async (platform) => {
    const folder = join(output, '_expo/static/js', platform);
    const map = (await readdir(folder)).find((file) => file.endsWith('.map'));
    const { sources } = JSON.parse(await readFile(join(folder, map), 'utf8'));

    expect(sources).toContain('/apps/mobile/src/device/index.ts');
    expect(
      sources.filter((path) => /^\/(dev|test)\/|\/testing\/|maplibre-gl|sql\.js/.test(path)),
    ).toEqual([]);
  },
);

test('both native projects can be generated', async () => {
  await expo`expo prebuild --no-install --clean`;
  expect(existsSync(join(MOBILE, 'ios/Podfile'))).toBe(true);
  expect(existsSync(join(MOBILE, 'android/app/build.gradle'))).toBe(true);
}, 300_000);
