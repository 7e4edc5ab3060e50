import { expect, it } from 'vitest';
import { readSettings } from './settings.ts';

const NEEDED = {
  DATABASE_URL: 'postgres:///lailo',
  BUNDLE_PATH: 'network.db',
  TDX_CLIENT_ID: 'id',
  TDX_CLIENT_SECRET: 'secret',
};

it("takes blank settings as unset, and falls back on the free plan's limits", () => {
  expect(readSettings({ ...NEEDED, PORT: ' ', TDX_MONTHLY_POINTS: '' })).toMatchObject({
    PORT: 3000,
    TDX_MONTHLY_POINTS: 3,
  });
});

it('reads a list of proxies', () => {
  const { TRUST_PROXY } = readSettings({ ...NEEDED, TRUST_PROXY: '10.0.0.0/8, ::1,loopback' });
  expect(TRUST_PROXY).toEqual(['10.0.0.0/8', '::1', 'loopback']);
});

it('names every setting that is missing or wrong', () => {
  expect(() => readSettings({ ...NEEDED, TDX_CLIENT_ID: '', TRUST_PROXY: 'true' })).toThrow(
    /TDX_CLIENT_ID: is not set\n.*TRUST_PROXY.*address/,
  );
});
