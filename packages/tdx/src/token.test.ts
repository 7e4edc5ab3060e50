import { HOUR } from '@lailo/transit';
import { expect, it, onTestFinished, vi } from 'vitest';
import { TokenSource } from './token.ts';

it('keeps a token that it fails to renew, until TDX refuses it', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const grant = Buffer.from(JSON.stringify({ access_token: 'first', expires_in: 86400 }));
  const send = vi
    .fn()
    .mockResolvedValueOnce({ status: 200, headers: {}, bytes: grant })
    .mockResolvedValue({ status: 503 });
  const tokens = new TokenSource({ send }, { clientId: 'id', clientSecret: 'secret' });
  await tokens.get();

  vi.advanceTimersByTime(7 * HOUR);
  expect([await tokens.get(), send.mock.calls.length]).toEqual(['first', 2]);
  tokens.discard('first');
  await expect(tokens.get()).rejects.toThrow('503');
});
